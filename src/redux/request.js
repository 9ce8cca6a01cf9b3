import { createAction } from '@reduxjs/toolkit';
import { call, cancel, fork, put, race, take } from 'redux-saga/effects';
import { callApi } from './api';
import { callSignedIn } from './tokens';

/** @import { Action } from '@reduxjs/toolkit' */
/** @import { SagaIterator, Task } from 'redux-saga' */
/** @import { Call, Outcome } from './api' */

/**
 * A feature declares each request as a function that returns one of these.
 *
 * For one `key`, which is the method and path unless given, the newest read wins and a second write
 * is ignored while the first runs. `creates` asks for an idempotency key. `received` makes the one
 * action that brings the reply to the slices.
 * @template Reply
 * @typedef {Call & {key?: string, isPublic?: boolean, creates?: boolean, received?(reply: Reply): Action}} Request
 */

/** @typedef {(outcome: Outcome<unknown> | null) => void} Settle */

/** `meta.outcome` resolves to null for a request that was ignored, or dropped at sign-out. */
export const requested = createAction('request/sent', (/** @type {Request<unknown>} */ request) => {
  /** @type {Settle} */
  let settle = () => {};
  /** @type {Promise<Outcome<unknown> | null>} */
  const outcome = new Promise((resolve) => (settle = resolve));
  return { payload: request, meta: { outcome, settle } };
});

/** Sent after a failure too: a refusal means the screen is behind, and a lost reply may hide a change. */
export const writeEnded = createAction('request/writeEnded');

/** @param {Request<unknown>} request */
const isRead = ({ method = 'GET' }) => method === 'GET';

/** @param {Request<unknown>} request */
const exchange = (request) =>
  request.isPublic ? call(callApi, request) : call(callSignedIn, request);

/**
 * A read that a write overtook may hold the state from before it, so it starts again.
 * @param {Request<unknown>} request
 * @returns {SagaIterator<Outcome<unknown>>}
 */
function* read(request) {
  while (true) {
    const [outcome] = yield race([exchange(request), take(writeEnded.match)]);
    if (outcome) return outcome;
  }
}

/**
 * The one request saga.
 * @returns {SagaIterator}
 */
export function* serveRequests() {
  /** @type {Map<string, {task: Task, waiting: Settle[]}>} */
  const running = new Map();

  /**
   * @param {string} key
   * @param {Request<unknown>} request
   * @param {Settle[]} waiting
   * @returns {SagaIterator}
   */
  function* serve(key, request, waiting) {
    /** @type {Outcome<unknown>} */
    const outcome = yield isRead(request) ? call(read, request) : exchange(request);
    running.delete(key);
    if (!outcome.failure && request.received) yield put(request.received(outcome.reply));
    waiting.forEach((settle) => settle(outcome));
    if (!isRead(request)) yield put(writeEnded());
  }

  try {
    while (true) {
      /** @type {ReturnType<typeof requested>} */
      const { payload: request, meta } = yield take(requested.match);
      const key = request.key ?? `${request.method ?? 'GET'} ${request.path}`;
      const earlier = running.get(key);
      if (earlier && !isRead(request)) {
        meta.settle(null);
        continue;
      }
      if (earlier) yield cancel(earlier.task);
      const waiting = [...(earlier?.waiting ?? []), meta.settle];
      running.set(key, { task: yield fork(serve, key, request, waiting), waiting });
    }
  } finally {
    running.forEach(({ waiting }) => waiting.forEach((settle) => settle(null)));
  }
}
