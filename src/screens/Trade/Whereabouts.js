import { formatMoney } from '../../../domain/money.js';
import { amountsFor } from '../../../domain/trade/amounts.js';
import { isIn, NEVER_AGREED, UNWOUND } from '../../../domain/trade/statuses.js';
import { Fact, Panel, Section } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { CUSTODY_LABELS, trackingLine } from '../../components/wording/trades';
import { CARDS_AFTER_ENDING, transferStory } from './story';

/** @import { Party, Shipment, Trade } from '../../../domain/types.js' */

/**
 * Where the viewer's money and cards are once a trade has closed, and any refund before that.
 * @param {{trade: Trade, own: Party, onEditEmail: () => void}} props
 */
export function Aftermath({ trade, own, onEditEmail }) {
  const transfers = trade.transfers.filter(({ kind }) => kind !== 'capture');
  const payout = transfers.findLast(({ kind }) => kind === 'payout');
  const refunds = transfers.filter(({ kind }) => kind === 'refund');
  const isUnwound = isIn(trade, UNWOUND);
  const cards = isUnwound && CARDS_AFTER_ENDING[own.custody];
  const keptCents =
    amountsFor(trade.currentOffer, own.id).totalCents - (refunds.at(-1)?.amountCents ?? Infinity);
  const fixEmail = { label: 'Check payout email', onPress: onEditEmail };
  return (
    <>
      {trade.endNote ? <Notice tone="warn" title="From the hub" text={trade.endNote} /> : null}
      {cards ? <Notice icon="cube" text={cards} /> : null}
      {isUnwound && !own.paid && refunds.length === 0 && !hasOpenCapture(trade) && (
        <Notice icon="card" text="You were not charged." />
      )}
      {refunds.map((refund) => (
        <Notice key={refund.id} {...transferStory(refund)} />
      ))}
      {isUnwound && keptCents > 0 && (
        <Notice
          icon="receipt"
          text={`${formatMoney(keptCents)} of your fee pays for the return label.`}
        />
      )}
      {payout && (
        <Notice
          {...transferStory(payout)}
          action={payout.state === 'failed' ? fixEmail : undefined}
        />
      )}
    </>
  );
}

/** @param {Trade} trade */
const hasOpenCapture = ({ payments }) => payments.some(({ status }) => status === 'approved');

/** @param {Shipment} shipment */
function shipmentLabel({ direction, isReturn }) {
  if (direction === 'inbound') return 'Tracking to the hub';
  return isReturn ? 'Tracking for the return' : 'Tracking to you';
}

/**
 * Who has paid, and where each side's cards are.
 * @param {{trade: Trade, parties: {party: Party, name: string, whose: string}[]}} props
 */
export function Standing({ trade, parties }) {
  if (isIn(trade, NEVER_AGREED)) return null;
  const isPaying = trade.status === 'awaiting_payment';
  /** @param {Party} party */
  const custodyOf = ({ custody }) =>
    trade.status === 'completed' && custody === 'forwarded' ? 'Delivered' : CUSTODY_LABELS[custody];
  return (
    <Section title={isPaying ? 'Payments' : 'Packages'}>
      <Panel>
        {parties.map(({ party, name, whose }) =>
          isPaying ? (
            <Fact key={party.id} label={name} value={party.paid ? 'Paid' : 'Not paid yet'} />
          ) : (
            party.custody !== 'none' && (
              <Fact key={party.id} label={`${whose} cards`} value={custodyOf(party)} />
            )
          ),
        )}
        {trade.shipments.map((shipment) => (
          <Fact key={shipment.id} label={shipmentLabel(shipment)} value={trackingLine(shipment)} />
        ))}
      </Panel>
    </Section>
  );
}
