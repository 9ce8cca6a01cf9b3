import { Costs } from '../../components/Costs';
import { ConfirmSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { OfferAtAGlance } from '../../components/TradeRow';
import { useSend } from '../../redux/hooks';
import { answerOffer } from '../../redux/trades';

/** @import { Offer } from '../../../domain/types.js' */
/** @import { Problem } from '../../components/useAction' */

/**
 * The offer is the one on display when the sheet opened, whatever polling has brought since.
 * @typedef {{answer: 'accept' | 'decline' | 'withdraw', offer: Offer}} Answer
 */

const ENDINGS = {
  decline: {
    title: 'Decline this offer?',
    text: 'This closes the trade. To ask for other terms, counter instead.',
    confirmLabel: 'Decline offer',
  },
  withdraw: {
    title: 'Withdraw your offer?',
    text: 'This closes the trade. You can propose a new one at any time.',
    confirmLabel: 'Withdraw offer',
  },
};

/** @param {Answer & {ownId: string, otherId: string, warning: Problem | null, onClose: () => void}} props */
export function AnswerSheet({ answer, offer, ownId, otherId, ...sheet }) {
  const send = useSend();
  const confirm = () => send(answerOffer(offer, answer));
  if (answer !== 'accept') {
    return <ConfirmSheet danger {...ENDINGS[answer]} onConfirm={confirm} {...sheet} />;
  }
  return (
    <ConfirmSheet
      title="Accept this offer?"
      confirmLabel="Accept offer"
      onConfirm={confirm}
      {...sheet}
    >
      <OfferAtAGlance
        offer={offer}
        sides={[
          { id: ownId, label: 'You give' },
          { id: otherId, label: 'You get' },
        ]}
      />
      <Costs deal={offer} partyId={ownId} />
      <Text variant="small" tone="muted">
        The cards are locked at once, and you both have 72 hours to pay.
      </Text>
    </ConfirmSheet>
  );
}
