import { Refusal } from '../../domain/refusal.js';
import { fieldsOf } from '../../domain/shapes/basics.js';
import { Card, CardSnapshot } from '../../domain/shapes/cards.js';
import { certTaken, keyOfCert, takeCert } from './keptCerts.js';
import { wordsOf } from './searchWords.js';

/** @import { Context } from '../context.js' */
/** @import { Row } from '../db/tables.js' */

export const SNAPSHOT_COLUMNS = fieldsOf(CardSnapshot);
export const SHOWN_COLUMNS = fieldsOf(Card).filter((field) => field !== 'ownerName');

/**
 * Cards as the API shows them.
 * @param {Context['db']} db
 */
export const selectCards = (db) =>
  db
    .selectFrom('cards')
    .select(SHOWN_COLUMNS)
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
 * @param {import('./keptCerts.js').Cert} cert
 */
export const findCardByCert = ({ db }, cert) =>
  selectCards(db)
    .where((eb) => eb.and(keyOfCert(cert)))
    .executeTakeFirst();

/** @param {{lockedTradeId: string | null}} card */
export function requireUnlocked(card) {
  if (card.lockedTradeId) throw new Refusal('card_locked', 'This card is locked in a trade.');
}

/**
 * @param {Context} tx
 * @param {Omit<Row<'cards'>, 'seq' | 'certKey' | 'words' | 'lockedTradeId' | 'createdAt'>} card
 */
export async function insertCard(tx, card) {
  await tx.db
    .insertInto('cards')
    .values({ ...card, ...keyOfCert(card), words: wordsOf(card), createdAt: tx.now() })
    .onConflict((conflict) => conflict.columns(['grader', 'certKey']).doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => certTaken());
  // Only now, since the insert waits for a release that is under way.
  await takeCert(tx, card, card.ownerId);
}

/**
 * @param {Context} tx
 * @param {string} cardId
 * @param {Partial<Pick<Row<'cards'>, 'declaredValueCents' | 'tradeOpen' | 'failedCheck'>>} changes
 */
export const updateCard = ({ db }, cardId, changes) =>
  db.updateTable('cards').set(changes).where('id', '=', cardId).execute();

/**
 * @param {Context} tx
 * @param {string} cardId
 */
export const deleteCard = ({ db }, cardId) =>
  db.deleteFrom('cards').where('id', '=', cardId).execute();

/**
 * @param {Context} tx
 * @param {string} userId
 */
export async function eraseCards({ db }, userId) {
  await db.deleteFrom('cards').where('ownerId', '=', userId).execute();
  await db.deleteFrom('keptCerts').where('userId', '=', userId).execute();
}
