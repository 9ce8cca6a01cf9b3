import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * A loopback server for replies that no stand-in gives. `answer(url)` returns `[status, body, headers]`, or
 * nothing to leave the request hanging.
 */
export async function startScripted(t, answer) {
  const server = createServer((request, response) => {
    const [status, body, headers] = answer(request.url) ?? [];
    if (!status) return;
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
