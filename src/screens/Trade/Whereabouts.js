import { formatMoney } from '../../../domain/money.js';
import { amountsFor } from '../../../domain/trade/amounts.js';
import { isIn, NEVER_AGREED, UNWOUND } from '../../../domain/trade/statuses.js';
import { viewpoint } from '../../../domain/trade/viewpoint.js';
import { Fact, Panel, Section } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { CUSTODY_LABELS, trackingLine } from '../../components/wording/trades';
import { CARDS_AFTER_ENDING, transferStory } from './story';

/** @import { Party, Shipment, Trade } from '../../../domain/types.js' */
/** @import { KnownTrade } from '../../redux/trades' */

/**
 * What the refunds of a trade that was called off leave unsaid.
 * @param {Trade} trade
 * @param {Party} own
 */
function restOfTheMoney({ currentOffer, transfers }, own) {
  if (!own.paid) {
    const captures = transfers.filter(
      ({ kind, state }) => kind === 'capture' && state !== 'failed',
    );
    if (captures.length === 0) return 'You were not charged.';
    const isOpen = captures.some(({ state }) => state === 'open' || state === 'pending');
    return isOpen ? 'If PayPal completes your payment, it will be refunded in full.' : null;
  }
  const refund = transfers.findLast(({ kind }) => kind === 'refund');
  const keptCents = amountsFor(currentOffer, own.id).totalCents - (refund?.amountCents ?? 0);
  return keptCents > 0 ? `${formatMoney(keptCents)} of your fee pays for the return label.` : null;
}

/**
 * Where the viewer's money and cards are once a trade has closed, and any refund before that.
 * @param {{trade: KnownTrade, own: Party, onEditEmail: () => void}} props
 */
export function Aftermath({ trade, own, onEditEmail }) {
  const isUnwound = isIn(trade, UNWOUND);
  const cards = isUnwound && CARDS_AFTER_ENDING[own.custody];
  const money = isUnwound && trade.isWhole && restOfTheMoney(trade, own);
  const fixEmail = { label: 'Check payout email', onPress: onEditEmail };
  return (
    <>
      {trade.endNote ? <Notice tone="warn" title="From the hub" text={trade.endNote} /> : null}
      {cards ? <Notice icon="cube" text={cards} /> : null}
      {trade.transfers
        .filter(({ kind }) => kind !== 'capture')
        .map((transfer) => (
          <Notice
            key={transfer.id}
            {...transferStory(transfer)}
            action={
              transfer.kind === 'payout' && transfer.state === 'failed' ? fixEmail : undefined
            }
          />
        ))}
      {money ? <Notice icon="card" text={money} /> : null}
    </>
  );
}

/**
 * Who has paid, and where each side's cards are.
 * @param {{trade: Trade, viewerId: string}} props
 */
export function Standing({ trade, viewerId }) {
  if (isIn(trade, NEVER_AGREED)) return null;
  const { own, other } = viewpoint(trade, viewerId);

  if (trade.status === 'awaiting_payment') {
    return (
      <Section title="Payments">
        <Panel>
          {[own, other].map(({ id, displayName, paid }) => (
            <Fact
              key={id}
              label={id === viewerId ? 'You' : displayName}
              value={paid ? 'Paid' : 'Not paid yet'}
            />
          ))}
        </Panel>
      </Section>
    );
  }

  /** @param {Shipment} shipment */
  function routeOf({ direction, partyId }) {
    const name = partyId === viewerId ? 'you' : viewpoint(trade, partyId).own.displayName;
    return direction === 'inbound' ? `From ${name} to the hub` : `From the hub to ${name}`;
  }
  return (
    <Section title="Packages">
      <Panel>
        {[own, other]
          .filter(({ custody }) => custody !== 'none')
          .map(({ id, displayName, custody }) => (
            <Fact
              key={id}
              label={id === viewerId ? 'Your cards' : `${displayName}'s cards`}
              value={trade.status === 'completed' ? 'Delivered' : CUSTODY_LABELS[custody]}
            />
          ))}
        {trade.shipments.map((shipment) => (
          <Fact
            stacked
            key={shipment.id}
            label={routeOf(shipment)}
            value={trackingLine(shipment)}
          />
        ))}
      </Panel>
    </Section>
  );
}
