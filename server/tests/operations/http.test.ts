import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import express from 'express';
import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';
import { startHttpServer, stopHttpServer } from '../../src/http/server.ts';
import { downloadExport, runExport } from '../exports/support.ts';
import { createUser } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

it.each(['/health', '/ready'])('serves GET %s without a token', async (path) => {
  expect((await supertest(server.url).get(path)).body).toEqual({ status: 'ok' });
});

it('is not ready while the storage is missing', async ({ onTestFinished }) => {
  const movedDirectory = `${server.storageDirectory}-moved`;
  await rename(server.storageDirectory, movedDirectory);
  onTestFinished(() => rename(movedDirectory, server.storageDirectory));
  const response = await supertest(server.url).get('/ready');
  expect(response).toMatchObject({ status: 503, body: { error: { code: 'storage_unavailable' } } });
});

it('rejects 100,000 invalid items without describing each', async () => {
  const user = await createUser(server);
  const response = await user.api
    .post('/projects')
    .send({ sourceClipRef: { ranges: Array(100_000).fill(0) } });
  expect(response.body.error.message).toBe("The body does not match the route's schema");
});

it('compresses a transcript', async () => {
  const user = await createUser(server);
  const projectId = await server.createReadyProject(user.id);
  const response = await user.api
    .get(`/projects/${projectId}/segments`)
    .set('Accept-Encoding', 'gzip');
  expect(response.headers['content-encoding']).toBe('gzip');
});

it('does not compress a stored text file', async () => {
  const user = await createUser(server);
  const job = await runExport(user, await server.createReadyProject(user.id, { wordCount: 1000 }), {
    format: 'vtt',
  });
  const response = await downloadExport(user, job).set('Accept-Encoding', 'gzip').expect(200);
  expect(response.headers['content-encoding']).toBeUndefined();
});

it('completes a running request during shutdown', async () => {
  const app = express().use(() => {});
  const httpServer = await startHttpServer(app, 0, '127.0.0.1');
  const clientResponse = fetch(`http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`);
  const [, serverResponse] = await once(httpServer, 'request');

  const shutdown = stopHttpServer(httpServer);
  serverResponse.end('complete');
  await shutdown;

  expect(await (await clientResponse).text()).toBe('complete');
});
