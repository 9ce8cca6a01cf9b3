import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { DAY, MINUTE } from '../../domain/time.js';
import { until } from '../../testkit/processes.js';
import { cancel, moneyOf, pay, tradeAt } from '../../testkit/trading.js';
import { useWorld } from '../../testkit/world.js';
import { runDueWork, startWorker } from '../worker.js';

// No call times out here, so whatever finishes did not wait for a stalled one.
const world = useWorld({ paypalTimeoutMs: 10 * MINUTE });

async function several(count, make) {
  const made = [];
  while (made.length < count) made.push(await make());
  return made;
}

test('deadlines that throw back off alone and are logged by id, and the rest go on', async () => {
  const { db } = world.context;
  const broken = await several(9, () => tradeAt(world, 'proposed'));
  world.moveClock(MINUTE);
  const sound = await tradeAt(world, 'proposed');
  const ids = broken.map(({ trade }) => trade.id).sort();
  await sql`alter table trades add constraint stuck
    check (status <> 'declined' or id not in (${sql.join(ids.map(sql.lit))}))`.execute(db);

  async function failuresAfter(milliseconds) {
    const logged = [];
    world.moveClock(milliseconds);
    await runDueWork(world.context, { error: ({ job, id }) => logged.push(`${job} ${id}`) });
    return logged.sort();
  }
  const all = ids.map((id) => `deadline ${id}`);
  const statusOf = async ({ a }) => (await a.get('/trades')).items[0].status;
  assert.deepEqual(await failuresAfter(7 * DAY), all);
  assert.equal(await statusOf(sound), 'declined');
  for (const [seconds, expected] of [
    [29, []],
    [1, all],
    [59, []],
    [1, all],
  ]) {
    assert.deepEqual(await failuresAfter(seconds * 1000), expected);
  }

  await sql`alter table trades drop constraint stuck`.execute(db);
  assert.deepEqual(await failuresAfter(2 * MINUTE), []);
  assert.equal(await statusOf(broken[0]), 'declined');
});

test('a PayPal call that hangs holds up only itself', async (t) => {
  const deals = await several(12, async () => {
    const deal = await tradeAt(world, 'awaiting_payment');
    await pay(world, deal.a, deal.trade);
    return deal;
  });
  const refunded = async () =>
    (await Promise.all(deals.map((deal) => moneyOf(world, deal)))).filter((money) => money.refundA)
      .length;
  for (const deal of deals.slice(0, 6)) {
    world.paypal.failNext('refund', 'stall');
    await cancel(deal);
  }
  const failures = [];
  const worker = startWorker(world.context, { error: ({ err }) => failures.push(err) });
  t.after(() => world.paypal.finishStalled().then(worker.stop));
  for (const deal of deals.slice(6)) await cancel(deal);

  await until('the other refunds are made', async () => (await refunded()) === 6);
  await world.paypal.finishStalled();
  assert.deepEqual([await refunded(), failures], [12, []]);
});
