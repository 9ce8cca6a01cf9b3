import { isValued } from '../../../domain/cards.js';
import { Button } from '../../components/Button';
import { CardList, isNarrowed, useCriteria } from '../../components/cardLists/CardList';
import { CardSummary } from '../../components/CardSummary';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { cardList, useCardList } from '../../redux/cardLists';

/** @import { Card } from '../../../domain/types.js' */
/** @import { DealCard } from '../../components/DealColumns' */

/**
 * @typedef {object} PickerProps
 * @property {string} title
 * @property {string} [ownerId] Absent for the user's own cards.
 * @property {DealCard[]} offered Cards of the offer being answered, which need not be open to trade.
 * @property {DealCard[]} chosen
 * @property {(card: DealCard) => void} onToggle
 * @property {(card: Card) => void} onSetValue
 * @property {() => void} onClose
 */

/** @param {PickerProps} props */
export function CardPicker({ title, ownerId, offered, chosen, onToggle, onSetValue, onClose }) {
  const [criteria, narrow] = useCriteria();
  const list = useCardList(cardList(criteria, ownerId));
  const first = isNarrowed(criteria) ? [] : offered;
  const rest = list.items?.filter((card) => !first.some(({ id }) => id === card.id));

  /** @param {DealCard} card */
  function renderCard(card) {
    if (!isValued(card)) {
      return (
        <ListRow onPress={() => onSetValue(/** @type {Card} */ (card))}>
          <CardSummary card={card} slabWidth={48} note="Set a value to offer it" />
          <Icon name="chevron-forward" tone="muted" size={26} />
        </ListRow>
      );
    }
    const isChosen = chosen.some(({ id }) => id === card.id);
    const isLocked = Boolean(card.lockedTradeId || card.lookupProblem) && !isChosen;
    const emptyMark = isLocked ? 'lock-closed-outline' : 'ellipse-outline';
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChosen}
        disabled={isLocked}
        onPress={() => onToggle(card)}
      >
        <CardSummary card={card} slabWidth={48} />
        <Icon
          name={isChosen ? 'checkmark-circle' : emptyMark}
          tone={isChosen ? 'good' : 'muted'}
          size={26}
        />
      </ListRow>
    );
  }

  const done = chosen.length > 0 ? `Done · ${chosen.length} chosen` : 'Done';
  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={<Button kind="primary" label={done} onPress={onClose} />}
    >
      <CardList
        list={{ ...list, items: rest ? [...first, ...rest] : null }}
        criteria={criteria}
        onNarrow={narrow}
        label="Search these cards"
        renderItem={renderCard}
        empty={{
          icon: 'albums-outline',
          title: 'No cards to pick',
          text: ownerId
            ? 'None of their cards is open to trade.'
            : 'Offer cash instead, or add a card in My Cards.',
        }}
      />
    </Sheet>
  );
}
