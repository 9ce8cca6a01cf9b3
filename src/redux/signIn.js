import { nanoid } from '@reduxjs/toolkit';
import { call, fork, put, select, takeEvery, takeLeading } from 'redux-saga/effects';
import { callApi } from './api';
import { restoreCache } from './cache';
import { setCrashReportUser } from './device/crashReports';
import { openSignIn, signInClient, takeLaunchParams } from './device/signInBrowser';
import { contained, orFailure } from './faults';
import { forget, forgetUser, load, save } from './saved';
import {
  launched,
  selectSession,
  sessionRestored,
  signedIn,
  signedOut,
  signInAsked,
  signInStopped,
  signOutAsked,
} from './session';
import { signOut, tellEarlierSignOuts } from './signOut';
import { saveSession } from './tokens';

/** @import { SagaIterator } from 'redux-saga' */
/** @import { SignedIn } from '../../domain/types.js' */
/** @import { Outcome } from './api' */
/** @import { SavedSession } from './session' */

const UNFINISHED = "Sign-in didn't finish. Try again.";

/**
 * @param {{code?: string, error?: string}} result What the sign-in page sent back.
 * @param {string | null} secret
 * @returns {SagaIterator}
 */
function* finishSignIn({ code }, secret) {
  yield call(forget, 'signInSecret');
  if (!code || !secret) return yield put(signInStopped(UNFINISHED));
  const deviceId = (yield call(load, 'deviceId')) ?? nanoid();
  const body = { code, secret, deviceId };
  /** @type {Outcome<SignedIn>} */
  const outcome = yield call(callApi, { method: 'POST', path: '/auth/token', body });
  if (outcome.failure) {
    const { status, message } = outcome.failure;
    return yield put(signInStopped(status === 401 ? UNFINISHED : message));
  }
  yield call(save, 'deviceId', deviceId);
  yield put(signedIn(outcome.reply));
}

/** @returns {SagaIterator} */
function* signIn() {
  const body = { client: signInClient };
  /** @type {Outcome<{url: string, secret: string}>} */
  const outcome = yield call(callApi, { method: 'POST', path: '/auth/start', body });
  if (outcome.failure) return yield put(signInStopped(outcome.failure.message));
  const { url, secret } = outcome.reply;
  // A browser leaves the page now, and a phone may end the app meanwhile.
  yield call(save, 'signInSecret', secret);
  const result = yield call(() => openSignIn(url).catch(() => ({ error: 'no_browser' })));
  yield result ? call(finishSignIn, result, secret) : put(signInStopped(null));
}

/**
 * Needs no server when a sign-in is saved, so the app opens offline.
 * @returns {SagaIterator}
 */
function* launch() {
  /** @type {Record<string, string>} */
  const params = yield call(takeLaunchParams);
  /** @type {SavedSession | null} */
  const saved = yield call(load, 'session');
  if (saved?.refreshToken && saved.account?.id) {
    yield put(sessionRestored(saved));
    yield call(restoreCache, saved.account);
  } else if (params.code || params.error) {
    yield call(finishSignIn, params, yield call(load, 'signInSecret'));
  }
}

/** @returns {SagaIterator} */
export function* serveSignIn() {
  yield takeLeading(signInAsked.match, function* () {
    /** @type {Outcome<unknown> | undefined} */
    const outcome = yield call(orFailure, call(signIn));
    if (outcome?.failure) yield put(signInStopped(UNFINISHED));
  });
  yield takeEvery(signOutAsked.match, contained(signOut));
  yield takeEvery(signedIn.match, ({ payload }) => saveSession(payload.refreshToken));
  yield takeEvery(signedOut.match, forgetUser);
  yield takeEvery([sessionRestored.type, signedIn.type, signedOut.type], function* () {
    const { account } = yield select(selectSession);
    yield call(setCrashReportUser, account?.id ?? null);
  });
  yield fork(contained(tellEarlierSignOuts));
  yield call(contained(launch));
  yield put(launched());
}
