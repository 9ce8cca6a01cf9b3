import { useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { formatMoney } from '../../../domain/money.js';
import { amountsFor, cardsSentBy, isUnderinsured } from '../../../domain/trade/amounts.js';
import { MAX_NOTE_LENGTH } from '../../../domain/trade/terms.js';
import { viewpoint } from '../../../domain/trade/viewpoint.js';
import { Button } from '../../components/Button';
import { Costs } from '../../components/Costs';
import { DealColumns } from '../../components/DealColumns';
import { Fact, Stack } from '../../components/Layout';
import { Screen, Submit } from '../../components/Screen';
import { ChoiceField } from '../../components/Segments';
import { Pending } from '../../components/States';
import { Text } from '../../components/Text';
import { FieldError, TextField } from '../../components/TextField';
import { useRuledForm } from '../../components/useRuledForm';
import { useAccount, useSelect, useSend } from '../../redux/hooks';
import { useCashFeePercent } from '../../redux/profile';
import { counterOffer, proposeTrade, selectTrade } from '../../redux/trades';
import { CardPicker } from './CardPicker';
import { CoverSheet } from './CoverSheet';
import { dealOf, draftOf, NO_CASH, parseDraft } from './draft';

/** @import { Control } from 'react-hook-form' */
/** @import { ScreenProps } from '../../Navigation' */
/** @import { DealCard } from '../../components/DealColumns' */
/** @import { Draft, Parties } from './draft' */

/**
 * A new offer starts from a card in the feed, and a counter from the offer that it answers.
 * @param {ScreenProps<'Builder'>['route']['params']} params
 */
function useStartingPoint(params) {
  const { id } = useAccount();
  const offer = 'offer' in params ? params.offer : null;
  const trade = useSelect((state) => selectTrade(state, offer?.tradeId ?? ''));
  const card = 'card' in params ? params.card : null;
  const other = trade ? viewpoint(trade, id).others[0] : null;
  const theirId = other?.id ?? card?.ownerId ?? '';
  return {
    myId: id,
    theirId,
    theirName: other?.displayName ?? card?.ownerName,
    offer,
    start: offer ?? { cards: card ? [card] : [] },
    /** @type {Parties} */
    parties: trade ?? { proposerId: id, recipientId: theirId },
  };
}

/**
 * @param {Control<Draft>} control
 * @param {Parties} parties
 * @param {string} ownerId
 */
function useSide(control, { proposerId }, ownerId) {
  const name = ownerId === proposerId ? 'proposerCardIds' : 'recipientCardIds';
  const { field, fieldState } = useController({ control, name });
  const cards = field.value;
  /** @param {DealCard} card */
  function toggle(card) {
    const others = cards.filter(({ id }) => id !== card.id);
    field.onChange(others.length < cards.length ? others : [...cards, card]);
  }
  return { ownerId, cards, toggle, error: fieldState.error?.message };
}

/** @param {ScreenProps<'Builder'>} props */
export function Builder({ navigation, route }) {
  const send = useSend();
  const { myId, theirId, theirName, offer, start, parties } = useStartingPoint(route.params);
  const [pickingFrom, setPickingFrom] = useState(/** @type {string | null} */ (null));
  const [isAskingCover, setAskingCover] = useState(false);
  const isCoverConfirmed = useRef(false);
  const cashFee = useCashFeePercent();
  const cashFeePercent = offer?.cashFeePercent ?? cashFee.percent;
  const form = useRuledForm({
    defaultValues: draftOf(start, parties),
    parse: (draft) => parseDraft(draft, parties),
    async send(terms) {
      const needsConfirming = isUnderinsured(deal, myId) && !isCoverConfirmed.current;
      isCoverConfirmed.current = false;
      setAskingCover(needsConfirming);
      if (needsConfirming) return null;
      return send(offer ? counterOffer(offer, terms) : proposeTrade(theirId, terms));
    },
    onSaved: ({ id }) =>
      offer ? navigation.goBack() : navigation.replace('Trade', { tradeId: id }),
  });
  const { control } = form;
  const cashPayerId = useWatch({ control, name: 'cashPayerId' });
  const drafted = useWatch({ control, compute: (draft) => dealOf(draft, parties) });
  /** @type {import('../../../domain/trade/types.js').Deal} */
  const deal = { ...drafted, cashFeePercent: cashFeePercent ?? 0 };
  const mine = useSide(control, parties, myId);
  const theirs = useSide(control, parties, theirId);
  const picking = [mine, theirs].find(({ ownerId }) => ownerId === pickingFrom);

  /**
   * @param {typeof mine} side
   * @param {string} title
   * @param {string} spokenLabel
   */
  const column = ({ ownerId, cards, error }, title, spokenLabel) => ({
    title,
    cards,
    cashCents: amountsFor(deal, ownerId).cashCents,
    footer: (
      <>
        <FieldError message={error} />
        <Button
          icon="add"
          label="Cards"
          spokenLabel={spokenLabel}
          onPress={() => setPickingFrom(ownerId)}
        />
      </>
    ),
  });

  if (cashFeePercent === null) return <Pending read={cashFee.read} />;

  const footer = (
    <>
      <Fact
        label="Your total, if accepted"
        value={formatMoney(amountsFor(deal, myId).totalCents)}
      />
      <Submit form={form} label={offer ? 'Send counter' : 'Send offer'} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Stack>
        <Text tone="muted">{`Trading with ${theirName}`}</Text>
        <DealColumns
          sides={[
            column(mine, 'You give', 'Pick your cards'),
            column(theirs, 'You get', 'Pick their cards'),
          ]}
          onRemove={(card) => (card.ownerId === myId ? mine : theirs).toggle(card)}
        />
      </Stack>
      <ChoiceField
        control={control}
        name="cashPayerId"
        label="Cash"
        choices={[
          { value: NO_CASH, label: 'No cash' },
          { value: myId, label: 'I add' },
          { value: theirId, label: 'They add' },
        ]}
      />
      {cashPayerId !== NO_CASH && (
        <TextField
          control={control}
          name="cashCents"
          label="Cash amount"
          prefix="$"
          inputMode="decimal"
        />
      )}
      <Costs deal={deal} partyId={myId} />
      <TextField
        control={control}
        name="note"
        label="Note"
        optional
        multiline
        limit={MAX_NOTE_LENGTH}
      />
      {isAskingCover && (
        <CoverSheet
          deal={deal}
          payerId={myId}
          onConfirm={() => {
            isCoverConfirmed.current = true;
            form.submit();
          }}
          onClose={() => setAskingCover(false)}
        />
      )}
      {picking && (
        <CardPicker
          title={picking === mine ? 'Your cards' : `${theirName}'s cards`}
          ownerId={picking === mine ? undefined : theirId}
          offered={offer ? cardsSentBy(offer, picking.ownerId) : []}
          chosen={picking.cards}
          onToggle={picking.toggle}
          onSetValue={(card) => {
            setPickingFrom(null);
            navigation.navigate('EditCard', { card });
          }}
          onClose={() => setPickingFrom(null)}
        />
      )}
    </Screen>
  );
}
