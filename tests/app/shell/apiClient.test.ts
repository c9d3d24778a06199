import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApiClient } from '../../../app/services/api/apiClient.ts';

let httpServer: Server;

async function connectToServer(handleRequest: RequestListener) {
  httpServer = createServer(handleRequest);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  return createApiClient({ serverUrl: `http://127.0.0.1:${port}` });
}

afterEach(() => httpServer.close().closeAllConnections());

it('rejects with timeout when the server does not respond', async () => {
  const api = await connectToServer(() => {});
  await expect(api.get('/me', { timeoutMs: 50 })).rejects.toMatchObject({ code: 'timeout' });
});

it('rejects with network_error when the connection closes', async () => {
  const api = await connectToServer((request) => request.socket.destroy());
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network_error' });
});

it.each([
  ['a Wi-Fi login page', '<h1>Sign in to Wi-Fi</h1>'],
  ['truncated JSON, which Android returns after a lost connection', '{"id":"'],
])('rejects %s', async (_description, body) => {
  const api = await connectToServer((_request, response) => response.end(body));
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unexpected_response' });
});
