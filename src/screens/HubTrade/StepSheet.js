import { parseFields } from '../../../domain/fields.js';
import { parseReason } from '../../../domain/trade/terms.js';
import { ConfirmSheet, FormSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useRuledForm } from '../../components/useRuledForm';
import { cardNames } from '../../components/wording/cards';
import { useSend } from '../../redux/hooks';
import { checkCard, hubCommand } from '../../redux/hub';
import { CorrectTracking, ShipOut, ShipReturn } from './ParcelSheets';
import { REMEDIES } from './remedies';

/** @import { CardSnapshot, Party, Remedy, Trade, Transfer } from '../../../domain/types.js' */
/** @import { Request } from '../../redux/request' */

/**
 * What the operator has tapped, and a sheet now asks them to confirm.
 * @typedef {{action: 'receive' | 'never_arrived' | 'recopy_address' | 'return' | 'undo_receive' | 'unclaimed' | 'correct_tracking', party: Party}
 *   | {action: 'fail', card: CardSnapshot}
 *   | {action: 'settle', remedy: Remedy, transfer: Transfer}
 *   | {action: 'ship_out' | 'complete' | 'cancel'}} Step
 */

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

/** @param {import('./ParcelSheets').StepProps & {step: Step}} props */
export function StepSheet({ trade, step, onClose }) {
  const { id } = trade;
  switch (step.action) {
    case 'receive':
      return (
        <Confirm
          title={`Receive ${step.party.displayName}'s package?`}
          text={[
            step.party.packageCode && `Its code is ${step.party.packageCode}.`,
            'They will be told that it is at the hub.',
            trade.endReason &&
              'Its cards are locked, and any other trade that counts on them is ended.',
          ]
            .filter(Boolean)
            .join(' ')}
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
          text="Do this once every parcel is delivered, or its insurance claim is settled. The cards change owner, and any cash is paid out unless a payment is disputed or reversed."
          label="Complete trade"
          request={hubCommand(id, 'complete')}
          onClose={onClose}
        />
      );
    case 'undo_receive':
      return (
        <Confirm
          danger
          title="Undo this receipt?"
          text={`Do this if the box was not ${step.party.displayName}'s for this trade. They will be told that the hub does not have it.`}
          label="Undo it"
          request={hubCommand(id, 'undo-receive', { partyId: step.party.id })}
          onClose={onClose}
        />
      );
    case 'unclaimed':
      return (
        <Confirm
          danger
          title="Record it as unclaimed?"
          text="Its sender's data has been deleted, so there is no address to return it to. It leaves the queue; keep the box with its package code."
          label="Record it"
          request={hubCommand(id, 'unclaimed', { partyId: step.party.id })}
          onClose={onClose}
        />
      );
    case 'settle': {
      const { remedy, transfer } = step;
      const { button: _button, withNote, ...words } = REMEDIES[remedy](transfer);
      const request = (/** @type {string | undefined} */ note) =>
        hubCommand(id, 'settle', { transferId: transfer.id, remedy, note });
      return withNote ? (
        <GiveReason {...words} field="note" request={request} onClose={onClose} />
      ) : (
        <Confirm {...words} request={request(undefined)} onClose={onClose} />
      );
    }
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
          text="Payments that still stand are refunded, and all cards go back. Both traders will read your reason."
          label="Cancel trade"
          field="reason"
          request={(reason) => hubCommand(id, 'cancel', { reason })}
          onClose={onClose}
        />
      );
    case 'ship_out':
      return <ShipOut trade={trade} onClose={onClose} />;
    case 'correct_tracking':
      return <CorrectTracking trade={trade} party={step.party} onClose={onClose} />;
    case 'return':
      return <ShipReturn trade={trade} party={step.party} onClose={onClose} />;
  }
}
