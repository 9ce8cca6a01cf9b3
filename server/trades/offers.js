import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { certKey } from '../../domain/cards.js';
import { isOnboarded } from '../../domain/profile.js';
import { invalid, notFound, Refusal } from '../../domain/refusal.js';
import { parseDeal, pickOfferCards } from '../../domain/trade/terms.js';
import { requireAllowed } from '../../domain/trade/transition.js';
import { SNAPSHOT_COLUMNS } from '../db/cardRows.js';
import { createOnce } from '../db/createOnce.js';
import { anyOf, recordsOf } from '../db/fragments.js';
import { lockUsers } from '../db/transaction.js';
import { applyEvent, command, lockTradeFor } from './change.js';
import { newPackageCode } from './packageCode.js';
import { loadTrade } from './records.js';
import { isOnMarket } from './withdrawals.js';

/** @import { CardSnapshot, Offer, Terms } from '../../domain/types.js' */
/** @import { Caller, Context } from '../context.js' */
/** @import { Creator } from '../db/createOnce.js' */
/** @typedef {{id: string, proposerId: string, recipientId: string, offer?: Offer}} Negotiation */

/**
 * Checks terms against the cards as they stand now.
 * @param {Context} tx
 * @param {Negotiation} trade
 * @param {string} authorId
 * @param {Terms} terms
 */
async function checkTerms({ db }, trade, authorId, terms) {
  const { proposerCardIds, recipientCardIds } = terms;
  const rows = await db
    .selectFrom('cards')
    .select([...SNAPSHOT_COLUMNS, 'tradeOpen', 'lockedTradeId'])
    .where('id', '=', anyOf([...proposerCardIds, ...recipientCardIds]))
    .execute();
  const offeredIds = trade.offer?.cards.map((card) => card.id) ?? [];
  const picked = pickOfferCards(terms, rows, { ...trade, authorId, offeredIds });
  const deal = parseDeal({ ...terms, cards: picked }, trade);
  const cards = picked.map(({ tradeOpen: _open, lockedTradeId: _lock, ...snapshot }) => snapshot);
  return {
    ...deal,
    proposerCardIds,
    recipientCardIds,
    cards: /** @type {CardSnapshot[]} */ (cards),
  };
}

/**
 * @param {Context} tx
 * @param {Negotiation} trade
 * @param {{id: string, authorId: string}} identity
 * @param {Terms} terms
 * @returns {Promise<Offer>}
 */
async function insertOffer(tx, trade, identity, terms) {
  const offer = {
    ...identity,
    ...(await checkTerms(tx, trade, identity.authorId, terms)),
    tradeId: trade.id,
    version: (trade.offer?.version ?? 0) + 1,
    createdAt: tx.now().toISOString(),
  };
  await tx.db
    .insertInto('offers')
    .values({ ...offer, cards: JSON.stringify(offer.cards) })
    .execute();
  await tx.db.deleteFrom('tradeCards').where('tradeId', '=', trade.id).execute();
  const held = offer.cards.map((card) => ({
    tradeId: trade.id,
    cardId: card.id,
    certKey: certKey(card.certNumber),
  }));
  const rows = recordsOf(held, { tradeId: 'uuid', cardId: 'uuid', certKey: 'text' });
  await sql`insert into trade_cards (trade_id, card_id, cert_key) ${rows}`.execute(tx.db);
  return offer;
}

/**
 * @param {Context} context
 * @param {Creator} actor
 * @param {Terms & {recipientId: string}} proposal
 * @returns {Promise<string>} The trade's id.
 */
export const propose = (context, actor, { recipientId, ...terms }) =>
  createOnce(context, actor, async (tx, id) => {
    if (recipientId === actor.id) throw invalid("You can't trade with yourself.", 'recipientId');
    const users = await lockUsers(tx, [actor.id, recipientId]);
    const traders = users
      .filter((user) => isOnMarket(user) && isOnboarded(user))
      .map((user) => user.id);
    if (!traders.includes(actor.id)) {
      throw new Refusal('forbidden', "An account that is being deleted can't start a trade.");
    }
    if (!traders.includes(recipientId)) throw notFound('trader');

    const trade = { id, proposerId: actor.id, recipientId };
    const currentOfferId = randomUUID();
    const { labelCostCents } = tx.settings;
    await tx.db
      .insertInto('trades')
      .values({ ...trade, currentOfferId, labelCostCents, updatedAt: tx.now() })
      .execute();
    await insertOffer(tx, trade, { id: currentOfferId, authorId: actor.id }, terms);
    await tx.db
      .insertInto('tradeParties')
      .values(traders.map((userId) => ({ tradeId: id, userId, packageCode: newPackageCode() })))
      .execute();
    await applyEvent(tx, await loadTrade(tx, id), { type: 'propose', actor });
  });

/**
 * @param {Context} context
 * @param {Creator} actor
 * @param {Terms & {tradeId: string, replacesOfferId: string}} counterOffer
 */
export async function counter(context, actor, { tradeId, replacesOfferId, ...terms }) {
  await createOnce(context, actor, async (tx, id) => {
    const trade = await lockTradeFor(tx, actor, tradeId);
    const event = /** @type {const} */ ({ type: 'counter', actor, offerId: replacesOfferId });
    requireAllowed(trade, event);
    const offer = await insertOffer(tx, trade, { id, authorId: actor.id }, terms);
    await applyEvent(tx, trade, { ...event, offer });
  });
  return tradeId;
}

/**
 * @param {Context} context
 * @param {Caller} actor
 * @param {string} offerId
 * @param {'accept' | 'decline' | 'withdraw'} type
 */
export async function answer(context, actor, offerId, type) {
  const { tradeId } = await context.db
    .selectFrom('offers')
    .select('tradeId')
    .where('id', '=', offerId)
    .executeTakeFirstOrThrow(() => notFound('trade'));
  return command(context, tradeId, { type, actor, offerId }, async (tx, trade) => {
    if (type === 'accept') await checkTerms(tx, trade, trade.offer.authorId, trade.offer);
  });
}
