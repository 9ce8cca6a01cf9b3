import { once } from 'node:events';
import { createServer } from 'node:http';
import { StartRefused } from './startRefused.js';

export const HOST = '127.0.0.1';

/**
 * Holds a port while the demo starts, since its address is needed before it can listen.
 * @param {number} wanted 0 takes any free port.
 */
export async function holdPort(wanted) {
  const server = createServer((_request, response) => {
    response.writeHead(503, { refresh: '1', connection: 'close' }).end('SlabTrade is starting.');
  });
  await once(server.listen(wanted, HOST), 'listening').catch(({ code }) => {
    const problem = code === 'EADDRINUSE' ? 'is already in use' : `cannot be used (${code})`;
    throw new StartRefused(
      `Port ${wanted} ${problem}. Stop any demo that is running, or set PORT to another port.`,
    );
  });
  const { port } = /** @type {import('node:net').AddressInfo} */ (server.address());
  return { port, release: () => server.close().closeAllConnections() };
}
