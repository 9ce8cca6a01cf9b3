import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../domain/time.js';
import { refused } from '../../testkit/client.js';
import {
  addCard,
  answer,
  approve,
  check,
  moneyOf,
  pay,
  propose,
  receive,
  shipOut,
  track,
  tradeAt,
} from '../../testkit/trading.js';
import { useWorld } from '../../testkit/world.js';

const world = useWorld({ paypalTimeoutMs: 1500 });

const statuses = (trade) => trade.payments.map((payment) => `${payment.kind} ${payment.status}`);
const capture = (payer, trade) => payer.post(`/trades/${trade.id}/capture`);
const kindsOf = async (user) => (await user.get('/notifications')).items.map((item) => item.kind);
const money = (captured, refundA, refundB, payoutB, kept) => ({
  captured,
  refundA,
  refundB,
  payoutB,
  kept,
});

/** Faults are queued for the next call, so no other trade's money may be on its way. */
async function calm() {
  world.paypal.clearFaults();
  world.paypal.setDown(false);
  await world.advance(20 * DAY);
}

async function cancel({ operator, trade }) {
  await operator.post(`/trades/${trade.id}/cancel`, { reason: 'Asked by both' });
  await world.advance();
}

describe("the worked examples match PayPal's ledger", () => {
  test('completed', async () => {
    const deal = await tradeAt(world, 'shipping_out');
    await world.advance();
    assert.equal((await moneyOf(world, deal)).payoutB, 0);
    await deal.goOn('completed');
    await world.advance();
    assert.deepEqual(await moneyOf(world, deal), money(9500, 0, 0, 8000, 1500));
    assert.equal((await deal.read(deal.b)).transfers.at(-1).state, 'succeeded');
  });

  test('B never pays', async () => {
    const deal = await tradeAt(world, 'awaiting_payment');
    await pay(world, deal.a, deal.trade);
    await world.advance(72 * HOUR);
    assert.deepEqual(await moneyOf(world, deal), money(8600, 8600, 0, 0, 0));
    assert.deepEqual(statuses(await deal.read()), ['cash refunded', 'fee refunded']);
  });

  test("B's card fails", async () => {
    const deal = await tradeAt(world, 'authenticating');
    await check(deal.operator, deal.trade, deal.y, 'fail', 'Resealed slab');
    await world.advance();
    assert.deepEqual(await moneyOf(world, deal), money(9500, 8000, 200, 0, 1300));
    assert.deepEqual(statuses(await deal.read()), ['cash refunded', 'fee captured']);
  });

  test("A's box is at the hub and B never ships", async () => {
    const deal = await tradeAt(world, 'awaiting_shipment');
    await track(deal.a, deal.trade);
    await receive(deal.operator, deal.trade, deal.a);
    await world.advance(7 * DAY);
    assert.deepEqual(await moneyOf(world, deal), money(9500, 8000, 900, 0, 600));
  });
});

describe('paying', () => {
  afterEach(calm);

  test('a value of 249.99 and $80 of cash send PayPal the string "87.50"', async () => {
    const [a, b] = [await world.user(), await world.user()];
    const cards = [
      await addCard(world, a, { declaredValueCents: 24_999 }),
      await addCard(world, b),
    ];
    const trade = await answer(b, await propose(a, b, [cards[0]], [cards[1]], 8000, a), 'accept');
    const sent = [];
    const stop = world.paypal.observe({
      before: (_call, { body }) => sent.push(body.purchase_units[0].amount.value),
    });
    await a.post(`/trades/${trade.id}/pay`);
    stop();
    assert.deepEqual(sent, ['87.50']);
    const { payments } = await a.get(`/trades/${trade.id}`);
    assert.deepEqual(
      payments.map((payment) => payment.amountCents),
      [8000, 750],
    );
  });

  for (const order of ['ab', 'ba']) {
    test(`the trade moves on once both have paid, in the order ${order}`, async () => {
      const deal = await tradeAt(world, 'awaiting_payment');
      const first = await pay(world, deal[order[0]], deal.trade);
      assert.deepEqual(
        [first.status, first.actions, first.waitingOn],
        ['awaiting_payment', [], [deal[order[1]].id]],
      );
      assert.equal((await pay(world, deal[order[1]], deal.trade)).status, 'awaiting_shipment');
    });
  }

  test('the return URL arrives twice: one capture and no error', async () => {
    const deal = await tradeAt(world, 'awaiting_payment');
    await approve(world, deal.a, deal.trade);
    await Promise.all([capture(deal.a, deal.trade), capture(deal.a, deal.trade)]);
    assert.deepEqual(statuses(await capture(deal.a, deal.trade)), [
      'cash captured',
      'fee captured',
    ]);
    assert.equal((await moneyOf(world, deal)).captured, 8600);
    await refused(deal.a.post(`/trades/${deal.trade.id}/pay`), 'wrong_state');
  });

  test('coming back without approving pays nothing, and Pay stays', async () => {
    const deal = await tradeAt(world, 'awaiting_payment');
    const first = await deal.a.post(`/trades/${deal.trade.id}/pay`);
    assert.deepEqual((await capture(deal.a, deal.trade)).actions, ['pay']);
    assert.deepEqual(await deal.a.post(`/trades/${deal.trade.id}/pay`), first);
    assert.equal((await moneyOf(world, deal)).captured, 0);
  });

  test('the worker captures an approved order whose payer closed the app', async () => {
    const deal = await tradeAt(world, 'awaiting_payment');
    await approve(world, deal.a, deal.trade);
    await world.advance(MINUTE);
    assert.deepEqual(statuses(await deal.read()), ['cash captured', 'fee captured']);
  });

  for (const [when, wait] of [
    ['a day', DAY],
    ['two hours', 2 * HOUR],
  ]) {
    test(`Pay ${when} after an unfinished order makes a new one, and the old is never captured`, async () => {
      const deal = await tradeAt(world, 'awaiting_payment');
      const old = await deal.a.post(`/trades/${deal.trade.id}/pay`);
      world.moveClock(wait);
      assert.notEqual(await approve(world, deal.a, deal.trade), old.providerOrderId);
      world.paypal.approve(old.providerOrderId);
      await world.advance(10 * MINUTE);
      assert.equal((await moneyOf(world, deal)).captured, 8600);
      assert.ok(
        !world.paypal.ledger().some((entry) => entry.providerOrderId === old.providerOrderId),
      );
    });
  }

  test('a declined capture fails, tells the payer, and can be retried', async () => {
    const deal = await tradeAt(world, 'awaiting_payment');
    world.paypal.failNext('capture', 'decline');
    const declined = await pay(world, deal.a, deal.trade);
    assert.deepEqual(
      [statuses(declined), declined.actions],
      [['cash failed', 'fee failed'], ['pay']],
    );
    assert.equal((await kindsOf(deal.a))[0], 'payment_failed');
    assert.equal((await pay(world, deal.a, deal.trade)).parties[0].paid, true);
    assert.equal((await moneyOf(world, deal)).captured, 8600);
  });

  test('with PayPal unreachable, Pay is refused and the deadline stands', async () => {
    const deal = await tradeAt(world, 'awaiting_payment');
    const { dueAt } = await deal.read();
    world.paypal.setDown(true);
    await refused(deal.a.post(`/trades/${deal.trade.id}/pay`), 'payments_unavailable');
    const trade = await deal.read();
    assert.deepEqual([trade.dueAt, trade.actions, trade.payments], [dueAt, ['pay'], []]);
  });

  test('a pending capture stays approved and hides Pay until it finishes', async () => {
    const deal = await tradeAt(world, 'awaiting_payment');
    world.paypal.failNext('capture', 'pending');
    const pending = await pay(world, deal.a, deal.trade);
    assert.deepEqual([statuses(pending), pending.actions], [['cash approved', 'fee approved'], []]);
    world.paypal.resolvePending('succeed');
    await world.advance(HOUR);
    assert.equal((await deal.read()).parties[0].paid, true);
  });

  for (const fault of ['lose_reply', 'error', 'rate_limit', 'stall']) {
    test(`a capture that meets "${fault}" is unknown, and is then taken once`, async () => {
      const deal = await tradeAt(world, 'awaiting_payment');
      world.paypal.failNext('capture', fault);
      assert.deepEqual(statuses(await pay(world, deal.a, deal.trade)), [
        'cash approved',
        'fee approved',
      ]);
      await world.advance(MINUTE);
      await world.paypal.finishStalled();
      assert.equal((await deal.read()).parties[0].paid, true);
      assert.equal((await moneyOf(world, deal)).captured, 8600);
    });
  }

  test('a capture whose reply was lost and whose repeat is refused still pays', async () => {
    const deal = await tradeAt(world, 'awaiting_payment');
    world.paypal.failNext('capture', 'lose_reply');
    world.paypal.failNext('capture', 'forbid');
    await pay(world, deal.a, deal.trade);
    await world.advance(MINUTE);
    assert.deepEqual(statuses(await deal.read()), ['cash captured', 'fee captured']);
    assert.ok(!(await kindsOf(deal.a)).includes('payment_failed'));
  });

  test('approval at 71 h 59 min with the result at 72 h 01 min is cancelled and refunded in full', async () => {
    const deal = await tradeAt(world, 'awaiting_payment');
    await pay(world, deal.b, deal.trade);
    world.moveClock(72 * HOUR - MINUTE);
    const stop = world.paypal.observe({
      after: (call) => call === 'capture' && world.moveClock(2 * MINUTE),
    });
    const trade = await pay(world, deal.a, deal.trade);
    stop();
    await world.advance();
    assert.equal(trade.status, 'cancelled');
    assert.deepEqual(await moneyOf(world, deal), money(9500, 8600, 900, 0, 0));
  });

  test('no capture starts at the deadline, even before the worker has run', async () => {
    const deal = await tradeAt(world, 'awaiting_payment');
    world.moveClock(72 * HOUR - MINUTE);
    const providerOrderId = await approve(world, deal.a, deal.trade);
    world.moveClock(MINUTE);
    assert.equal((await capture(deal.a, deal.trade)).status, 'cancelled');
    await world.advance(HOUR);
    assert.ok(!world.paypal.ledger().some((entry) => entry.providerOrderId === providerOrderId));
  });

  test('a capture for the wrong amount does not pay, and goes back', async () => {
    const deal = await tradeAt(world, 'awaiting_payment');
    world.paypal.failNext('capture', 'wrong_amount');
    assert.deepEqual((await pay(world, deal.a, deal.trade)).actions, ['pay']);
    await world.advance();
    assert.deepEqual(await moneyOf(world, deal), money(8599, 8599, 0, 0, 0));
  });

  test('the cash receiver needs a payout email before Pay', async () => {
    const people = {
      a: await world.user({ payoutEmail: null }),
      b: await world.user({ payoutEmail: null }),
    };
    const { a, b, trade } = await tradeAt(world, 'awaiting_payment', people);
    await refused(b.post(`/trades/${trade.id}/pay`), 'invalid', 'payoutEmail');
    assert.ok((await a.post(`/trades/${trade.id}/pay`)).approvalUrl);
  });

  test('shipping out is refused when a capture was reversed, or cannot be read', async () => {
    const deal = await tradeAt(world, 'all_passed');
    const ship = () => shipOut(deal.operator, deal.trade, [deal.a, deal.b]);
    world.paypal.failNext('readCapture', 'error');
    await refused(ship(), 'payments_unavailable');
    world.paypal.reverseCapture((await deal.read()).payments[0].providerOrderId);
    await refused(ship(), 'wrong_state');
    assert.equal((await deal.read()).status, 'authenticating');
  });
});

describe('refunds and payouts', () => {
  afterEach(calm);

  const settle = ({ operator, trade }, transfer, remedy, note) =>
    operator.post(`/trades/${trade.id}/settle`, { transferId: transfer.id, remedy, note });
  const lastTransfer = async (deal) => (await deal.read(deal.operator)).transfers.at(-1);

  async function paidByA() {
    const deal = await tradeAt(world, 'awaiting_payment');
    await pay(world, deal.a, deal.trade);
    return deal;
  }

  async function completedWith(...faults) {
    const deal = await tradeAt(world, 'completed');
    for (const fault of faults) world.paypal.failNext('payout', fault);
    await world.advance();
    return deal;
  }

  test('a refused refund waits in the hub queue, and a retry sends it once', async () => {
    const deal = await paidByA();
    world.paypal.failNext('refund', 'decline');
    await cancel(deal);
    assert.equal((await deal.read(deal.operator)).hubStep, 'settle');
    assert.equal((await kindsOf(deal.operator))[0], 'hub_work');
    const failed = await lastTransfer(deal);
    await settle(deal, failed, 'retry');
    await refused(settle(deal, failed, 'retry'), 'wrong_state');
    await world.advance();
    assert.equal((await moneyOf(world, deal)).refundA, 8600);
    assert.equal((await deal.read(deal.operator)).hubStep, null);
  });

  test("past its key's lifetime an unknown refund is never resent, and can only be settled by hand", async () => {
    const deal = await paidByA();
    world.paypal.failNext('refund', 'lose_reply');
    await cancel(deal);
    await world.advance(46 * DAY);
    const stuck = await lastTransfer(deal);
    assert.deepEqual([stuck.state, stuck.remedies], ['open', ['settled_outside']]);
    await refused(settle(deal, stuck, 'retry'), 'wrong_state');
    await refused(settle(deal, stuck, 'settled_outside', ' '), 'invalid', 'note');
    assert.equal((await settle(deal, stuck, 'settled_outside', 'Seen at PayPal')).hubStep, null);
    assert.equal((await moneyOf(world, deal)).refundA, 8600);
    assert.equal((await deal.read()).transfers.at(-1).note, null);
  });

  test('a refund whose reply was lost and whose repeat is refused cannot be sent again', async () => {
    const deal = await paidByA();
    world.paypal.failNext('refund', 'lose_reply');
    world.paypal.failNext('refund', 'forbid');
    await cancel(deal);
    await world.advance(MINUTE);
    const doubtful = await lastTransfer(deal);
    assert.deepEqual([doubtful.state, doubtful.remedies], ['open', ['settled_outside']]);
    await refused(settle(deal, doubtful, 'retry'), 'wrong_state');
  });

  for (const [first, paid] of [
    ['lose_reply', 8000],
    ['error', 0],
  ]) {
    test(`a payout that meets "${first}" and then a refusal is left to an operator`, async () => {
      const deal = await completedWith(first, 'forbid');
      await world.advance(MINUTE);
      await deal.b.patch('/me', { payoutEmail: (await deal.b.get('/me')).payoutEmail });
      await world.advance(DAY);
      assert.deepEqual((await lastTransfer(deal)).remedies, ['settled_outside']);
      assert.equal((await moneyOf(world, deal)).payoutB, paid);
    });
  }

  test('a payout that is refused at its first call is a definite failure', async () => {
    const deal = await completedWith('forbid');
    await settle(deal, await lastTransfer(deal), 'retry');
    await world.advance();
    assert.equal((await moneyOf(world, deal)).payoutB, 8000);
  });

  test('a payout that stays pending for 45 days shows in the hub queue until it ends', async () => {
    const deal = await completedWith('pending');
    await world.advance(44 * DAY);
    assert.equal((await deal.read(deal.operator)).hubStep, null);
    await world.advance(DAY);
    assert.deepEqual((await lastTransfer(deal)).remedies, ['settled_outside']);
    world.paypal.resolvePending('succeed');
    await world.advance(HOUR);
    assert.equal((await deal.read(deal.operator)).hubStep, null);
  });

  test('a payout whose reply was lost is paid once', async () => {
    const deal = await completedWith('lose_reply');
    await world.advance(MINUTE);
    assert.equal((await lastTransfer(deal)).state, 'succeeded');
    assert.equal((await moneyOf(world, deal)).payoutB, 8000);
  });

  test('an unclaimed payout returns, and goes again once a payout email is saved', async () => {
    const deal = await completedWith('unclaimed');
    assert.equal((await deal.read(deal.b)).transfers.at(-1).state, 'unclaimed');
    await deal.b.patch('/me', { payoutEmail: 'too-early@example.com' });
    await world.advance(31 * DAY);
    assert.deepEqual((await kindsOf(deal.b)).slice(0, 2), ['payout_failed', 'payout_unclaimed']);
    const save = () => deal.b.patch('/me', { payoutEmail: `${deal.b.id}@example.com` });
    await Promise.all([save(), save()]);
    await world.advance();
    assert.equal((await moneyOf(world, deal)).payoutB, 8000);
    assert.equal((await deal.read(deal.operator)).hubStep, null);
  });

  test('cash stays owed when the receiver has cleared their payout email', async () => {
    const deal = await tradeAt(world, 'shipping_out');
    await deal.b.patch('/me', { payoutEmail: '' });
    await deal.goOn('completed');
    await world.advance();
    assert.equal((await lastTransfer(deal)).problem, 'NO_PAYOUT_EMAIL');
    await deal.b.patch('/me', { payoutEmail: `${deal.b.id}@example.com` });
    await world.advance();
    assert.equal((await moneyOf(world, deal)).payoutB, 8000);
  });
});
