import { createAction } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { eventChannel } from 'redux-saga';
import { call, delay, put, race, take, takeEvery } from 'redux-saga/effects';
import { SECOND } from '../../domain/time.js';
import { requested, writeEnded } from './request';

/** @import { Action, ActionCreatorWithPayload } from '@reduxjs/toolkit' */
/** @import { SagaIterator } from 'redux-saga' */
/** @import { Settle, Work } from './request' */

/** @typedef {{id: string, request: Work, every: number, report: Settle}} Watch */

/** @type {ActionCreatorWithPayload<Watch>} */
export const watchStarted = createAction('polling/started');
/** @type {ActionCreatorWithPayload<string>} */
export const watchStopped = createAction('polling/stopped');
const appResumed = createAction('polling/appResumed');

const WHILE_UNREACHABLE = 5 * SECOND;

/**
 * Reads now, then on a timer, after every write, and when the app comes back to the front.
 * @param {Watch} watch
 * @returns {SagaIterator}
 */
function* poll({ request, every, report }) {
  while (true) {
    const { meta } = yield put(requested(request));
    /** @type {{outcome: Parameters<Settle>[0], resumed?: Action}} */
    const { outcome, resumed } = yield race({
      outcome: meta.outcome,
      resumed: take(appResumed.match),
    });
    // A read that the phone slept through is out of date, or about to time out.
    if (resumed) continue;
    report(outcome);
    const isUnreachable = outcome?.failure && !outcome.failure.status;
    yield race([
      delay(isUnreachable ? WHILE_UNREACHABLE : every),
      take([writeEnded.type, appResumed.type]),
    ]);
    if (AppState.currentState === 'background') yield take(appResumed.match);
  }
}

/**
 * Keeps what is on screen up to date.
 * @returns {SagaIterator}
 */
export function* servePolling() {
  yield takeEvery(watchStarted.match, function* ({ payload: watch }) {
    yield race([
      call(poll, watch),
      take(
        (/** @type {Action} */ action) => watchStopped.match(action) && action.payload === watch.id,
      ),
    ]);
  });

  const appStates = eventChannel((emit) => {
    const subscription = AppState.addEventListener('change', emit);
    return () => subscription?.remove();
  });
  try {
    while (true) if ((yield take(appStates)) === 'active') yield put(appResumed());
  } finally {
    appStates.close();
  }
}
