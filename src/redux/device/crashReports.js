import { makeFetchTransport } from '@sentry/react';
import { addBreadcrumb, captureException, init, setUser } from '@sentry/react-native';
import { sentryDsn } from './settings';

/** @import { Breadcrumb, ErrorEvent, Exception } from '@sentry/react-native' */

const SCREEN = 'screen';

// These record request URLs, console text, clicked elements and the page's address.
const RECORDERS = ['Breadcrumbs', 'HttpContext'];

/** @param {Breadcrumb} breadcrumb */
const isScreenNote = (breadcrumb) => breadcrumb.category === SCREEN;

/**
 * A message can quote whatever the code was handling, so only the type and the stack are kept.
 * @param {Exception} exception
 * @returns {Exception}
 */
function withoutMessage({ type, mechanism, stacktrace }) {
  // The stack parser mistakes some lines of a message for frames, but finds no column in them.
  const frames = stacktrace?.frames
    ?.filter((frame) => frame.colno !== undefined)
    .map((frame) => ({ ...frame, filename: frame.filename?.split('?')[0] }));
  return { type, mechanism, stacktrace: frames && { frames } };
}

/**
 * @param {ErrorEvent} event
 * @returns {ErrorEvent}
 */
function withoutData(event) {
  return {
    ...event,
    message: undefined,
    // A thrown value that is not an Error is copied here whole.
    extra: undefined,
    exception: { values: event.exception?.values?.map(withoutMessage) },
    breadcrumbs: event.breadcrumbs?.filter(isScreenNote),
  };
}

/** Reports crashes to Sentry, if a DSN is set. Of the user, a report holds only the id. */
export function startCrashReports() {
  if (!sentryDsn) return;
  init({
    dsn: sentryDsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,

    // Native crashes bypass `beforeSend`, so their breadcrumbs must be clean when recorded.
    integrations: (defaults) => defaults.filter(({ name }) => !RECORDERS.includes(name)),
    beforeBreadcrumb: (breadcrumb) => (isScreenNote(breadcrumb) ? breadcrumb : null),
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableNetworkEventBreadcrumbs: false,
    enableSystemEventBreadcrumbs: false,
    enableUserInteractionBreadcrumbs: false,
    beforeSend: withoutData,

    // Unlike the native transport, this one drops what it cannot send.
    transport: makeFetchTransport,
    // A native crash is sent from disk at the next start. With 0 here, none would ever be sent.
    maxCacheItems: 1,
  });
}

/** @param {unknown} error One that the app has survived. */
export function reportError(error) {
  captureException(error);
}

/** @param {string | null} id */
export function setCrashReportUser(id) {
  setUser(id === null ? null : { id });
}

/**
 * Leaves a trail of screens for the next report.
 * @param {string} routeName The route's name alone, never its parameters.
 */
export function noteScreen(routeName) {
  addBreadcrumb({ category: SCREEN, message: routeName });
}
