import { cardsInWords, countInWords } from './cards';

/** @import { ImportSummary } from '../../../domain/types.js' */

/** @param {ImportSummary} summary */
export const isUnderWay = ({ state, counts }) =>
  state === 'adding' || (state === 'done' && counts.waiting > 0);

/** @param {ImportSummary} summary */
export function progressInWords({ state, counts: { ready, waiting, added } }) {
  if (state === 'adding')
    return `Added ${countInWords(added)} of ${cardsInWords(ready + waiting)}.`;
  const rest =
    waiting > 0
      ? ` ${countInWords(waiting)} more ${waiting === 1 ? 'waits' : 'wait'} for a lookup.`
      : '';
  return `${cardsInWords(added)} added.${rest}`;
}
