import { randomInt } from 'node:crypto';

// No 0, O, 1, I, L, 5, S, 2, Z, 8, B, U or V: the code is written by hand and read from a box.
const ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

export const newPackageCode = () =>
  Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** @param {string} code */
export const formatPackageCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;
