// The faults stop. Timers and an operator, who sees only the hub's queue, must then settle it all.
import assert from 'node:assert/strict';
import { DAY, HOUR } from '../../domain/time.js';
import { allPages } from '../../testkit/client.js';
import { transfersOf } from './moves.js';
import { cardsOf, isClosed } from './state.js';

const WAITS = [HOUR, 6 * HOUR, 14 * DAY, HOUR, 31 * DAY, HOUR];
/** Sending again cannot help with these. */
const HOPELESS = ['CAPTURE_FULLY_REFUNDED', 'REFUND_TIME_LIMIT_EXCEEDED', 'NO_PAYOUT_EMAIL'];

async function nextStep(model, trade, hubStep) {
  const holding = (custody) => trade.sides.find((side) => side.custody === custody);
  if (hubStep === 'return') return { type: 'return', side: holding('at_hub') };
  if (hubStep === 'await_late_package') return { type: 'never_arrived', side: holding('tracked') };
  if (hubStep === 'complete') return { type: 'complete' };
  if (hubStep === 'settle') {
    const transferId = transfersOf(model, trade).find((row) => row.needsOperator).id;
    const { transfers } = await model.operator.client.get(`/trades/${trade.id}`);
    const { remedies, problem } = transfers.find(({ id }) => id === transferId);
    const remedy = HOPELESS.includes(problem) ? 'settled_outside' : remedies[0];
    return { type: 'settle', transferId, remedy };
  }
  if (trade.sides.some((side) => side.paidOrder.reversed)) return { type: 'cancel' };
  const card = cardsOf(trade).find((each) => !trade.passed.has(each));
  return card ? { type: 'pass', card } : { type: 'ship_out' };
}

const readQueue = (model) => allPages(model.operator.client, '/hub/trades');

async function workTheQueue({ model, command }) {
  for (;;) {
    const queue = (await readQueue(model)).filter(({ hubStep }) => hubStep !== 'receive');
    if (queue.length === 0) return;
    for (const trade of model.trades) {
      const { hubStep } = queue.find(({ id }) => id === trade.id) ?? {};
      if (!hubStep) continue;
      const step = await nextStep(model, trade, hubStep);
      assert.equal(await command({ ...step, trade, actor: model.operator }), 'ok');
    }
    assert.ok(queue.every(({ id }) => model.trades.some((trade) => trade.id === id)));
  }
}

function checkPayments({ orders, stored }) {
  for (const { providerOrderId, payments } of stored.orders) {
    const { state, trade, side } = orders.get(providerOrderId) ?? {};
    if (state !== 'paid') {
      assert.ok(!payments.some((payment) => /created|approved|captured/.test(payment)), payments);
      continue;
    }
    const refund = stored.transfers.find(
      (row) => row.kind === 'refund' && row.providerOrderId === providerOrderId,
    );
    const cash = trade.status === 'completed' ? 'cash captured' : 'cash refunded';
    const fee = refund?.amountCents > side.cashCents ? 'fee refunded' : 'fee captured';
    assert.deepEqual(payments, side.cashCents > 0 ? [cash, fee] : [fee]);
  }
}

export async function calmDown(episode) {
  const { model } = episode;
  await episode.settleAtPayPal('succeed');
  for (const wait of WAITS) {
    await episode.runWorker(wait);
    await workTheQueue(episode);
  }
  for (const user of model.traders) {
    if (user.role !== 'trader') await episode.setRole(user, 'trader');
  }

  const { transfers, orders } = model.stored;
  const left = {
    queue: (await readQueue(model)).map(({ hubStep }) => hubStep),
    rows: [...transfers, ...orders].filter((row) => row.dueAt || row.needsOperator),
    trades: model.trades
      .filter((trade) => !isClosed(trade) || trade.account.owed > 0 || trade.account.held > 0)
      .map(({ name, status, account }) => ({ name, status, account })),
    locks: model.cards.filter((card) => card.lockedBy).map(({ name }) => name),
    unpurged: model.traders.filter((user) => user.leftAt && !user.purged).map(({ name }) => name),
  };
  assert.deepEqual(left, { queue: [], rows: [], trades: [], locks: [], unpurged: [] });
  checkPayments(model);
}
