// The order of every paged list. The items themselves are in their features' slices.
import { createSlice } from '@reduxjs/toolkit';

/** @import { Action, PayloadAction, UnknownAction } from '@reduxjs/toolkit' */
/** @import { Page } from '../../domain/types.js' */
/** @import { Request } from './request' */
/** @import { State } from './store' */

/**
 * A feature declares each list as a function that returns one of these.
 * @template Item
 * @typedef {object} ListSource
 * @property {string} name
 * @property {string} path
 * @property {Record<string, string | undefined>} [query] `q` is the search text.
 * @property {(page: never) => Action} received
 * @property {(state: State, id: string) => Item | undefined} select Undefined leaves the item out.
 */

/**
 * @typedef {object} List
 * @property {string[]} ids
 * @property {string | null} nextPage
 * @property {string} q
 * @property {number} loadedAt
 * @property {boolean} isScrolled Later pages were added since it was opened.
 */

/** @typedef {{key: string, q: string, page: string | null, at: number}} Place */
/** @typedef {PayloadAction<Page<{id: string}>, string, {place: Place}>} PageAction */

/**
 * Search results have a key of their own, so the whole list is still there to read offline.
 * @param {ListSource<unknown>} source
 */
export const listKey = ({ name, query }) => (query?.q ? `${name}/search` : name);

/**
 * @param {ListSource<unknown>} source
 * @param {string | null} [page]
 * @returns {Request<never>}
 */
export function readPage(source, page = null) {
  const key = listKey(source);
  return {
    key: page ? `${key}/more` : key,
    path: source.path,
    query: { ...source.query, page },
    received: (reply) => ({
      ...source.received(reply),
      meta: { place: { key, q: source.query?.q ?? '', page, at: Date.now() } },
    }),
  };
}

/**
 * @param {UnknownAction} action
 * @returns {action is PageAction}
 */
export const isPageAction = ({ meta }) => typeof meta === 'object' && !!meta && 'place' in meta;

/**
 * @param {List | undefined} list
 * @param {PageAction} action
 * @returns {List | undefined}
 */
function withPage(list, { payload: { items, nextPage }, meta: { place } }) {
  const ids = items.map(({ id }) => id);
  const same = list?.q === place.q ? list : undefined;
  if (place.page) {
    if (same?.nextPage !== place.page) return list;
    return { ...same, ids: [...new Set([...same.ids, ...ids])], nextPage, isScrolled: true };
  }

  const fresh = { ids, nextPage, q: place.q, loadedAt: place.at, isScrolled: false };
  if (!same?.isScrolled || !nextPage) return fresh;
  // A refresh keeps the later pages where they join on, so the reader keeps their place.
  const join = same.ids.indexOf(ids[ids.length - 1]);
  if (join < 0) return fresh;
  return { ...same, ids: [...new Set([...ids, ...same.ids.slice(join)])], loadedAt: place.at };
}

export const listsSlice = createSlice({
  name: 'lists',
  initialState: /** @type {Record<string, List | undefined>} */ ({}),
  reducers: {
    listClosed(state, /** @type {PayloadAction<string>} */ { payload: key }) {
      const list = state[key];
      if (list?.q) delete state[key];
      else if (list) list.isScrolled = false;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isPageAction, (state, action) => {
      const { key } = action.meta.place;
      state[key] = withPage(state[key], action);
    }),
});

export const { listClosed } = listsSlice.actions;
