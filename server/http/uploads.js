import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { invalid } from '../../domain/refusal.js';
import { checkUploadSize } from '../../domain/uploads.js';

/** @import { App } from './shapes.js' */

/**
 * Adds routes whose body is a file of any type, left unread for `withUpload`.
 * @param {App} app
 * @param {(scope: App) => unknown} addRoutes
 */
export function withFileBodies(app, addRoutes) {
  app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
    addRoutes(scope);
  });
}

/**
 * Keeps the body on disk until its turn comes, so that slow senders and a burst cost no memory.
 * @template T
 * @param {import('fastify').FastifyRequest} request
 * @param {import('../../domain/uploads.js').UploadKind} kind
 * @param {import('p-limit').LimitFunction} inTurn
 * @param {(bytes: Buffer) => Promise<T>} use
 */
export async function withUpload({ raw, headers }, kind, inTurn, use) {
  checkUploadSize(kind, Number(headers['content-length'] ?? 0));
  const path = join(tmpdir(), `slabtrade-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    // Without a name it goes with this process, however that ends.
    await unlink(path);
    let size = 0;
    for await (const chunk of raw.iterator({ destroyOnReturn: false })) {
      checkUploadSize(kind, (size += chunk.length));
      await file.write(chunk);
    }
    if (size === 0) throw invalid(`That ${kind} is empty.`);
    return await inTurn(async () =>
      use((await file.read(Buffer.allocUnsafe(size), 0, size, 0)).buffer),
    );
  } catch (error) {
    throw raw.errored ? invalid(`That ${kind} did not arrive whole. Try again.`) : error;
  } finally {
    raw.resume();
    await file.close();
  }
}
