// Published reference data, which is kept beside the repository and not in it.
import { readFileSync } from 'node:fs';

export const referenceUrl = (path) => new URL(`../../../shared/data/${path}`, import.meta.url);
export const referenceBytes = (path) => readFileSync(referenceUrl(path));
export const readReference = (path) => JSON.parse(referenceBytes(path));
