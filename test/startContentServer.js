import { once } from 'node:events';
import http from 'node:http';

const HOST = '127.0.0.1';
const BASE_PATH = '/store';

/**
 * Serves `files`, a Map from name to Buffer, on an ephemeral loopback port. A function in place of
 * a Buffer receives the `http.ServerResponse` and answers by itself.
 */
export async function startContentServer(files) {
  const requests = [];
  const server = http.createServer((request, response) => {
    // The preview has another origin, and its Cache-Control header causes a preflight request.
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'Cache-Control');
    if (request.method === 'OPTIONS') {
      response.end();
      return;
    }
    const name = new URL(request.url, `http://${HOST}`).pathname.replace(`${BASE_PATH}/`, '');
    requests.push({ name, headers: request.headers });
    const file = files.get(name);
    if (typeof file === 'function') {
      file(response);
    } else {
      response.statusCode = file ? 200 : 404;
      response.end(file);
    }
  });
  await once(server.listen(0, HOST), 'listening');

  return {
    url: `http://${HOST}:${server.address().port}${BASE_PATH}`,
    files,
    requests,

    /** Makes the store unreachable, but keeps its port so that no other process can take it. */
    dropConnections() {
      server.on('connection', socket => socket.resetAndDestroy());
      server.closeAllConnections();
    },

    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
