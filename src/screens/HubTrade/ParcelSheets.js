import { useState } from 'react';
import { formatMoney } from '../../../domain/money.js';
import { parsePackages, parseParcel } from '../../../domain/shipping.js';
import { cardsSentBy, cardsSentTo, valueOf } from '../../../domain/trade/amounts.js';
import { viewpoint } from '../../../domain/trade/viewpoint.js';
import { Address } from '../../components/Address';
import { Fact, Panel, Section, Stack } from '../../components/Layout';
import { NO_PARCEL, ParcelFields } from '../../components/ParcelFields';
import { FormSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useRuledForm } from '../../components/useRuledForm';
import { cardNames } from '../../components/wording/cards';
import { useSend } from '../../redux/hooks';
import { hubCommand } from '../../redux/hub';

/** @import { OfferedCard, Party, Trade } from '../../../domain/types.js' */

/** @typedef {{trade: Trade, onClose: () => void}} StepProps */

/** @param {{trade: Trade, to: Party, cards: OfferedCard[]}} props */
function ParcelLabel({ trade, to, cards }) {
  const senders = trade.parties.filter(({ id }) => cardsSentBy({ cards }, id).length > 0);
  return (
    <Panel>
      {to.shipAddress && <Address address={to.shipAddress} />}
      <Fact label="Contents" value={cardNames(cards)} />
      <Fact label="From package" value={senders.map((sender) => sender.packageCode).join(' ')} />
      <Fact label="Insure for" value={formatMoney(valueOf(cards))} />
    </Panel>
  );
}

/** @param {StepProps} props */
export function ShipOut({ trade, onClose }) {
  const send = useSend();
  const [receivers] = useState(() =>
    trade.parties.filter(({ hubActions }) => hubActions.includes('ship_out')),
  );
  const form = useRuledForm({
    defaultValues: { packages: receivers.map(({ id }) => ({ partyId: id, ...NO_PARCEL })) },
    parse: ({ packages }) => parsePackages(packages),
    send: (packages) => send(hubCommand(trade.id, 'ship-out', { packages })),
    onSaved: onClose,
  });
  return (
    <FormSheet title="Ship out" form={form} submitLabel="Mark as shipped" onClose={onClose}>
      {receivers.map(({ id, displayName }, index) => {
        const { own } = viewpoint(trade, id);
        return (
          <Stack key={id} role="group" aria-label={`To ${displayName}`}>
            <Section title={`To ${displayName}`}>
              <ParcelLabel trade={trade} to={own} cards={cardsSentTo(trade.currentOffer, id)} />
              <ParcelFields control={form.control} within={`packages.${index}.`} />
            </Section>
          </Stack>
        );
      })}
    </FormSheet>
  );
}

/** @param {StepProps & {party: Party}} props */
export function ShipReturn({ trade, party, onClose }) {
  const send = useSend();
  const form = useRuledForm({
    defaultValues: NO_PARCEL,
    parse: parseParcel,
    send: (parcel) => send(hubCommand(trade.id, 'return', { partyId: party.id, ...parcel })),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={`Return to ${party.displayName}`}
      form={form}
      submitLabel="Mark as shipped"
      onClose={onClose}
    >
      <ParcelLabel trade={trade} to={party} cards={cardsSentBy(trade.currentOffer, party.id)} />
      <ParcelFields control={form.control} />
    </FormSheet>
  );
}

/** @param {StepProps & {party: Party}} props */
export function CorrectTracking({ trade, party, onClose }) {
  const send = useSend();
  const saved = trade.shipments.find(
    ({ partyId, direction }) => partyId === party.id && direction === 'outbound',
  );
  const form = useRuledForm({
    defaultValues: {
      carrier: saved?.carrier ?? NO_PARCEL.carrier,
      tracking: saved?.tracking ?? '',
    },
    parse: parseParcel,
    send: (parcel) =>
      send(hubCommand(trade.id, 'correct-tracking', { partyId: party.id, ...parcel })),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={`Parcel to ${party.displayName}`}
      form={form}
      submitLabel="Save tracking"
      onClose={onClose}
    >
      <Text tone="muted">They will be told that the number has changed.</Text>
      <ParcelFields control={form.control} />
    </FormSheet>
  );
}
