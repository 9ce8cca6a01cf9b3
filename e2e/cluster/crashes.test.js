import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { approve, moneyOf, pay, shipOut, tradeAt } from '../../testkit/trading.js';
import { assertNoErrorsLogged, audit, MONEY } from './audit.js';
import { useCluster } from '../../testkit/cluster.js';
import { outcomeOf, times } from './overlap.js';
import { until } from '../../testkit/processes.js';

const cluster = useCluster();

const reaches = (deal, status) =>
  cluster.hurryUntil(`the trade is ${status}`, async () => (await deal.read()).status === status);

const onlyAPaid = async () => {
  const deal = await tradeAt(cluster, 'awaiting_payment');
  await pay(cluster, deal.a, deal.trade);
  return deal;
};

const onlyAOwes = async () => {
  const deal = await tradeAt(cluster, 'awaiting_payment');
  await pay(cluster, deal.b, deal.trade);
  return deal;
};

/**
 * `start` leads to the call that is interrupted. `again` is what a user must then do; without it
 * the servers have to finish the work unasked.
 */
const PAYING = {
  prepare: onlyAOwes,
  start: (deal) => pay(cluster, deal.a, deal.trade),
  status: 'awaiting_shipment',
  money: MONEY.held,
};
const REFUNDING = {
  prepare: onlyAPaid,
  start: (deal) => cluster.setDeadline(deal.trade, 'awaiting_payment'),
  status: 'cancelled',
  money: MONEY.onlyARefunded,
};
const PAYING_OUT = {
  prepare: () => tradeAt(cluster, 'shipping_out'),
  start: (deal) => deal.goOn('completed'),
  status: 'completed',
  money: MONEY.completed,
};
const shipBoth = ({ operator, trade, a, b }) => shipOut(operator, trade, [a, b]);

const MOVING_MONEY = [
  { operation: 'capture', ...PAYING },
  { operation: 'refund', ...REFUNDING },
  { operation: 'payout', ...PAYING_OUT },
];
const CALLS = [
  ...MOVING_MONEY,
  { operation: 'createOrder', ...PAYING, again: PAYING.start },
  { operation: 'readOrder', ...PAYING },
  {
    operation: 'readOrder',
    of: ' for a payer who closed the app',
    ...PAYING,
    start: (deal) => approve(cluster, deal.a, deal.trade),
  },
  { operation: 'readCapture', of: ' of a pending capture', ...PAYING, pending: 'capture' },
  {
    operation: 'readCapture',
    of: ' at ship-out',
    prepare: () => tradeAt(cluster, 'all_passed'),
    start: shipBoth,
    again: shipBoth,
    status: 'shipping_out',
    money: MONEY.held,
  },
  { operation: 'readRefund', ...REFUNDING, pending: 'refund' },
  { operation: 'readPayout', ...PAYING_OUT },
];

/** Runs `crash(request)` at one moment of a call, and checks how the trade and its money end. */
async function interrupt(call, moment, crash) {
  const deal = await call.prepare();
  if (call.pending) cluster.paypal.failNext(call.pending, 'pending');
  let hasBegun = false;
  const crashing = cluster.at(moment, call.operation, (request) => {
    hasBegun = true;
    return crash(request);
  });
  await outcomeOf(call.start(deal));
  await cluster.hurryUntil(`PayPal gets ${call.operation}`, () => hasBegun);
  await crashing;
  cluster.paypal.resolvePending('succeed');

  await call.again?.(deal);
  await reaches(deal, call.status);
  await cluster.moneySettles();
  await cluster.paypal.finishStalled();
  assert.deepEqual(await moneyOf(cluster, deal), call.money);
}

afterEach(async () => {
  await cluster.startMissing();
  await audit(cluster);
});

const killCaller = (request) => cluster.callerOf(request).stop('SIGKILL');

for (const call of CALLS) {
  const name = `${call.operation}${call.of ?? ''}`;

  test(`kill -9 before ${name}: the other server finishes`, () =>
    interrupt(call, 'before', async (request) => {
      await killCaller(request);
      // With this the call does nothing, as if it had never left.
      cluster.paypal.failNext(call.operation, 'error');
    }));

  test(`kill -9 after ${name}: the other server finishes`, () =>
    interrupt(call, 'after', killCaller));
}

for (const call of MOVING_MONEY) {
  test(`kill -9 of both servers during a ${call.operation} that lands after its repeat`, () =>
    interrupt(call, 'before', async () => {
      await cluster.stopServers('SIGKILL');
      await cluster.startMissing();
      cluster.paypal.failNext(call.operation, 'stall');
    }));
}

test('no kill made another server fail', () => assertNoErrorsLogged(cluster));

const pidsOf = ({ servers }) => servers.map((server) => server.isRunning() && server.pid);

for (const call of MOVING_MONEY) {
  test(`the database is down when the result of a ${call.operation} arrives`, async () => {
    const pids = pidsOf(cluster);
    let outage;
    const deal = await call.prepare();
    const wentDown = cluster.at(
      'after',
      call.operation,
      (request) =>
        new Promise((letReplyGo) => {
          const server = cluster.callerOf(request);
          const whileDown = async () => {
            const before = server.output().length;
            letReplyGo();
            // The loop or request that waits for PayPal logs nothing until it has the result.
            const lost = /request failed|"job":"transfer"/;
            await until('the result is lost', () => lost.test(server.output().slice(before)));
          };
          outage = cluster.postgres.restart({ immediate: true, whileDown });
        }),
    );
    await outcomeOf(call.start(deal));
    await wentDown;
    await outage;

    await reaches(deal, call.status);
    await cluster.moneySettles();
    assert.deepEqual(await moneyOf(cluster, deal), call.money);
    assert.deepEqual(pidsOf(cluster), pids);
  });
}

for (const immediate of [false, true]) {
  test(`${immediate ? 'crashes' : 'restarts'} of the database under load lose nothing`, async (t) => {
    const pids = pidsOf(cluster);
    const seen = { answered: 0, failed: 0 };

    /** Repeats a request that failed, as a user would. Its first copy may have done the work. */
    async function persistently(method, path, body, headers) {
      const withKey = { ...headers, 'idempotency-key': randomUUID() };
      let isRepeat = false;
      return until(`${path} is answered`, async () => {
        const reply = await cluster.send(method, path, body, withKey);
        seen[reply.status < 500 ? 'answered' : 'failed'] += 1;
        if (reply.status >= 500) return void (isRepeat = true);
        return isRepeat && reply.body.code === 'wrong_state' ? { status: 200 } : reply;
      });
    }

    const operator = await cluster.user({ role: 'operator' }, persistently);
    const pairs = await times(16, async () => ({
      a: await cluster.user({}, persistently),
      b: await cluster.user({}, persistently),
    }));
    const trading = times(pairs.length, async (i) => {
      const deal = await tradeAt(cluster, 'awaiting_shipment', { ...pairs[i], operator });
      await until('both have paid', async () => (await deal.read()).status !== 'awaiting_payment');
      return deal.goOn('completed');
    });
    let isDone = false;
    outcomeOf(trading).then(() => (isDone = true));

    // A whole trade takes about 17 requests, so these fall on each of its stages.
    for (const requestsEach of [1, 3, 6, 9, 12, 15]) {
      await cluster.hurryUntil(
        'the trades move on',
        () => isDone || seen.answered >= requestsEach * pairs.length,
      );
      await cluster.postgres.restart({ immediate });
    }
    await cluster.hurryUntil('the trades are complete', () => isDone);
    await cluster.moneySettles();

    for (const deal of await trading) {
      const { status, timeline } = await deal.read();
      const steps = timeline.map(({ event }) => event);
      assert.equal(status, 'completed');
      assert.equal(steps.filter((step) => ['paid', 'receive'].includes(step)).length, 4);
      assert.deepEqual(await moneyOf(cluster, deal), MONEY.completed);
      const ids = async (path) => (await deal.b.get(path)).items.map(({ id }) => id);
      assert.deepEqual(await ids('/cards'), [deal.x.id]);
      assert.deepEqual(await ids('/trades'), [deal.trade.id]);
    }
    assert.ok(seen.failed > 0, 'no request met an outage');
    assert.deepEqual(pidsOf(cluster), pids);
    t.diagnostic(JSON.stringify(seen));
  });
}
