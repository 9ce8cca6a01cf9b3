import { StyleSheet, View } from 'react-native';
import { cardsSentBy } from '../../domain/trade/amounts.js';
import { viewpoint } from '../../domain/trade/viewpoint.js';
import { Badge, Medallion } from './Badge';
import { CardBadges } from './CardSummary';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { ListRow } from './ListRow';
import { Slab } from './Slab';
import { Text } from './Text';
import { timeAgo, timeLeft } from './wording/time';
import { sideInWords, TRADE_STATUSES } from './wording/trades';

/** @import { Offer, TradeSummary } from '../../domain/types.js' */

const SLAB_WIDTH = 36;

/** @param {{offer: Offer, partyId: string}} props */
function SidePicture({ offer, partyId }) {
  const [card] = cardsSentBy(offer, partyId);
  if (card) return <Slab card={card} width={SLAB_WIDTH} />;
  return <Medallion icon="cash-outline" tone="good" size={SLAB_WIDTH} />;
}

/**
 * Each side's first card, and what each gives in words.
 * @param {{offer: Offer, sides: {id: string, label: string}[]}} props
 */
export function OfferAtAGlance({ offer, sides: [left, right] }) {
  const warnings = {
    lookupVerified: offer.cards.every((card) => card.lookupVerified),
    failedCheck: offer.cards.some((card) => card.failedCheck),
  };
  return (
    <Row>
      <View style={styles.pictures}>
        <SidePicture offer={offer} partyId={left.id} />
        <Icon name="swap-horizontal" tone="muted" size={14} />
        <SidePicture offer={offer} partyId={right.id} />
      </View>
      <Stack gap="xs" fill>
        {[left, right].map(({ id, label }) => (
          <Text key={id} variant="small" tone="muted">
            {label}{' '}
            <Text variant="label" capitals>
              {sideInWords(offer, id)}
            </Text>
          </Text>
        ))}
        <CardBadges card={warnings} />
      </Stack>
    </Row>
  );
}

/** @param {{trade: TradeSummary, viewerId: string, onPress: () => void}} props */
export function TradeRow({ trade, viewerId, onPress }) {
  const { own, other } = viewpoint(trade, viewerId);
  const isMyMove = trade.waitingOn.includes(viewerId);
  return (
    <ListRow onPress={onPress}>
      <Stack fill>
        <Row spread gap="none">
          <Text variant="strong">{other.displayName}</Text>
          <Text variant="small" tone={isMyMove ? 'warn' : 'muted'}>
            {trade.dueAt ? timeLeft(trade.dueAt) : timeAgo(trade.updatedAt)}
          </Text>
        </Row>
        <OfferAtAGlance
          offer={trade.currentOffer}
          sides={[
            { id: own.id, label: 'Give' },
            { id: other.id, label: 'Get' },
          ]}
        />
        <Row wrap gap="xs">
          {isMyMove && <Badge label="Your move" icon="hand-right" tone="warn" />}
          <Badge {...TRADE_STATUSES[trade.status]} />
          {!isMyMove && trade.waitingOn.length > 0 && (
            <Badge label="Their move" icon="hourglass" tone="muted" />
          )}
        </Row>
      </Stack>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
