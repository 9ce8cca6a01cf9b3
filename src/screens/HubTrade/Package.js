import { Linking } from 'react-native';
import { graderPageUrl } from '../../../domain/cards.js';
import { formatMoney } from '../../../domain/money.js';
import { amountsFor, cardsSentBy } from '../../../domain/trade/amounts.js';
import { Address } from '../../components/Address';
import { Badge } from '../../components/Badge';
import { Button, ButtonRow } from '../../components/Button';
import { CardSummary } from '../../components/CardSummary';
import { Divider, Fact, Panel, Section, Stack } from '../../components/Layout';
import { FailureNotice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAction } from '../../components/useAction';
import { CUSTODY_LABELS, trackingLine } from '../../components/wording/trades';
import { useSend } from '../../redux/hooks';
import { checkCard } from '../../redux/hub';

/** @import { CardSnapshot, Party, Trade } from '../../../domain/types.js' */
/** @import { Step } from './StepSheet' */

/** @typedef {{trade: Trade, onStep: (step: Step) => void}} HubProps */

/** @param {HubProps & {card: CardSnapshot}} props */
function CardCheck({ trade, card, onStep }) {
  const send = useSend();
  const pass = useAction(() =>
    send(checkCard({ tradeId: trade.id, cardId: card.id, result: 'pass' })),
  );
  const result = trade.authChecks.findLast(({ cardId }) => cardId === card.id)?.result;
  const mayCheck = trade.actions.includes('check');
  return (
    <Stack gap="xs" role="group" aria-label={`Cert ${card.certNumber}`}>
      <CardSummary
        card={{ ...card, failedCheck: card.failedCheck || result === 'fail' }}
        note={`Cert ${card.certNumber}`}
        whole
      >
        {result === 'pass' && <Badge label="Authenticated" icon="shield-checkmark" tone="good" />}
      </CardSummary>
      <Button
        kind="link"
        icon="open-outline"
        label={`Open ${card.grader}'s cert page`}
        onPress={() => Linking.openURL(graderPageUrl(card))}
      />
      <FailureNotice failure={pass.failure} />
      <ButtonRow
        buttons={[
          mayCheck && {
            kind: 'danger',
            label: 'Fail',
            onPress: () => onStep({ action: 'fail', card }),
          },
          mayCheck &&
            !result && { label: 'Pass', icon: 'checkmark', busy: pass.busy, onPress: pass.run },
        ]}
      />
    </Stack>
  );
}

const PARTY_STEPS = /** @type {const} */ ([
  ['receive', 'Receive package'],
  ['return', 'Ship return'],
  ['never_arrived', 'Never arrived'],
  ['recopy_address', 'Copy address again'],
]);

/**
 * One party's box, the cards in it, and what the operator can do about them.
 * @param {HubProps & {party: Party, onOpenTicket: (ticketId: string) => void}} props
 */
export function Package({ trade, party, onStep, onOpenTicket }) {
  const { ticketId } = party;
  const { cashCents, insuredCents } = amountsFor(trade.currentOffer, party.id);
  /** @param {'inbound' | 'outbound'} way */
  const tracking = (way) =>
    trackingLine(
      trade.shipments.findLast(
        ({ partyId, direction }) => partyId === party.id && direction === way,
      ),
    );

  return (
    <Section title={`From ${party.displayName}`}>
      <Panel role="group" aria-label={`From ${party.displayName}`}>
        <Fact
          strong
          label="Package code"
          value={party.custody === 'none' ? null : party.packageCode}
        />
        <Fact label="Package" value={CUSTODY_LABELS[party.custody]} />
        <Fact label="Tracking in" value={tracking('inbound')} />
        <Fact label="Tracking out to them" value={tracking('outbound')} />
        <Fact label="Insured value" value={insuredCents && formatMoney(insuredCents)} />
        <Fact label="Cash" value={cashCents && formatMoney(cashCents)} />
        <Fact label="Payment" value={party.paid ? null : 'Not paid'} />
        <ButtonRow
          buttons={[
            ...PARTY_STEPS.filter(([action]) => party.hubActions.includes(action)).map(
              ([action, label]) => ({
                label,
                onPress: () => onStep({ action, party }),
              }),
            ),
            ticketId ? { label: 'Read their ticket', onPress: () => onOpenTicket(ticketId) } : null,
          ]}
        />
        {party.shipAddress && (
          <Stack gap="xs">
            <Text variant="small" tone="muted">
              Parcels to them go to
            </Text>
            <Address address={party.shipAddress} />
          </Stack>
        )}
        {cardsSentBy(trade.currentOffer, party.id).map((card) => (
          <Stack key={card.id}>
            <Divider />
            <CardCheck trade={trade} card={card} onStep={onStep} />
          </Stack>
        ))}
      </Panel>
    </Section>
  );
}
