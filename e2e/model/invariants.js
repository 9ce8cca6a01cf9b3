// What must hold after every step.
import assert from 'node:assert/strict';
import { DAY } from '../../domain/time.js';
import { ACTIVE, applyDeadline, cardsOf, isClosed, sideOf, sum, totalOf } from './state.js';

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
const isFinished = ({ state, replaced }) =>
  replaced || ['succeeded', 'settled_outside'].includes(state);

/** Nothing says when a passed deadline is written, or a purge is run, while the worker sleeps. */
function followTimers(model, stored) {
  const [trades, users] = [byId(stored.trades), byId(stored.users)];
  for (const trade of model.trades) if (isClosed(trades.get(trade.id))) applyDeadline(model, trade);
  for (const user of model.traders) {
    if (user.purged || !users.get(user.id).purged) continue;
    const isBusy = (trade) =>
      !isClosed(trade) || ['tracked', 'at_hub'].includes(sideOf(trade, user).custody);
    const isOwed = (row) => row.partyId === user.id && row.kind !== 'capture' && !isFinished(row);
    assert.ok(model.now() >= user.leftAt + 30 * DAY, `${user.name} was purged early`);
    assert.ok(
      !model.trades.some((trade) => sideOf(trade, user) && isBusy(trade)) &&
        !stored.transfers.some(isOwed),
      `${user.name} was purged with a trade, package or money outstanding`,
    );
    user.purged = true;
    for (const card of model.cards) if (card.owner === user) card.owner = null;
  }
}

function checkTrades(model, stored, before) {
  const rows = byId(stored.trades);
  for (const { id, status } of before.trades.filter(isClosed)) {
    assert.equal(rows.get(id).status, status, 'A closed trade changed its status');
  }
  for (const trade of model.trades) {
    const { status, dueAt, currentOfferId, offers, sides } = rows.get(trade.id);
    const { name } = trade;
    assert.deepEqual(
      { name, status, dueAt, currentOfferId, offers, sides },
      {
        name,
        status: trade.status,
        dueAt: trade.dueAt,
        currentOfferId: trade.offers.at(-1).id,
        offers: trade.offers.length,
        sides: trade.sides.map((side) => [Boolean(side.paidOrder), side.custody]),
      },
    );
  }
}

function checkCards(model, stored) {
  const rows = byId(stored.cards);
  const statuses = byId(stored.trades);
  for (const trade of model.trades) {
    if (!ACTIVE.includes(statuses.get(trade.id).status)) continue;
    for (const { id, name } of cardsOf(trade)) {
      assert.equal(rows.get(id)?.lockedTradeId, trade.id, `${trade.name} does not hold ${name}`);
    }
  }
  for (const { id, name, owner, lockedBy, open, value } of model.cards) {
    const row = rows.get(id);
    assert.deepEqual(
      row ? [name, row.ownerId, row.lockedTradeId, row.tradeOpen, row.declaredValueCents] : [name],
      owner ? [name, owner.id, lockedBy?.id ?? null, open, value] : [name],
    );
  }
}

/** Each movement in PayPal's ledger, with the one committed row that it answers to. */
function matchMovements(model, stored) {
  const rows = byId(stored.transfers);
  const movements = new Map();
  for (const entry of model.ledger()) {
    const { kind, key, amountCents, providerOrderId, receiver } = entry;
    const row = rows.get(key);
    assert.ok(row, `PayPal made a ${kind} whose key is no committed row`);
    assert.ok(!movements.has(row), `PayPal made one ${kind} twice`);
    movements.set(row, entry);
    if (kind === 'payout') {
      const { emails } = model.traders.find(({ id }) => id === row.partyId);
      assert.ok(emails.has(receiver), 'A payout went to someone else');
    } else assert.equal(model.orders.get(providerOrderId).side.user.id, row.partyId);
    if (kind === 'capture') continue;
    assert.equal(amountCents, row.amountCents, `The amount of a ${kind}`);
    assert.notEqual(row.state, 'failed', `A ${kind} that PayPal made counts as failed`);
  }
  for (const row of stored.transfers.filter(({ state }) => state === 'succeeded')) {
    const { id, amountCents } = movements.get(row) ?? {};
    assert.deepEqual([row.providerId, row.amountCents], [id, amountCents], 'The ledgers differ');
  }
  return movements;
}

/**
 * The terms have three sources. PayPal's ledger gives captured, refunded and paid out; the server's
 * rows give owed; the model gives kept, held and what operators settled by hand.
 */
function accountFor(model, trade, rows, movements) {
  const entries = rows.map((row) => movements.get(row)).filter(Boolean);
  const cents = (items) => sum(items, (item) => item.amountCents);
  const moved = (kind) => entries.filter((entry) => entry.kind === kind);
  const isUnheardOf = ({ providerOrderId }) =>
    ['capturing', 'refused'].includes(model.orders.get(providerOrderId).state);
  const inEscrow = isClosed(trade) ? [] : trade.sides.filter((side) => side.paidOrder);
  return {
    captured: cents(moved('capture')),
    refunded: cents(moved('refund')),
    paidOut: cents(moved('payout')),
    byHand: trade.byHandCents,
    kept: trade.keptCents,
    owed: cents(rows.filter((r) => r.kind !== 'capture' && !isFinished(r) && !movements.has(r))),
    held: sum(inEscrow, totalOf) + cents(moved('capture').filter(isUnheardOf)),
  };
}

function checkMoney(model, stored) {
  const movements = matchMovements(model, stored);
  for (const { kind, state, replaced, needsOperator, dueAt } of stored.transfers) {
    const isOver = isFinished({ state, replaced }) || (kind === 'capture' && state === 'failed');
    assert.ok(isOver || needsOperator || dueAt, `Nobody will finish a ${kind} that is ${state}`);
  }
  for (const trade of model.trades) {
    const rows = stored.transfers.filter(({ tradeId }) => tradeId === trade.id);
    trade.account = accountFor(model, trade, rows, movements);
    const { captured, ...uses } = trade.account;
    assert.ok(
      captured === sum(Object.values(uses), Number),
      `The money of ${trade.name} does not add up: ${JSON.stringify(trade.account)}`,
    );
    const debts = rows.filter(({ kind, replaced }) => kind !== 'capture' && !replaced);
    assert.deepEqual(
      debts.map(({ kind, partyId, amountCents }) => `${kind} ${amountCents} ${partyId}`).sort(),
      trade.debts.map(({ kind, cents, user }) => `${kind} ${cents} ${user.id}`).sort(),
    );
  }
}

export function checkInvariants(model, stored, before) {
  assert.equal(stored.trades.length, model.trades.length, 'The number of trades');
  followTimers(model, stored);
  checkTrades(model, stored, before);
  checkCards(model, stored);
  checkMoney(model, stored);
}
