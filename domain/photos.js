export const SIDES = /** @type {const} */ (['front', 'back']);
export const MAX_PHOTO_MEGAPIXELS = 50;
/** The longer edge of each stored size, in pixels. */
export const PHOTO_EDGES = { 'large.jpg': 2000, 'small.jpg': 480 };

/** @typedef {(typeof SIDES)[number]} Side */
/** @typedef {keyof typeof PHOTO_EDGES} PhotoFile */

const OWNERS_PHOTO = /\/photos\/([\da-f-]{36})\/large\.jpg$/;

/** @type {(id: string, file?: PhotoFile) => string} */
export const photoPath = (id, file = 'large.jpg') => `/photos/${id}/${file}`;

/**
 * Undefined for a grader's picture.
 * @param {string | null | undefined} address
 */
export const photoIdIn = (address) => OWNERS_PHOTO.exec(address ?? '')?.[1];

/** @param {string} address */
export const thumbnailOf = (address) =>
  address.replace(OWNERS_PHOTO, (_path, id) => photoPath(id, 'small.jpg'));

/** @param {Side} side */
export const imageField = (side) => (side === 'front' ? 'imageFront' : 'imageBack');
