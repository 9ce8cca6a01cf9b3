import { mkdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import writeFileAtomic from 'write-file-atomic';
import { addressAt } from './fetchJson.js';
import { ProviderUnavailable } from './unavailable.js';

/** @import { PhotoStore } from './types.js' */

const TIMEOUT_MS = 8000;

/** @param {NodeJS.ErrnoException} error */
function folderFailed({ code }) {
  throw new ProviderUnavailable(`The photo folder can't be used (${code})`);
}

/**
 * @param {string} folder
 * @returns {PhotoStore}
 */
export const photosInFolder = (folder) => ({
  async put(key, bytes) {
    const path = join(folder, key);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 })
      .then(() => writeFileAtomic(path, bytes))
      .catch(folderFailed);
  },
  get: (key) =>
    readFile(join(folder, key)).catch((error) =>
      error.code === 'ENOENT' ? null : (folderFailed(error) ?? null),
    ),
  remove: (key) => rm(join(folder, key), { force: true }).catch(folderFailed),
});

/**
 * @param {{bucketUrl: string, region: string, accessKeyId: string, secretAccessKey: string}} settings
 * @returns {PhotoStore}
 */
export function photosInS3({ bucketUrl, ...credentials }) {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /** @type {(method: string, key: string, body?: Buffer) => Promise<Buffer | null>} */
  async function send(method, key, body) {
    const { status, bytes } = await client
      .fetch(addressAt(bucketUrl, `/${key}`), {
        method,
        body: body && new Uint8Array(body),
        headers: body && { 'content-type': 'image/jpeg' },
        signal: AbortSignal.timeout(TIMEOUT_MS),
      })
      .then(async (reply) => ({
        status: reply.status,
        bytes: Buffer.from(await reply.arrayBuffer()),
      }))
      .catch(() => {
        throw new ProviderUnavailable('S3 could not be reached');
      });
    if (status < 300) return bytes;
    // A wrong bucket is a 404 as well.
    const code = /<Code>(\w+)</.exec(bytes.toString())?.[1];
    if (code === 'NoSuchKey') return null;
    throw new ProviderUnavailable(`S3 refused (${status} ${code ?? ''})`);
  }

  return {
    put: async (key, bytes) => void (await send('PUT', key, bytes)),
    get: (key) => send('GET', key),
    remove: async (key) => void (await send('DELETE', key)),
  };
}
