import assert from 'node:assert/strict';
import { test } from 'node:test';
import { attempt } from '../refusal.js';
import { hubStepFor, waitingOn } from '../trade/moves.js';
import { CLOSED } from '../trade/statuses.js';
import { TRANSITIONS } from '../trade/table.js';
import { isOverdue, transition } from '../trade/transition.js';

const now = new Date(0);
const [a, b] = ['a', 'b'].map((id) => ({ id, role: 'trader' }));
const operator = { id: 'o', role: 'operator' };
const cards = [
  { id: 'x', ownerId: 'a', declaredValueCents: 20_000 },
  { id: 'y', ownerId: 'b', declaredValueCents: 30_000 },
];

const draft = (offerCards) => ({
  status: null,
  dueAt: null,
  offer: { id: 'v1', authorId: 'a', cards: offerCards, cashCents: 8000, cashPayerId: 'a' },
  sides: [a, b].map(({ id }) => ({ userId: id, paid: false, paying: false, custody: 'none' })),
  passedCardIds: [],
  labelCostCents: 700,
  endReason: null,
  endNote: null,
});

function* everyEvent(trade) {
  for (const type of new Set(TRANSITIONS.map((row) => row.event))) {
    for (const actor of [
      undefined,
      a,
      b,
      operator,
      { id: 'stranger', role: 'trader' },
      { id: 's', role: 'support' },
    ]) {
      for (const partyId of ['a', 'b']) {
        const unchecked = trade.offer.cards.find((card) => !trade.passedCardIds.includes(card.id));
        if (type === 'pass' && !unchecked) continue;
        const offer = { ...trade.offer, authorId: actor?.id };
        yield {
          type,
          actor,
          partyId: actor?.role === 'trader' ? undefined : partyId,
          cardId: unchecked?.id,
          offer,
        };
      }
    }
  }
}

/** Every step that can ever be taken from a new trade. */
function explore(start) {
  const states = new Map([[JSON.stringify(start), start]]);
  const moves = [];
  for (const before of states.values()) {
    for (const event of everyEvent(before)) {
      const { value } = attempt(() => transition(before, event, now));
      if (!value) continue;
      moves.push({ before, event, ...value });
      states.set(JSON.stringify(value.trade), value.trade);
    }
  }
  return moves;
}

const moves = [...explore(draft(cards)), ...explore(draft([cards[1]]))];

test('every status and every event can be reached', () => {
  const steps = moves.flatMap((move) => move.steps);
  assert.equal(new Set(steps.map((step) => step.status)).size, 13);
  assert.deepEqual(
    new Set(steps.map((step) => step.event)),
    new Set(TRANSITIONS.map((row) => row.event)),
  );
});

test('a closed trade never reopens and moves no more money', () => {
  for (const { before, trade, effects } of moves.filter((move) =>
    CLOSED.includes(move.before.status),
  )) {
    assert.equal(trade.status, before.status);
    assert.ok(!effects.some((effect) => effect.amountCents));
  }
});

test('strangers and support can do nothing', () => {
  assert.deepEqual(
    new Set(moves.map((move) => move.event.actor?.id)),
    new Set([undefined, 'a', 'b', 'o']),
  );
});

test("an open trade is always someone's move", () => {
  for (const { trade } of moves.filter((move) => !CLOSED.includes(move.trade.status))) {
    assert.ok(waitingOn(trade).length > 0 || hubStepFor(trade), trade.status);
  }
});

test('whoever gets the move is told', () => {
  for (const { before, trade, effects } of moves) {
    const hadMove = before.status === trade.status ? waitingOn(before) : [];
    for (const partyId of waitingOn(trade).filter((id) => !hadMove.includes(id))) {
      assert.ok(effects.some((effect) => effect.type === 'notify' && effect.partyId === partyId));
    }
  }
});

test('a refund never touches cash, and a payout comes only at completion', () => {
  for (const { trade, effects } of moves) {
    for (const { type, partyId, amountCents } of effects) {
      if (type === 'refund' && partyId === 'a') assert.ok(amountCents >= 8000);
      if (type === 'payout')
        assert.deepEqual([trade.status, partyId, amountCents], ['completed', 'b', 8000]);
    }
  }
});

test('a deadline applies from its exact instant', () => {
  const { trade } = transition(draft(cards), { type: 'propose', actor: a }, now);
  assert.deepEqual(
    [-1, 0].map((offset) => isOverdue(trade, new Date(7 * 86_400_000 + offset))),
    [false, true],
  );
});
