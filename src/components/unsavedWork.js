import { createContext, useContext, useEffect } from 'react';

/**
 * The navigator provides this to each screen, and asks before leaving while anything is held.
 * @typedef {object} LeaveGuard
 * @property {() => () => void} hold Gives the function that lets go.
 * @property {(leave: () => void) => void} bypass
 */

export const LeaveGuardContext = createContext(
  /** @type {LeaveGuard} */ ({ hold: () => () => {}, bypass: (leave) => leave() }),
);

/**
 * @param {boolean} isUnsaved
 * @returns {LeaveGuard['bypass']} For leaving once the work is saved.
 */
export function useUnsavedWork(isUnsaved) {
  const { hold, bypass } = useContext(LeaveGuardContext);
  useEffect(() => (isUnsaved ? hold() : undefined), [hold, isUnsaved]);
  return bypass;
}
