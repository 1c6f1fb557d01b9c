import { once } from 'node:events';
import http from 'node:http';

import { createApiClient } from './client';
import { createFakeNetwork } from '../../dev/fakes/network';

let httpServer;

async function createClient(handleRequest) {
  httpServer = http.createServer((_request, response) => handleRequest(response));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const apiUrl = `http://127.0.0.1:${httpServer.address().port}`;
  return createApiClient({ apiUrl, network: createFakeNetwork() });
}

function createClientWithResponse(status, contentType, body, headers) {
  return createClient((response) =>
    response.writeHead(status, { 'Content-Type': contentType, ...headers }).end(body),
  );
}

afterEach(() => httpServer.close().closeAllConnections());

test('a call without a response fails after the 15 s timeout, as retryable', async () => {
  const client = await createClient(() => {});

  await expect(client.get('/catalog')).rejects.toMatchObject({
    message: 'timeout of 15000ms exceeded',
    isConnectionError: true,
    isRetryable: true,
  });
});

test.each([200, 401, 403, 404, 502, 511])(
  'an HTML page with status %i is a connection error',
  async (status) => {
    const client = await createClientWithResponse(status, 'text/html', '<h1>Hotel Wi-Fi</h1>');

    await expect(client.put('/states/1', {})).rejects.toMatchObject({
      status: null,
      code: 'no_connection',
    });
  },
);

test('truncated JSON is a connection error', async () => {
  const client = await createClientWithResponse(200, 'application/json', '{"items": [');

  await expect(client.get('/states')).rejects.toMatchObject({ code: 'no_connection' });
});

test("a proxy's 413 is not retryable", async () => {
  const client = await createClientWithResponse(413, 'text/html', '<h1>Too large</h1>');

  await expect(client.post('/editor/logos')).rejects.toMatchObject({
    code: 'body_too_large',
    isRetryable: false,
  });
});

test('a CSV file resolves as text', async () => {
  const client = await createClientWithResponse(200, 'text/csv; charset=utf-8', 'name,lat');

  expect(await client.get('/editor/exports/branches')).toBe('name,lat');
});

test.each([undefined, 'text'])(
  'an API error has its code and Retry-After with responseType %s',
  async (responseType) => {
    const body = '{"code": "rate_limited", "message": "Too many attempts."}';
    const client = await createClientWithResponse(429, 'application/json', body, {
      'Retry-After': '90',
    });

    await expect(client.get('/me/export', { responseType })).rejects.toMatchObject({
      status: 429,
      code: 'rate_limited',
      retryAfterSeconds: 90,
    });
  },
);
