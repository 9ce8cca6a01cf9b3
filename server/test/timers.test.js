import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../domain/time.js';
import { refused } from '../../testkit/client.js';
import { answer, tradeAt } from '../../testkit/trading.js';
import { useWorld } from '../../testkit/world.js';

const world = useWorld();

for (const [stage, allowed, status, endReason, staysLocked] of [
  ['proposed', 7 * DAY, 'declined', 'offer_expired', false],
  ['awaiting_payment', 72 * HOUR, 'cancelled', 'payment_overdue', false],
  ['awaiting_shipment', 7 * DAY, 'cancelled', 'shipping_overdue', false],
  ['in_transit_to_hub', 14 * DAY, 'cancelled', 'delivery_overdue', true],
]) {
  test(`${stage} ends at its deadline and not a millisecond sooner`, async () => {
    const { a, x } = await tradeAt(world, stage);
    const listed = async () => (await a.get('/trades')).items[0];
    await world.advance(allowed - 1);
    assert.equal((await listed()).status, stage);
    await world.advance(1);
    const trade = await listed();
    assert.deepEqual(
      [trade.status, trade.endReason, trade.tab, trade.dueAt],
      [status, endReason, 'closed', null],
    );
    assert.equal((await a.get(`/cards/${x.id}`)).lockedTradeId, staysLocked ? trade.id : null);
  });
}

test('a deadline applies before any command or read, with the worker asleep', async () => {
  const { b, trade, read } = await tradeAt(world, 'proposed');
  world.moveClock(7 * DAY);
  await refused(answer(b, trade, 'accept'), 'wrong_state');
  assert.equal((await read()).status, 'declined');
});

test('nothing expires while the hub has the move', async () => {
  const { read } = await tradeAt(world, 'authenticating');
  await world.advance(365 * DAY);
  assert.equal((await read()).status, 'authenticating');
});
