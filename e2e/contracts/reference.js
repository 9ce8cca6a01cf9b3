import { readFileSync } from 'node:fs';

/** Reads published reference data, which is kept beside the repository and not in it. */
export const readReference = (path) =>
  JSON.parse(readFileSync(new URL(`../../../shared/data/${path}`, import.meta.url), 'utf8'));
