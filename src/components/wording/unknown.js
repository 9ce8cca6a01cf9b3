// A newer server can send a status or kind that this app has no words for.

/** @param {string} code As in "awaiting_label", which reads "Awaiting label". */
export const plainly = (code) => code.charAt(0).toUpperCase() + code.slice(1).replaceAll('_', ' ');

/**
 * @param {string} code
 * @returns {import('../Badge').Status}
 */
export const plainStatus = (code) => ({ label: plainly(code), icon: 'ellipse', tone: 'muted' });

/**
 * A table of words that has an answer for every code.
 * @template {string} Code
 * @template Words
 * @param {(code: string) => Words} otherwise
 * @param {Record<Code, NoInfer<Words>>} table
 * @returns {Record<Code, Words>}
 */
export const orElse = (otherwise, table) =>
  new Proxy(table, {
    get: (known, code) => Reflect.get(known, code) ?? otherwise(String(code)),
  });
