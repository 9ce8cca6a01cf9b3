import { parentPort } from 'node:worker_threads';
import { Refusal } from '../../domain/refusal.js';
import { understand } from './understand.js';

parentPort?.on('message', async ({ bytes, answers }) => {
  try {
    const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    parentPort?.postMessage({ reading: await understand(file, answers) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    parentPort?.postMessage({ refusal: { code: error.code, message: error.message } });
  }
});
