import { generateKeyPairSync } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { jwtVerify } from 'jose';
import { createGooglePlayStore } from '../../../src/billing/stores/google-play.ts';
import { startHttpServer, stopHttpServer } from '../../../src/http/server.ts';

const SERVICE_ACCOUNT_EMAIL = 'billing@example.test';
const ACCESS_TOKEN = 'access-token';

/** Starts a local mock of Google's token endpoint and of the Android Publisher API. */
export async function startGooglePlayMock() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  /** A JSON body or an error status, by URL relative to the purchases resource. */
  const responseByUrl = new Map<string, object | number>();
  const postedUrls: string[] = [];

  const app = express();
  const server = await startHttpServer(app, 0, '127.0.0.1');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const access = {
    serviceAccountEmail: SERVICE_ACCOUNT_EMAIL,
    privateKey,
    tokenUrl: `${baseUrl}/token`,
    purchasesUrl: `${baseUrl}/purchases`,
  };

  app.post('/token', express.urlencoded(), async ({ body }, response) => {
    await jwtVerify(body.assertion, publicKey, {
      issuer: SERVICE_ACCOUNT_EMAIL,
      audience: access.tokenUrl,
      requiredClaims: ['scope', 'iat', 'exp'],
    });
    response.json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
  });
  app.use('/purchases', (request, response) => {
    if (request.get('authorization') !== `Bearer ${ACCESS_TOKEN}`) return response.sendStatus(401);
    if (request.method === 'POST') {
      postedUrls.push(request.url);
      return response.sendStatus(204);
    }
    const result = responseByUrl.get(request.url) ?? 400;
    return typeof result === 'number' ? response.sendStatus(result) : response.json(result);
  });

  return {
    store: createGooglePlayStore(access, []),
    responseByUrl,
    postedUrls,
    stop: () => stopHttpServer(server),
  };
}
