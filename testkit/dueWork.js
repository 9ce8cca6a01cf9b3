import { runDueWork } from '../server/worker.js';

/** Finishes all that is due, and fails with the first job that did. */
export async function finishDueWork(context) {
  const failures = [];
  await runDueWork(context, { error: ({ err }) => failures.push(err) });
  if (failures.length > 0) throw failures[0];
}
