import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import type { Receipt } from '../../../app/services/api/schema.ts';
import { storeBilling } from '../../../app/services/billing/storeBilling.ts';
import { createFakeReceipt, fakeBilling } from '../../../dev/fakeBilling.ts';
import { waitForMailCode } from '../../support/mailCodes.ts';
import { createPasswordUser, PASSWORD } from '../../support/passwordUsers.ts';
import { renderScreen } from '../../support/renderApp.tsx';
import { server } from '../../support/sharedServer.ts';
import { createTestDevice } from '../../support/testDevice.ts';
import type { TestUser } from '../../support/TestServer.ts';
import { fillFields, pressButton } from '../../support/userActions.ts';

function renderAccount(user: TestUser, storeReceipts: Receipt[] = []) {
  const billing = { ...fakeBilling, restore: async () => storeReceipts };
  return renderScreen(user, 'Tabs', { screen: 'Account' }, createTestDevice({ billing }));
}

describe('Account', () => {
  it('shows a purchase that the store had not finished at launch', async () => {
    const user = await server.createUser();
    await renderAccount(user, [createFakeReceipt('balance_005', user.id)]);
    expect(await screen.findByLabelText(/^Balance top-up, \+\$5\.00/)).toBeOnTheScreen();
  });

  it("restores the user's subscription and skips another account's", async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    const storeReceipts: Receipt[] = [];
    await renderAccount(user, storeReceipts);
    await screen.findByLabelText(/^Welcome credit/);
    for (const { id } of [otherUser, user])
      storeReceipts.push(createFakeReceipt('pro_monthly', id));

    await pressButton('Restore purchases');

    expect(await screen.findByLabelText('Credit: 135 min')).toBeOnTheScreen();
  });

  it('verifies the email with a code', async () => {
    const user = await server.createUser();
    await renderAccount(user);
    await pressButton('Send code');
    await screen.findByLabelText('Code');
    await fillFields({ Code: await waitForMailCode(server, user.email, 'Confirm') });
    await pressButton('Confirm');
    expect(await screen.findByText('Email confirmed')).toBeOnTheScreen();
  });
});

describe('Plans', () => {
  it('adds the chosen minutes', async () => {
    const user = await server.createUser();
    await renderScreen(user, 'Plans', undefined);
    await pressButton('Pay $15.00');
    await screen.findByText('60 minutes added');
    expect((await user.api.get('/me')).creditMinutes).toBe(75);
  });

  it("shows the store's charge when it equals the total although the balance is used", async () => {
    const user = await server.createUser();
    await user.api.post('/purchases', { body: createFakeReceipt('balance_001', user.id) });
    await user.api.post('/credit', {
      body: { minutes: 2, orderId: randomUUID(), expectedTotalCents: 50 },
    });
    await renderScreen(user, 'Plans', undefined);
    expect(await screen.findByLabelText('Charged by the store: $15.00')).toBeOnTheScreen();
  });

  it("says that purchases are unavailable with the release entry's billing", async () => {
    const device = createTestDevice({ billing: storeBilling });
    await renderScreen(await server.createUser(), 'Plans', undefined, device);
    await pressButton('Get Pro');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Purchases aren’t available/);
  });
});

describe('Account settings', () => {
  async function renderSettings() {
    const user = await createPasswordUser(server);
    const body = { email: user.email, password: PASSWORD, deviceName: 'Premiere Pro' };
    await user.api.post('/auth/login', { body });
    await renderScreen(user, 'AccountSettings', undefined);
    return user;
  }

  it('changes the name', async () => {
    await renderSettings();
    await pressButton('Change name');
    await fillFields({ Name: 'Maya Lind' });
    await pressButton('Save');
    expect(await screen.findByText('Maya Lind')).toBeOnTheScreen();
  });

  it('changes the password', async () => {
    await renderSettings();
    await pressButton('Change password');
    await fillFields({ 'Current password': PASSWORD, 'New password': 'battery staple' });
    await pressButton('Save');
    expect(await screen.findByText(/^Password changed/)).toBeOnTheScreen();
  });

  it('signs another device out', async () => {
    const user = await renderSettings();
    await pressButton('Sign out Premiere Pro');
    await pressButton('Yes, sign out');
    await waitFor(async () => expect(await user.api.get('/me/sessions')).toHaveLength(1));
  });

  it('keeps the account when its deletion is confirmed with an incorrect password', async () => {
    await renderSettings();
    await pressButton('Delete account');
    await fillFields({ Password: 'incorrect' });
    await pressButton('Delete for good');
    expect(await screen.findByRole('alert')).toHaveTextContent('That isn’t your current password.');
  });

  it('returns to Landing after deleting the account', async () => {
    await renderSettings();
    await pressButton('Delete account');
    await fillFields({ Password: PASSWORD });
    await pressButton('Delete for good');
    expect(await screen.findByRole('button', { name: 'Get 15 free minutes' })).toBeOnTheScreen();
  });
});
