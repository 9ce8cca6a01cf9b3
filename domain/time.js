export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/**
 * @param {Date} start
 * @param {number} milliseconds
 */
export const after = (start, milliseconds) => new Date(start.getTime() + milliseconds);
