import { createAction } from '@reduxjs/toolkit';
import { call, put, select, take, takeEvery, takeLeading } from 'redux-saga/effects';
import { callApi } from './api';
import { orFailure } from './faults';
import { load, save } from './saved';
import { selectSession, signedIn, signedOut, tokensRenewed, userReceived } from './session';

/** @import { ActionCreatorWithPayload } from '@reduxjs/toolkit' */
/** @import { SagaIterator } from 'redux-saga' */
/** @import { SignedIn } from '../../domain/types.js' */
/** @import { Call, Failure, Outcome } from './api' */
/** @import { SavedSession, SessionState } from './session' */

const SIGN_IN_ENDED = 'Your sign-in has ended. Sign in again to continue.';

const renewalNeeded = createAction('tokens/renewalNeeded');
/** @type {ActionCreatorWithPayload<Failure | null>} */
const renewalEnded = createAction('tokens/renewalEnded');

/** @param {Outcome<unknown>} outcome */
const isUnauthenticated = ({ failure }) => failure?.code === 'unauthenticated';

/**
 * Storage comes first, because another browser tab may have rotated the token.
 * @returns {SagaIterator<string | null>}
 */
export function* currentRefreshToken() {
  /** @type {SavedSession | null} */
  const saved = yield call(load, 'session');
  return saved?.refreshToken ?? (yield select(selectSession)).refreshToken;
}

/**
 * @param {string | null} refreshToken
 * @returns {SagaIterator}
 */
export function* saveSession(refreshToken) {
  /** @type {SessionState} */
  const { account, sessionId } = yield select(selectSession);
  yield call(save, 'session', { account, refreshToken, sessionId });
}

/**
 * Only the server's refusal signs out. Any other failure leaves the tokens as they are.
 * @returns {SagaIterator}
 */
function* renew() {
  const body = { refreshToken: yield call(currentRefreshToken) };
  /** @type {Outcome<SignedIn>} */
  const outcome = yield call(callApi, { method: 'POST', path: '/auth/refresh', body });
  if (isUnauthenticated(outcome)) return yield put(signedOut(SIGN_IN_ENDED));
  if (outcome.failure) return outcome;

  /** @type {SessionState} */
  const { account } = yield select(selectSession);
  // Someone else has signed in from another browser tab.
  if (outcome.reply.user.id !== account?.id) return yield put(signedIn(outcome.reply));
  yield put(tokensRenewed(outcome.reply));
  yield call(saveSession, outcome.reply.refreshToken);
}

/**
 * Calls the API as the user. Calls that are refused together share one renewal, and retry once.
 * @param {Call} apiCall
 * @returns {SagaIterator<Outcome<unknown>>}
 */
export function* callSignedIn(apiCall) {
  const currentToken = select((state) => selectSession(state).accessToken);
  const firstToken = yield currentToken;
  if (firstToken) {
    const outcome = yield call(callApi, apiCall, firstToken);
    if (!isUnauthenticated(outcome)) return outcome;
  }
  if (firstToken === (yield currentToken)) {
    yield put(renewalNeeded());
    const { payload: failure } = yield take(renewalEnded.match);
    if (failure) return { failure };
  }
  const outcome = yield call(callApi, apiCall, yield currentToken);
  if (isUnauthenticated(outcome)) yield put(signedOut(SIGN_IN_ENDED));
  return outcome;
}

/** @returns {SagaIterator} */
export function* serveTokens() {
  yield takeLeading(renewalNeeded.match, function* () {
    /** @type {Outcome<unknown> | undefined} */
    const outcome = yield call(orFailure, call(renew));
    yield put(renewalEnded(outcome?.failure ?? null));
  });
  yield takeEvery(userReceived.match, function* () {
    /** @type {SavedSession | null} */
    const saved = yield call(load, 'session');
    /** @type {SessionState} */
    const { account, refreshToken } = yield select(selectSession);
    const isOurs = saved?.refreshToken === refreshToken;
    if (isOurs && JSON.stringify(saved.account) !== JSON.stringify(account)) {
      yield call(saveSession, refreshToken);
    }
  });
}
