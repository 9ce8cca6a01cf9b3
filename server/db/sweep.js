const EXPIRING = /** @type {const} */ ([
  'signInAttempts',
  'refreshTokens',
  'sessions',
  'requestKeys',
  'certLookups',
]);

/** @param {import('../context.js').Context} context */
export async function deleteExpiredRows({ db }) {
  for (const table of EXPIRING) {
    await db.deleteFrom(table).where('expiresAt', '<=', new Date()).execute();
  }
}
