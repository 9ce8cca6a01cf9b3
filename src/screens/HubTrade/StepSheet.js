import { useState } from 'react';
import { parseFields } from '../../../domain/fields.js';
import { formatMoney } from '../../../domain/money.js';
import { parsePackages, parseParcel } from '../../../domain/shipping.js';
import { cardsSentBy } from '../../../domain/trade/amounts.js';
import { parseReason } from '../../../domain/trade/terms.js';
import { viewpoint } from '../../../domain/trade/viewpoint.js';
import { Address } from '../../components/Address';
import { Fact, Panel, Section, Stack } from '../../components/Layout';
import { NO_PARCEL, ParcelFields } from '../../components/ParcelFields';
import { ConfirmSheet, FormSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useRuledForm } from '../../components/useRuledForm';
import { cardNames } from '../../components/wording/cards';
import { useSend } from '../../redux/hooks';
import { checkCard, hubCommand } from '../../redux/hub';

/** @import { CardSnapshot, Party, Trade, Transfer } from '../../../domain/types.js' */
/** @import { Request } from '../../redux/request' */

/**
 * What the operator has tapped, and a sheet now asks them to confirm.
 * @typedef {{action: 'receive' | 'never_arrived' | 'recopy_address' | 'return', party: Party}
 *   | {action: 'fail', card: CardSnapshot}
 *   | {action: 'retry' | 'settled_outside', transfer: Transfer}
 *   | {action: 'ship_out' | 'complete' | 'cancel'}} Step
 */

/** @typedef {{trade: Trade, onClose: () => void}} StepProps */

/** @param {{title: string, text: string, label: string, danger?: boolean, request: Request<Trade>, onClose: () => void}} props */
function Confirm({ label, request, ...sheet }) {
  const send = useSend();
  return <ConfirmSheet confirmLabel={label} onConfirm={() => send(request)} {...sheet} />;
}

/** @param {{title: string, text: string, label: string, danger?: boolean, field: 'note' | 'reason', request: (reason: string) => Request<Trade>, onClose: () => void}} props */
function GiveReason({ text, label, field, request, ...sheet }) {
  const send = useSend();
  const form = useRuledForm({
    defaultValues: { [field]: '' },
    parse: (values) => parseFields({ [field]: () => parseReason(values[field]) })[field],
    send: (reason) => send(request(reason)),
    onSaved: sheet.onClose,
  });
  return (
    <FormSheet form={form} submitLabel={label} {...sheet}>
      <Text tone="muted">{text}</Text>
      <TextField
        control={form.control}
        name={field}
        label={field === 'note' ? 'Note' : 'Reason'}
        multiline
      />
    </FormSheet>
  );
}

/** @param {{trade: Trade, to: Party, from: Party}} props */
function ParcelLabel({ trade, to, from }) {
  const cards = cardsSentBy(trade.currentOffer, from.id);
  return (
    <Panel>
      {to.shipAddress && <Address address={to.shipAddress} />}
      <Fact label="Contents" value={cardNames(cards)} />
      <Fact label="From package" value={from.packageCode} />
      <Fact label="Insure for" value={formatMoney(from.insuredCents)} />
    </Panel>
  );
}

/** @param {StepProps} props */
function ShipOut({ trade, onClose }) {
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
        const { own, other } = viewpoint(trade, id);
        return (
          <Stack key={id} role="group" aria-label={`To ${displayName}`}>
            <Section title={`To ${displayName}`}>
              <ParcelLabel trade={trade} to={own} from={other} />
              <ParcelFields control={form.control} within={`packages.${index}.`} />
            </Section>
          </Stack>
        );
      })}
    </FormSheet>
  );
}

/** @param {StepProps & {party: Party}} props */
function ShipReturn({ trade, party, onClose }) {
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
      <ParcelLabel trade={trade} to={party} from={party} />
      <ParcelFields control={form.control} />
    </FormSheet>
  );
}

/** @param {StepProps & {step: Step}} props */
export function StepSheet({ trade, step, onClose }) {
  const { id } = trade;
  switch (step.action) {
    case 'receive':
      return (
        <Confirm
          title={`Receive ${step.party.displayName}'s package?`}
          text={`Its code is ${step.party.packageCode}. They will be told that it is at the hub.`}
          label="Mark as received"
          request={hubCommand(id, 'receive', { partyId: step.party.id })}
          onClose={onClose}
        />
      );
    case 'never_arrived':
      return (
        <Confirm
          danger
          title="Record that it never arrived?"
          text={`${step.party.displayName}'s cards are unlocked, and they are told. If the package turns up, you can still receive it.`}
          label="Record it"
          request={hubCommand(id, 'never-arrived', { partyId: step.party.id })}
          onClose={onClose}
        />
      );
    case 'recopy_address':
      return (
        <Confirm
          title="Copy the address again?"
          text={`Parcels will go to the address now on ${step.party.displayName}'s profile. Do this only if their ticket asks for it.`}
          label="Copy address"
          request={hubCommand(id, 'recopy-address', { partyId: step.party.id })}
          onClose={onClose}
        />
      );
    case 'complete':
      return (
        <Confirm
          title="Complete this trade?"
          text="Do this once every parcel is delivered, or its insurance claim is settled. The cards change owner, and any cash is paid out."
          label="Complete trade"
          request={hubCommand(id, 'complete')}
          onClose={onClose}
        />
      );
    case 'retry':
      return (
        <Confirm
          title={`Retry this ${step.transfer.kind}?`}
          text={`PayPal will be asked again to send ${formatMoney(step.transfer.amountCents)}.`}
          label="Send it again"
          request={hubCommand(id, 'settle', { transferId: step.transfer.id, remedy: 'retry' })}
          onClose={onClose}
        />
      );
    case 'settled_outside':
      return (
        <GiveReason
          title="Settled outside the app?"
          text={`Say how this ${formatMoney(step.transfer.amountCents)} ${step.transfer.kind} was settled. The app will stop trying to move it.`}
          label="Record it"
          field="note"
          request={(note) =>
            hubCommand(id, 'settle', {
              transferId: step.transfer.id,
              remedy: 'settled_outside',
              note,
            })
          }
          onClose={onClose}
        />
      );
    case 'fail':
      return (
        <GiveReason
          danger
          title={`Fail ${cardNames([step.card])}?`}
          text="This ends the trade: payments are refunded and all cards go back. Both traders will read your note."
          label="Fail card"
          field="note"
          request={(note) => checkCard({ tradeId: id, cardId: step.card.id, result: 'fail', note })}
          onClose={onClose}
        />
      );
    case 'cancel':
      return (
        <GiveReason
          danger
          title="Cancel this trade?"
          text="Payments are refunded and all cards go back. Both traders will read your reason."
          label="Cancel trade"
          field="reason"
          request={(reason) => hubCommand(id, 'cancel', { reason })}
          onClose={onClose}
        />
      );
    case 'ship_out':
      return <ShipOut trade={trade} onClose={onClose} />;
    case 'return':
      return <ShipReturn trade={trade} party={step.party} onClose={onClose} />;
  }
}
