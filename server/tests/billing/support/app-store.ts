import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { createAppStore } from '../../../src/billing/stores/app-store.ts';
import type { TestUser } from '../../support/test-client.ts';
import type { TestServer } from '../../support/test-server.ts';
import { createCertificateChain, signPayload } from './certificate-chain.ts';

const BUNDLE_ID = 'app.cuefinch';
const trustedChain = createCertificateChain();

let lastSignedDate = 0;

export function createTestAppStore(testUserIds: string[] = []) {
  return createAppStore({
    bundleId: BUNDLE_ID,
    rootCertificate: trustedChain.root.certificate,
    testUserIds,
  });
}

export function buildTransaction(user: TestUser, overrides: object = {}) {
  const transactionId = randomUUID();
  return {
    bundleId: BUNDLE_ID,
    productId: 'balance_005',
    transactionId,
    originalTransactionId: transactionId,
    appAccountToken: user.id,
    environment: 'Production',
    quantity: 1,
    purchaseDate: Date.now() - 60_000,
    ...overrides,
  };
}

export async function sendReceipt(user: TestUser, transaction: object, chain = trustedChain) {
  const proof = await signPayload(chain, transaction);
  // The server must take the product from the signed transaction, not from this field.
  return user.api.post('/purchases').send({ store: 'app_store', productId: 'balance_100', proof });
}

/** Each notification is signed later than the previous one, unless `signedDate` is given. */
export async function sendNotification(
  server: TestServer,
  notificationType: string,
  transaction: object,
  {
    renewal = {},
    chain = trustedChain,
    signedDate = Math.max(Date.now(), lastSignedDate + 1),
  } = {},
) {
  lastSignedDate = signedDate;
  const data = {
    signedTransactionInfo: await signPayload(trustedChain, transaction),
    signedRenewalInfo: await signPayload(trustedChain, renewal),
  };
  const signedPayload = await signPayload(chain, { notificationType, signedDate, data });
  return supertest(server.url).post('/purchases/app-store-notifications').send({ signedPayload });
}

export function sendRefund(server: TestServer, transaction: object) {
  return sendNotification(server, 'REFUND', { ...transaction, revocationDate: Date.now() });
}
