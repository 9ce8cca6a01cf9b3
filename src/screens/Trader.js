import { StyleSheet } from 'react-native';
import { Medallion } from '../components/Badge';
import { CardList, useCriteria } from '../components/cardLists/CardList';
import { CardSummary } from '../components/CardSummary';
import { Row, Stack } from '../components/Layout';
import { ListRow } from '../components/ListRow';
import { Pending } from '../components/States';
import { Text } from '../components/Text';
import { space } from '../components/theme';
import { totalsInWords } from '../components/wording/cards';
import { fullDate } from '../components/wording/time';
import { cardList, useCardList, useTotals, useTrader } from '../redux/cardLists';

/** @param {import('../Navigation').ScreenProps<'Trader'>} props */
export function Trader({ navigation, route }) {
  const { traderId } = route.params;
  const { trader, read } = useTrader(traderId);
  const [criteria, narrow] = useCriteria();
  const source = cardList(criteria, traderId);
  const list = useCardList(source);
  const totals = useTotals(source);
  if (!trader || read.failure?.code === 'not_found') return <Pending read={read} />;

  return (
    <Stack fill>
      <Row gap="lg" style={styles.trader}>
        <Medallion icon="person" tone="text" size={48} />
        <Stack gap="none" fill>
          <Text variant="heading" role="heading" aria-level={2}>
            {trader.displayName}
          </Text>
          <Text variant="small" tone="muted" digits>
            {[`Joined ${fullDate(trader.joinedAt)}`, totals && totalsInWords(totals)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stack>
      </Row>
      <CardList
        list={list}
        criteria={criteria}
        onNarrow={narrow}
        label="Search their cards"
        empty={{
          icon: 'albums-outline',
          title: 'No open cards',
          text: 'None of their cards is open to trade.',
        }}
        renderItem={(card) => (
          <ListRow onPress={() => navigation.navigate('Card', { cardId: card.id })}>
            <CardSummary card={card} />
          </ListRow>
        )}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ trader: { paddingHorizontal: space.lg } });
