#!/usr/bin/env node
import closeWithGrace from 'close-with-grace';
import { startDemo } from './start.js';
import { StartRefused } from './startRefused.js';

/** @param {string} text */
function parsePort(text) {
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new StartRefused(`PORT must be a number from 0 to 65535, not "${text}".`);
}

try {
  const demo = await startDemo({
    port: parsePort(process.env.PORT?.trim() || '3000'),
    dataDir: process.env.DATA_DIR || '.data',
    logger: { level: 'error' },
  });
  closeWithGrace(async ({ err }) => {
    // After a crash the folder's lock may be lost, and closing the database would write to it.
    if (err) throw err;
    await demo.close();
  });
  console.log(`The SlabTrade demo is running at ${demo.url}`);
} catch (error) {
  if (!(error instanceof StartRefused)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
