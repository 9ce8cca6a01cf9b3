import { certKey } from '../../domain/cards.js';
import { Refusal } from '../../domain/refusal.js';

/** @import { Context } from '../context.js' */

/** What an offer remembers of a card. */
export const SNAPSHOT_COLUMNS = /** @type {const} */ ([
  'cards.id',
  'cards.ownerId',
  'cards.grader',
  'cards.certNumber',
  'cards.player',
  'cards.year',
  'cards.setName',
  'cards.variety',
  'cards.cardNumber',
  'cards.grade',
  'cards.imageFront',
  'cards.imageBack',
  'cards.lookupVerified',
  'cards.failedCheck',
  'cards.declaredValueCents',
]);

/**
 * Cards as the API shows them.
 * @param {Context['db']} db
 */
export const selectCards = (db) =>
  db
    .selectFrom('cards')
    .select([...SNAPSHOT_COLUMNS, 'cards.tradeOpen', 'cards.lockedTradeId', 'cards.createdAt'])
    .select((eb) =>
      eb
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'cards.ownerId')
        .$asScalar()
        .$notNull()
        .as('ownerName'),
    );

/**
 * @param {Context} context
 * @param {{grader: import('../../domain/types.js').Grader, certNumber: string}} cert
 */
export const findCardByCert = ({ db }, { grader, certNumber }) =>
  selectCards(db)
    .where('grader', '=', grader)
    .where('certKey', '=', certKey(certNumber))
    .executeTakeFirst();

/** @param {{lockedTradeId: string | null}} card */
export function requireUnlocked(card) {
  if (card.lockedTradeId) throw new Refusal('card_locked', 'This card is locked in a trade.');
}
