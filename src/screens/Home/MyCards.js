import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isValued } from '../../../domain/cards.js';
import { Button } from '../../components/Button';
import { CardSummary } from '../../components/CardSummary';
import { Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/SearchBox';
import { FieldError } from '../../components/TextField';
import { space } from '../../components/theme';
import { Toggle } from '../../components/Toggle';
import { useAction } from '../../components/useAction';
import { NO_MATCH } from '../../components/wording/cards';
import { cardList, editCard } from '../../redux/cards';
import { useAccount, useList, useSend } from '../../redux/hooks';

/** @import { Card } from '../../../domain/types.js' */
/** @import { TabProps } from './Home' */

const SLAB_WIDTH = 64;

/** @param {TabProps & {card: Card}} props */
function OwnCard({ card, navigation }) {
  const send = useSend();
  const { canTrade } = useAccount();
  const toggle = useAction((/** @type {boolean} */ tradeOpen) =>
    send(editCard(card.id, { tradeOpen })),
  );
  const isEditable = canTrade && !card.lockedTradeId;
  return (
    <View>
      <ListRow
        onPress={() => navigation.navigate('Card', { cardId: card.id })}
        style={isEditable && styles.aboveControl}
      >
        <CardSummary card={card} slabWidth={SLAB_WIDTH} />
      </ListRow>
      {isEditable && (
        <View style={styles.control}>
          {isValued(card) ? (
            <Toggle
              label="Open to trade"
              spokenLabel={`Open to trade: ${card.player}`}
              value={card.tradeOpen}
              onChange={toggle.run}
            />
          ) : (
            <Button
              kind="link"
              label="Set a value to trade it"
              onPress={() => navigation.navigate('EditCard', { cardId: card.id })}
            />
          )}
          <FieldError message={toggle.failure?.message} />
        </View>
      )}
    </View>
  );
}

/** @param {TabProps} props */
export function MyCards({ navigation }) {
  const { canTrade } = useAccount();
  const [q, setQ] = useState('');
  const list = useList(cardList({ q }));
  const hasNoCards = !q && list.items?.length === 0;
  return (
    <Stack gap="none" fill>
      <PagedList
        list={list}
        toolbar={!hasNoCards && <SearchBox label="Search my cards" onSearch={setQ} />}
        renderItem={(card) => <OwnCard card={card} navigation={navigation} />}
        empty={
          q
            ? NO_MATCH
            : {
                icon: 'albums-outline',
                title: 'Add your first graded card.',
                text: 'All you need is the cert number on its PSA, BGS, SGC or CGC label.',
              }
        }
      />
      {canTrade && (
        <View style={styles.add}>
          <Button
            kind="primary"
            icon="add"
            label="Add card"
            onPress={() => navigation.navigate('AddCard')}
          />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  aboveControl: { paddingBottom: 0 },
  control: {
    paddingLeft: SLAB_WIDTH + 2 * space.lg,
    paddingRight: space.lg,
    paddingBottom: space.xs,
  },
  add: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
