import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { MINUTE } from '../../../domain/time.js';
import { CardSummary } from '../../components/CardSummary';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { SearchBox } from '../../components/SearchBox';
import { NO_MATCH } from '../../components/wording/cards';
import { feedList, feedSearched } from '../../redux/feed';
import { useList, useSelect } from '../../redux/hooks';

/** @param {import('./Home').TabProps} props */
export function Feed({ navigation }) {
  const dispatch = useDispatch();
  const q = useSelect((state) => state.feed.q);
  // New cards push the rows down, so the feed seldom refreshes under a reader.
  const list = useList(feedList(q), 5 * MINUTE);
  const search = useCallback(
    (/** @type {string} */ text) => dispatch(feedSearched(text)),
    [dispatch],
  );
  return (
    <PagedList
      list={list}
      toolbar={
        <SearchBox
          label="Search the feed"
          placeholder="Player, year, set or cert"
          initialText={q}
          onSearch={search}
        />
      }
      empty={
        q
          ? NO_MATCH
          : { ...NO_MATCH, text: 'Cards that other collectors open to trade appear here.' }
      }
      renderItem={(card) => (
        <ListRow onPress={() => navigation.navigate('Card', { cardId: card.id })}>
          <CardSummary card={card} note={card.ownerName} />
        </ListRow>
      )}
    />
  );
}
