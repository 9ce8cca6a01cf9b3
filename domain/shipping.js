import { oneOf, parseFields, withoutSeparators } from './fields.js';
import { invalid } from './refusal.js';

export const CARRIERS = /** @type {const} */ (['USPS', 'UPS', 'FedEx', 'DHL']);

/** @param {string} text */
export function parseTracking(text) {
  const tracking = withoutSeparators(text).toUpperCase();
  if (!/^(?=.*\d)[A-Z\d]{8,40}$/.test(tracking)) {
    throw invalid('Enter the tracking number on your receipt: 8 to 40 digits and letters.');
  }
  return tracking;
}

/** @param {{carrier?: string | null, tracking?: string}} parcel */
export const parseParcel = ({ carrier, tracking }) =>
  parseFields({
    carrier: () => oneOf(carrier, CARRIERS),
    tracking: () => parseTracking(tracking ?? ''),
  });

/**
 * The hub's outbound parcels. Faults are named as in `packages.0.tracking`.
 * @param {{partyId: string, carrier?: string | null, tracking?: string}[]} packages
 */
export function parsePackages(packages) {
  const seen = new Set();
  const rules = packages.map((parcel) => () => {
    const { carrier, tracking } = parseParcel(parcel);
    if (seen.has(tracking)) throw invalid('Each parcel needs its own tracking number.', 'tracking');
    seen.add(tracking);
    return { partyId: parcel.partyId, carrier, tracking };
  });
  const parsed = parseFields({
    packages: () => parseFields(Object.fromEntries(rules.entries())),
  });
  return Object.values(parsed.packages);
}
