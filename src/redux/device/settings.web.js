import app from '../../../app.json';

/** The server that sent the page is also its API. */
export const apiUrl = window.location.origin;

export const sentryDsn = app.sentryDsn;

export const appVersion = app.version;
