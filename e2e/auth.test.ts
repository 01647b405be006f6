import { expect } from '@playwright/test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kinrelay/shared/common/dates';
import {
  createRecordFixture,
  createSessionFixture,
  createUserFixture,
} from '../apps/server/test/fixtures';
import { addItemFixture } from '../apps/server/test/recordFixtures';
import { users } from '../apps/server/src/features/auth/tables';
import {
  confirmRecoveryKey,
  createAccount,
  signIn,
  signUp,
  submitEmailedCode,
  submitFirstCode,
} from './support/accounts';
import { test } from './support/test';

function readCredential(phone, name) {
  return phone.evaluate((key) => localStorage.getItem(key), `:${name}`);
}

function getHomeTab(phone) {
  return phone.getByRole('tab', { name: 'Home' });
}

async function addVirtualAuthenticator(phone) {
  const devTools = await phone.context().newCDPSession(phone);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      hasPrf: true,
    },
  });
}

test('check 10: an account without a second factor sees no data until it enrols', async ({
  server,
  openPhone,
}) => {
  const owner = await createUserFixture(server);
  await createRecordFixture(owner, 'Daniel Alvarez');
  await server.database.update(users).set({ mfaEnrolled: false, secondEmail: null });
  const phone = await openPhone();

  await submitFirstCode(phone, server, owner.email);

  await expect(phone.getVisibleText('Add a second sign-in step')).toBeVisible();
  await expect(phone.getByText('Daniel Alvarez')).toHaveCount(0);
  const client = server.createClient(await readCredential(phone, 'sessionToken'));
  expect((await client.get('/records')).statusCode).toBe(403);

  await phone.pressButton('Use a second e-mail address');
  await phone.getByRole('textbox', { name: 'Second e-mail address' }).fill('maria@example.net');
  await submitEmailedCode(phone, server, 'Send code', 'maria@example.net');
  await confirmRecoveryKey(phone);

  await expect(phone.getVisibleText('Daniel Alvarez')).toBeVisible();
});

test('a passkey enrols, then signs in on an empty phone and restores the private key', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await addVirtualAuthenticator(phone);
  await submitFirstCode(phone, server, 'maria@example.org');
  await phone.getByRole('textbox', { name: 'Your name' }).fill('Maria Alvarez');
  await phone.pressButton('Continue');
  await phone.pressButton('Create a passkey');
  await confirmRecoveryKey(phone);
  await expect(getHomeTab(phone)).toBeVisible();
  const privateKey = await readCredential(phone, 'privateKey');
  await phone.evaluate(() => localStorage.clear());
  await phone.openPath('home');

  await phone.pressButton('Get started');
  await phone.pressButton('Sign in with a passkey');

  await expect(getHomeTab(phone)).toBeVisible();
  expect(privateKey).toHaveLength(43);
  expect(await readCredential(phone, 'privateKey')).toBe(privateKey);
});

test('the recovery key from sign-up restores the private key on a new phone', async ({
  server,
  openPhone,
}) => {
  const oldPhone = await openPhone();
  const account = await signUp(oldPhone, server);
  const newPhone = await openPhone();

  await signIn(newPhone, server, account);

  expect(await readCredential(newPhone, 'privateKey')).toBe(
    await readCredential(oldPhone, 'privateKey')
  );
});

test('a phone with no private key shows medications and offers recovery', async ({
  server,
  openPhone,
}) => {
  const account = await createAccount(server);
  const recordId = await createRecordFixture(account);
  await addItemFixture(account, recordId, 'medications', {
    name: 'Lamotrigine',
    kind: 'scheduled',
    dose: '100 mg',
  });

  const phone = await openPhone({ token: account.token });

  await expect(phone.getByRole('button', { name: 'Restore my key' })).toBeVisible();
  await phone.openPath(`records/${recordId}/parts/medications`);
  await expect(phone.getVisibleText('Lamotrigine')).toBeVisible();
  expect(await readCredential(phone, 'privateKey')).toBeNull();
});

test('a link opened while signed out opens after sign-in', async ({ server, openPhone }) => {
  const account = await createAccount(server);
  const phone = await openPhone(undefined, 'security');

  await signIn(phone, server, account);

  await expect(phone.getByRole('heading', { name: 'Sign-in and security' })).toBeVisible();
});

test('an expired session keeps the record readable and signs in again', async ({
  server,
  openPhone,
}) => {
  const account = await createAccount(server);
  await createRecordFixture(account, 'Daniel Alvarez');
  const phone = await openPhone(account);
  await expect(phone.getVisibleText('Daniel Alvarez')).toBeVisible();
  await server.advanceClock(91 * DAY_MS);
  await phone.openPath('home');
  const signInButton = phone.getByRole('button', { name: 'Sign in' });
  await expect(signInButton).toBeVisible();
  await expect(phone.getVisibleText('Daniel Alvarez')).toBeVisible();

  await signInButton.click();
  await submitEmailedCode(phone, server, 'Send code', account.email);
  await submitEmailedCode(phone, server, 'Send a code to', account.secondEmail);

  await expect(phone.getVisibleText('Daniel Alvarez')).toBeVisible();
  await expect(signInButton).toBeHidden();
});

test('a phone that another phone signs out erases its data', async ({ server, openPhone }) => {
  const account = await createAccount(server);
  const lostPhone = await openPhone(account);
  await expect(getHomeTab(lostPhone)).toBeVisible();
  const secondSession = await createSessionFixture(server, account);
  await server.advanceClock(6 * MINUTE_MS);
  const phone = await openPhone(secondSession, 'security/devices');

  await phone.pressButton('Sign out iPhone');
  await phone.pressButton('Sign out and erase');
  await submitEmailedCode(phone, server, 'Send a code to', account.secondEmail);
  await expect(phone.getByText('Last used')).toHaveCount(0);
  await lostPhone.openPath('home');

  await expect(lostPhone.getByRole('button', { name: 'Get started' })).toBeVisible();
  expect(await readCredential(lostPhone, 'privateKey')).toBeNull();
});

test('a reset lets a user with no second factor enrol again after 72 hours', async ({
  server,
  openPhone,
}) => {
  const account = await createAccount(server);
  await createRecordFixture(account, 'Daniel Alvarez');
  const phone = await openPhone();
  await addVirtualAuthenticator(phone);
  await submitFirstCode(phone, server, account.email);
  await phone.pressButton('I cannot use any of these');
  await phone.pressButton('Start the reset');
  await expect(phone.getVisibleText('Your reset has started')).toBeVisible();
  await server.advanceClock(0);

  await server.advanceClock(72 * HOUR_MS);
  await phone.openPath('home');
  await submitFirstCode(phone, server, account.email);
  await phone.pressButton('Create a passkey');
  await expect(phone.getVisibleText('This also replaces your personal key')).toBeVisible();
  await confirmRecoveryKey(phone);

  await expect(phone.getVisibleText('Daniel Alvarez')).toBeVisible();
});
