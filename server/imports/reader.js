// Sheets are read on a thread of their own, so that no file can stall the server or take its memory.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../../domain/refusal.js';
import { HOUR, SECOND } from '../../domain/time.js';
import { MEGABYTE } from '../../domain/uploads.js';

/** @import { Answers } from './table.js' */
/** @import { understand } from './understand.js' */

const LONGEST_READ = 8 * SECOND;
const HEAP_MB = 160;
const KEEP_THREAD_FOR = HOUR;
const OUT_OF_BOUNDS = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

/** Reads one file at a time. */
export function createReader() {
  /** @type {Worker | undefined} */
  let thread;
  /** @type {NodeJS.Timeout | undefined} */
  let idleTimer;

  async function close() {
    const ending = thread;
    thread = undefined;
    clearTimeout(idleTimer);
    await ending?.terminate();
  }

  /**
   * @param {Buffer} bytes
   * @param {Answers} answers
   * @returns {ReturnType<typeof understand>}
   */
  async function read(bytes, answers) {
    clearTimeout(idleTimer);
    thread ??= new Worker(new URL('readerThread.js', import.meta.url), {
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
      execArgv: [],
      // One that fails while it is being ended must not take the server with it.
    }).on('error', () => {});
    thread.ref();
    thread.postMessage({ bytes, answers });
    const [{ reading, refusal }] = await once(thread, 'message', {
      signal: AbortSignal.timeout(LONGEST_READ),
    }).catch(async (error) => {
      await close();
      if (!OUT_OF_BOUNDS.includes(error.code)) throw error;
      throw new Refusal(
        'too_large',
        'That sheet is too large to read. Save just its cards as CSV.',
      );
    });
    // Only its end gives back what a large file took. An xlsx is ten times its size unpacked.
    const isLarge = bytes.length > MEGABYTE / 4;
    thread?.unref();
    idleTimer = setTimeout(close, isLarge ? 10 * SECOND : KEEP_THREAD_FOR).unref();
    if (refusal) throw new Refusal(refusal.code, refusal.message);
    return reading;
  }

  return { read, close };
}
