import { checkListing, parseCert, parseManualCard } from '../../domain/cards.js';
import { parseFields } from '../../domain/fields.js';
import { notFound, Refusal } from '../../domain/refusal.js';
import { lookUpFreeCert, lookupUnavailable } from '../cards/lookup.js';
import { insertCard, requireUnlocked, selectCards, updateCard } from '../cards/rows.js';
import { createOnce, findRepeat } from '../db/createOnce.js';
import { inTransaction } from '../db/transaction.js';
import { failedItsLastCheck } from '../trades/authentication.js';
import { lockWhatTheHubHolds } from '../trades/change.js';
import { removeFromMarket, withdrawOffersOnRevalued } from '../trades/withdrawals.js';
import { isOnMarket, lockUsers } from '../users/rows.js';

/** @import { Context } from '../context.js' */
/** @typedef {{declaredValueCents?: number | null, tradeOpen?: boolean}} Listing */
/** @typedef {Parameters<typeof parseManualCard>[0]} ManualCard */

const leavingMarket = () => new Refusal('forbidden', "This account can't put cards up for trade.");

/**
 * Others see a card that is open to trade, or that a trade of theirs has locked.
 * @param {Context} context
 * @param {string} viewerId
 * @param {string} cardId
 */
export const readCard = ({ db }, viewerId, cardId) =>
  selectCards(db)
    .where('cards.id', '=', cardId)
    .where((eb) =>
      eb.or([
        eb('ownerId', '=', viewerId),
        eb('tradeOpen', '=', true),
        eb.exists(
          eb
            .selectFrom('tradeParties')
            .whereRef('tradeId', '=', 'lockedTradeId')
            .where('userId', '=', viewerId),
        ),
      ]),
    )
    .executeTakeFirstOrThrow(() => notFound('card'));

/**
 * What is typed by hand counts only while the grader can't be asked.
 * @param {Context} context
 * @param {ReturnType<typeof parseCert>} cert
 * @param {string} ownerId
 * @param {{manual?: ManualCard, manualOnly?: boolean}} request `manualOnly` has not seen the grader's record.
 */
async function describeCard(context, cert, ownerId, { manual: typed, manualOnly }) {
  const found = await lookUpFreeCert(context, cert, ownerId);
  if (found && manualOnly) {
    throw new Refusal(
      'cert_found',
      `${cert.grader}'s record of this cert can be read now. Check it first.`,
    );
  }
  if (found) return { ...cert, ...found, lookupVerified: true };
  if (!typed) throw lookupUnavailable();
  const { manual } = parseFields({ manual: () => parseManualCard(typed) });
  return { ...cert, ...manual, imageFront: null, imageBack: null, lookupVerified: false };
}

/**
 * @param {Context} context
 * @param {import('../db/createOnce.js').Creator} owner
 * @param {Listing & {grader: string, certNumber: string, manual?: ManualCard, manualOnly?: boolean}} request
 * @returns {Promise<string>} The card's id.
 */
export async function addCard(context, owner, request) {
  const cert = parseCert(request);
  const { declaredValueCents = null, tradeOpen = false } = request;
  checkListing({ declaredValueCents, tradeOpen });
  let details;
  try {
    details = await describeCard(context, cert, owner.id, request);
  } catch (error) {
    // The cert may be taken by an earlier copy of this very request.
    const repeatId = await findRepeat(context, owner);
    if (repeatId) return repeatId;
    throw error;
  }

  return createOnce(context, owner, async (tx, id) => {
    const [user] = await lockUsers(tx, [owner.id]);
    if (!isOnMarket(user)) throw leavingMarket();
    const failedCheck = await failedItsLastCheck(tx, owner.id, cert);
    const listing = { declaredValueCents, tradeOpen };
    await insertCard(tx, { id, ownerId: owner.id, ...details, ...listing, failedCheck });
    await lockWhatTheHubHolds(tx, owner.id);
  });
}

/**
 * @param {Context} tx
 * @param {string} ownerId
 * @param {string} cardId
 */
async function lockOwnCard(tx, ownerId, cardId) {
  const [owner] = await lockUsers(tx, [ownerId]);
  const card = await selectCards(tx.db)
    .where('cards.id', '=', cardId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow(() => notFound('card'));
  return { owner, card };
}

/**
 * @param {Context} context
 * @param {string} ownerId
 * @param {string} cardId
 * @param {Listing} changes
 */
export const editCard = (context, ownerId, cardId, changes) =>
  inTransaction(context, async (tx) => {
    const { owner, card } = await lockOwnCard(tx, ownerId, cardId);
    requireUnlocked(card);
    const { declaredValueCents = card.declaredValueCents, tradeOpen = card.tradeOpen } = changes;
    const listing = { declaredValueCents, tradeOpen };
    checkListing(listing);
    if (tradeOpen && !isOnMarket(owner)) throw leavingMarket();
    await updateCard(tx, cardId, listing);
    if (declaredValueCents !== card.declaredValueCents) await withdrawOffersOnRevalued(tx, card);
    return { ...card, ...listing };
  });

/**
 * @param {Context} context
 * @param {string} ownerId
 * @param {string} cardId
 */
export const removeCard = (context, ownerId, cardId) =>
  inTransaction(context, async (tx) => {
    const { card } = await lockOwnCard(tx, ownerId, cardId);
    await removeFromMarket(tx, card, ownerId);
  });
