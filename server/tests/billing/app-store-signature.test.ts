import { expect, it } from 'vitest';
import { verifySignedPayload } from '../../src/billing/stores/app-store-signature.ts';
import { createCertificateChain, signPayload } from './support/certificate-chain.ts';

const chain = createCertificateChain();
const otherChain = createCertificateChain();
const trustedRoot = chain.root.certificate;

it('returns the payload of a JWS whose chain leads to the trusted root', async () => {
  const jws = await signPayload(chain, { productId: 'balance_001' });
  expect(await verifySignedPayload(jws, trustedRoot)).toMatchObject({ productId: 'balance_001' });
});

it.each([
  ['a chain with another root', otherChain],
  ['an intermediate that the trusted root did not sign', { ...otherChain, root: chain.root }],
  ['a leaf that the intermediate did not sign', { ...chain, leaf: otherChain.leaf }],
])('refuses %s', async (_description, forgedChain) => {
  expect(await verifySignedPayload(await signPayload(forgedChain, {}), trustedRoot)).toBeNull();
});

it.each([
  { leafMarkerId: '1.2.3.4' },
  { intermediateMarkerId: '1.2.3.4' },
  { isIntermediateAuthority: false },
])('refuses a chain from the trusted root with %j', async (options) => {
  const invalidChain = createCertificateChain(options);
  const jws = await signPayload(invalidChain, {});
  expect(await verifySignedPayload(jws, invalidChain.root.certificate)).toBeNull();
});

it('refuses a payload that was signed after the certificates expired', async () => {
  const jws = await signPayload(chain, { signedDate: Date.parse('2091-01-01') });
  expect(await verifySignedPayload(jws, trustedRoot)).toBeNull();
});

it("refuses a payload with another payload's signature", async () => {
  const [header, , signature] = (await signPayload(chain, { quantity: 1 })).split('.');
  const [, payload] = (await signPayload(chain, { quantity: 10 })).split('.');
  expect(await verifySignedPayload(`${header}.${payload}.${signature}`, trustedRoot)).toBeNull();
});

it('refuses text that is not a JWS', async () => {
  expect(await verifySignedPayload('receipt', trustedRoot)).toBeNull();
});
