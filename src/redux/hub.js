import { rowsOf } from './lists';
import { selectTrade, tradeCommand, tradesReceived } from './trades';

/** @import { Remedy } from '../../domain/types.js' */
/** @import { ListSource } from './lists' */
/** @import { KnownTrade, Parcel } from './trades' */

/**
 * A search also finds trades that the hub has finished with.
 * @param {string} q
 * @returns {ListSource<KnownTrade>}
 */
export const hubQueue = (q) => ({
  name: 'hub',
  path: '/hub/trades',
  query: { q },
  received: tradesReceived,
  rows: rowsOf(selectTrade, ({ hubStep }) => q || hubStep),
});

/**
 * The hub's commands, by the end of their path, with the body of each.
 * @typedef {{
 *   receive: {partyId: string},
 *   'ship-out': {packages: (Parcel & {partyId: string})[]},
 *   complete: undefined,
 *   cancel: {reason: string},
 *   return: Parcel & {partyId: string},
 *   'correct-tracking': Parcel & {partyId: string},
 *   'undo-receive': {partyId: string},
 *   unclaimed: {partyId: string},
 *   'never-arrived': {partyId: string},
 *   'recopy-address': {partyId: string},
 *   settle: {transferId: string, remedy: Remedy, note?: string},
 * }} HubCommands
 */

/**
 * @template {keyof HubCommands} Name
 * @param {string} tradeId
 * @param {Name} name
 * @param {HubCommands[Name]} [body]
 */
export const hubCommand = (tradeId, name, body) =>
  tradeCommand(tradeId, `/trades/${tradeId}/${name}`, body);

/**
 * Keyed by card, so that passing several in quick succession drops none.
 * @param {{tradeId: string, cardId: string, result: 'pass' | 'fail', note?: string}} check
 */
export const checkCard = (check) => ({
  ...tradeCommand(check.tradeId, '/auth-checks', check),
  key: `check/${check.cardId}`,
});
