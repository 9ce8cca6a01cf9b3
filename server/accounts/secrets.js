import { createHash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/**
 * Only hashes are stored, so a copy of the database signs nobody in.
 * @param {string} secret
 */
export const hashOf = (secret) => createHash('sha256').update(secret).digest('base64url');
