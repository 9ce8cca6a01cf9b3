import { formatMoney } from '../../domain/money.js';
import { parseParcel } from '../../domain/shipping.js';
import { cardsSentBy } from '../../domain/trade/amounts.js';
import { CANCELLABLE, CLOSED, isIn } from '../../domain/trade/statuses.js';
import { viewpoint } from '../../domain/trade/viewpoint.js';
import { Address } from '../components/Address';
import { CardSummary } from '../components/CardSummary';
import { Divider, Fact, Panel, Section } from '../components/Layout';
import { Notice } from '../components/Notice';
import { NO_PARCEL, ParcelFields } from '../components/ParcelFields';
import { Screen, Submit } from '../components/Screen';
import { Empty, Pending } from '../components/States';
import { Text } from '../components/Text';
import { useRuledForm } from '../components/useRuledForm';
import { deadline } from '../components/wording/time';
import { useAccount, useSend } from '../redux/hooks';
import { saveTracking, useTrade } from '../redux/trades';

/** @import { Trade } from '../../domain/types.js' */

/** @param {{trade: Trade, onSaved: () => void}} props */
function ShippingForm({ trade, onSaved }) {
  const send = useSend();
  const { own } = viewpoint(trade, useAccount().id);
  const saved = trade.shipments.find(({ direction }) => direction === 'inbound');
  const form = useRuledForm({
    defaultValues: {
      carrier: saved?.carrier ?? NO_PARCEL.carrier,
      tracking: saved?.tracking ?? '',
    },
    parse: parseParcel,
    send: (parcel) => send(saveTracking(trade.id, parcel)),
    onSaved,
  });
  const insured = formatMoney(own.insuredCents);

  return (
    <Screen footer={<Submit form={form} label="Save tracking" />}>
      {isIn(trade, CLOSED) && (
        <Notice tone="bad" text="This trade has ended. Do not ship your cards." />
      )}
      {isIn(trade, CANCELLABLE) &&
        trade.parties.some((party) => party.paymentProblem === 'reversed') && (
          <Notice
            tone="bad"
            text="A payment was reversed, and the hub will cancel this trade. Add tracking only if you have already shipped."
          />
        )}
      {trade.dueAt && trade.waitingOn.includes(own.id) ? (
        <Notice
          tone="warn"
          icon="time"
          text={`Add your tracking number by ${deadline(trade.dueAt)}, or the trade is cancelled.`}
        />
      ) : null}
      <Section title="1. Pack these">
        <Panel>
          {cardsSentBy(trade.currentOffer, own.id).map((card) => (
            <CardSummary
              key={card.id}
              card={card}
              slabWidth={48}
              note={`Cert ${card.certNumber}`}
            />
          ))}
          <Divider />
          <Fact strong label="Package code" value={own.packageCode} />
          <Text variant="small" tone="muted">
            Write this code on a slip of paper and put it in the box.
          </Text>
        </Panel>
      </Section>
      <Section title="2. Post it, insured">
        <Panel>
          {trade.hubAddress && <Address address={trade.hubAddress} />}
          <Divider />
          <Fact strong label="Insured value" value={insured} />
          <Text variant="small" tone="muted">
            {`You buy the postage to the hub, with insurance for ${insured}. Your fee covers the parcels that the hub sends.`}
          </Text>
        </Panel>
      </Section>
      <Section title="3. Add the tracking">
        <ParcelFields control={form.control} />
      </Section>
    </Screen>
  );
}

/** @param {import('../Navigation').ScreenProps<'Shipping'>} props */
export function Shipping({ navigation, route }) {
  const { tradeId } = route.params;
  const { trade, read } = useTrade(tradeId);
  const { id } = useAccount();
  const showTrade = () => navigation.popTo('Trade', { tradeId });
  if (!trade?.isWhole) return <Pending read={read} />;
  if (!trade.parties.some((party) => party.id === id && party.packageCode)) {
    const action = { label: 'View the trade', onPress: showTrade };
    return <Empty icon="cube-outline" title="Nothing to ship now" action={action} />;
  }
  return <ShippingForm trade={trade} onSaved={showTrade} />;
}
