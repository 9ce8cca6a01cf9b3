import { Refusal } from './refusal.js';

export const MEGABYTE = 1024 * 1024;
export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** How long a file may take to arrive over a slow line. */
export const UPLOAD_SECONDS = 120;

const UPLOADS = {
  sheet: { megabytes: 5, advice: 'Split it, or delete the columns that are not needed.' },
  photo: { megabytes: 20, advice: 'Choose a smaller one.' },
};

/** @typedef {keyof typeof UPLOADS} UploadKind */

/**
 * @param {UploadKind} kind
 * @param {number} bytes
 */
export function checkUploadSize(kind, bytes) {
  const { megabytes, advice } = UPLOADS[kind];
  if (bytes > megabytes * MEGABYTE) {
    throw new Refusal('too_large', `That ${kind} is over ${megabytes} MB. ${advice}`);
  }
}
