import { makeMoneyDue } from '../server/payments/schedule.js';
import { runDueWork, startWorker } from '../server/worker.js';

/**
 * The server's worker, and a way to finish all due work now. The worker pauses for that, or it
 * could still have a row in hand when the caller is told that everything is done.
 * @param {import('../server/context.js').Context} context
 * @param {Parameters<typeof startWorker>[1]} log
 */
export function dueWorkOf(context, log) {
  /** @type {ReturnType<typeof startWorker> | undefined} */
  let worker;
  let previous = Promise.resolve();

  /** @param {() => Promise<void>} step */
  const inTurn = (step) => (previous = previous.then(step, step));

  return {
    async start() {
      await makeMoneyDue(context);
      worker = startWorker(context, log);
    },

    finishAll: () =>
      inTurn(async () => {
        await worker?.stop();
        try {
          await makeMoneyDue(context);
          await runDueWork(context);
        } finally {
          worker &&= startWorker(context, log);
        }
      }),

    stop: () =>
      inTurn(async () => {
        await worker?.stop();
        worker = undefined;
      }),
  };
}
