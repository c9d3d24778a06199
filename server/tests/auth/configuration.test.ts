import { expect, it } from 'vitest';
import { createAccountServices } from '../../src/account-services.ts';

const REQUIRED_VARIABLES = {
  PUBLIC_URL: 'https://api.example.test/',
  SMTP_URL: 'smtp://mail.example.test',
  MAIL_FROM: 'hello@example.test',
};
const GOOGLE_VARIABLES = { GOOGLE_CLIENT_ID: 'client', GOOGLE_CLIENT_SECRET: 'secret' };
const ON_PREMISE_VARIABLES = { ...REQUIRED_VARIABLES, EDITION: 'on-premise' };

it('has no Google sign-in and no store, the fake one included, without credentials', () => {
  expect(createAccountServices(REQUIRED_VARIABLES)).toMatchObject({
    googleClient: null,
    stores: [],
  });
});

it("derives Google's redirect URI from PUBLIC_URL", () => {
  const { googleClient } = createAccountServices({ ...REQUIRED_VARIABLES, ...GOOGLE_VARIABLES });
  const url = googleClient?.buildAuthorizationUrl('state', { nonce: 'n', codeVerifier: 'v' });
  expect(new URL(url ?? '').searchParams.get('redirect_uri')).toBe(
    'https://api.example.test/auth/google/callback',
  );
});

it('names a missing GOOGLE_CLIENT_SECRET', () => {
  const environment = { ...REQUIRED_VARIABLES, GOOGLE_CLIENT_ID: 'client' };
  expect(() => createAccountServices(environment)).toThrow('GOOGLE_CLIENT_SECRET');
});

it.each([
  ['SMTP_URL', 'mail.example.test:587'],
  ['MAIL_FROM', 'Cuefinch'],
  ['APP_STORE_ROOT_CERTIFICATE_PATH', 'missing.cer'],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT_PATH', 'package.json'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => createAccountServices({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

it('requires SIGN_UP_DOMAINS in the on-premise edition', () => {
  expect(() => createAccountServices(ON_PREMISE_VARIABLES)).toThrow('SIGN_UP_DOMAINS');
});

it('ignores Google credentials in the on-premise edition', () => {
  const environment = {
    ...ON_PREMISE_VARIABLES,
    ...GOOGLE_VARIABLES,
    SIGN_UP_DOMAINS: 'studio.test',
  };
  expect(createAccountServices(environment).googleClient).toBeNull();
});
