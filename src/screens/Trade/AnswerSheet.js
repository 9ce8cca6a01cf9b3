import { isUnderinsured } from '../../../domain/trade/amounts.js';
import { timeAllowedInWords } from '../../../domain/trade/statuses.js';
import { Costs } from '../../components/Costs';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { OfferAtAGlance } from '../../components/TradeRow';
import { coverInWords } from '../../components/wording/money';
import { givenBy, gottenBy } from '../../components/wording/trades';
import { useSend } from '../../redux/hooks';
import { answerOffer } from '../../redux/offers';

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

/** @param {Answer & {ownId: string, warning: Problem | null, onClose: () => void}} props */
export function AnswerSheet({ answer, offer, ownId, ...sheet }) {
  const send = useSend();
  const confirm = () => send(answerOffer(offer, answer));
  if (answer !== 'accept') {
    return <ConfirmSheet danger {...ENDINGS[answer]} onConfirm={confirm} {...sheet} />;
  }
  const lowCover = isUnderinsured(offer, ownId) && coverInWords(offer, ownId);
  return (
    <ConfirmSheet
      title="Accept this offer?"
      confirmLabel={lowCover ? `Accept with ${lowCover.cover} of cover` : 'Accept offer'}
      onConfirm={confirm}
      {...sheet}
    >
      {lowCover && <Notice tone="warn" title={lowCover.title} text={lowCover.text} />}
      <OfferAtAGlance
        offer={offer}
        sides={[
          { label: 'You give', ...givenBy(offer, ownId) },
          { label: 'You get', ...gottenBy(offer, ownId) },
        ]}
      />
      <Costs deal={offer} partyId={ownId} />
      <Text variant="small" tone="muted">
        {`The cards are locked at once, and you both have ${timeAllowedInWords('awaiting_payment')} to pay.`}
      </Text>
    </ConfirmSheet>
  );
}
