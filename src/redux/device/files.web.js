import { XLSX_TYPE } from '../../../domain/uploads.js';

/**
 * @param {Record<string, string>} attributes
 * @returns {Promise<Blob | null>}
 */
function pickFile(attributes) {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}

/** @type {typeof import('./files').pickSheet} */
export const pickSheet = () => pickFile({ accept: `.csv,.tsv,.txt,.xlsx,text/*,${XLSX_TYPE}` });

/**
 * Naming the types makes Safari convert HEIC.
 * @type {typeof import('./files').pickPhoto}
 */
export const pickPhoto = (source) =>
  pickFile({
    accept: 'image/jpeg,image/png,image/webp',
    ...(source === 'camera' && { capture: 'environment' }),
  });

/** @type {typeof import('./files').saveCsv} */
export async function saveCsv(content, name) {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: `${name}.csv` }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
