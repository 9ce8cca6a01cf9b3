import app from '../../../app.json';

/** The server's address, without a trailing slash. */
export const apiUrl = app.apiUrl.replace(/\/$/, '');

/** Empty when crash reports are off. */
export const sentryDsn = app.sentryDsn;

export const appVersion = app.version;
