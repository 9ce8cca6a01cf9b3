import { formatMoney } from '../../../domain/money.js';
import { CardChips } from '../CardChips';
import { CardBadges } from '../CardSummary';
import { Row, Stack } from '../Layout';
import { Slab } from '../Slab';
import { Text } from '../Text';
import { gradeLine, setLine } from '../wording/cards';

/**
 * A slab above its facts, for a narrow column.
 * @param {{card: import('../CardSummary').AnyCard, slabWidth: number}} props
 */
export function CardTile({ card, slabWidth }) {
  return (
    <Stack gap="sm">
      <Slab card={card} width={slabWidth} />
      <Stack gap="none">
        <Text variant="label" capitals numberOfLines={2}>
          {card.player}
        </Text>
        <Text variant="set" tone="muted" numberOfLines={3}>
          {setLine(card)}
        </Text>
      </Stack>
      <CardChips brief card={card} />
      <Row spread gap="none">
        <Text variant="caption">{gradeLine(card)}</Text>
        {card.declaredValueCents ? (
          <Text variant="label" digits>
            {formatMoney(card.declaredValueCents)}
          </Text>
        ) : null}
      </Row>
      <CardBadges card={card} />
    </Stack>
  );
}
