import { waitingOn } from '../../domain/trade/moves.js';
import { notify, notifyStaff } from '../notifications/notify.js';
import { hubStepOf } from './writes.js';

/** @import { Effect } from '../../domain/trade/types.js' */
/** @import { TradeRecord } from './records.js' */

const STEPS_THAT_CALL_AN_OPERATOR = ['check', 'return', 'settle', 'cancel'];

/**
 * Tells the parties what a change's effects name, and the hub of new work.
 * @param {import('../context.js').Context} tx
 * @param {{before: TradeRecord, trade: TradeRecord, effects: Effect[]}[]} changes
 * @param {string} [actorId] An operator needs no notice of the work that they caused.
 */
export async function announce(tx, changes, actorId) {
  const notices = [];
  for (const { before, trade, effects } of changes) {
    const partyIds = trade.sides.map(({ userId }) => userId);
    for (const effect of effects) {
      if (effect.type !== 'notify') continue;
      const { partyId, kind } = effect;
      const aboutIds = partyIds.filter((id) => id !== partyId);
      const dueAt = waitingOn(trade).includes(partyId) ? trade.dueAt : null;
      notices.push({ userId: partyId, kind, tradeId: trade.id, aboutIds, dueAt });
    }
    const step = hubStepOf(trade);
    const isNewWork = step !== before.hubStep && STEPS_THAT_CALL_AN_OPERATOR.includes(step ?? '');
    if (isNewWork || effects.some(({ type }) => type === 'call_hub')) {
      const work = /** @type {const} */ ({ kind: 'hub_work', tradeId: trade.id });
      await notifyStaff(tx, 'operator', work, [actorId, ...partyIds]);
    }
  }
  await notify(tx, notices);
}
