// Each function here needs the lock on the user whose cards it touches.
import { closeAllCards } from '../cards/locks.js';
import { deleteCard, requireUnlocked } from '../cards/rows.js';
import { anyOf } from '../db/fragments.js';
import { tradesHolding, voidTrades } from './change.js';

/** @import { Context } from '../context.js' */

/**
 * @param {Context} tx
 * @param {{id: string, ownerId: string}} card
 */
export const withdrawOffersOnRevalued = (tx, card) =>
  voidTrades(tx, tradesHolding(tx, [card.id]), {
    reason: 'card_revalued',
    partyId: card.ownerId,
    cardIds: [card.id],
  });

/**
 * Frees the card's cert. Earlier offers keep their snapshots.
 * @param {Context} tx
 * @param {{id: string, lockedTradeId: string | null}} card
 * @param {string} [removedBy] The owner, who then needs no notification.
 */
export async function removeFromMarket(tx, card, removedBy) {
  requireUnlocked(card);
  await voidTrades(tx, tradesHolding(tx, [card.id]), {
    reason: 'card_removed',
    partyId: removedBy,
    cardIds: [card.id],
  });
  await deleteCard(tx, card.id);
}

/**
 * Closes all of a user's cards to trade, and withdraws their pending trades.
 * @param {Context} tx
 * @param {string} userId
 */
export async function takeOffMarket(tx, userId) {
  await closeAllCards(tx, userId);
  const pending = tx.db
    .selectFrom('tradeParties')
    .select('tradeId')
    .where('userId', '=', userId)
    .where('tab', '=', anyOf(/** @type {const} */ (['incoming', 'outgoing'])));
  await voidTrades(tx, pending, { reason: 'party_left', partyId: userId });
}
