import { expect } from '@playwright/test';
import { createMemberFixture, createOwnerFixture } from '../apps/server/test/fixtures';
import { addItemFixture, fetchRecord, updateItemFixture } from '../apps/server/test/recordFixtures';
import { createAccount, signIn } from './support/accounts';
import { test } from './support/test';

async function createMedicationFixture(server, fields = {}) {
  const { owner, recordId } = await createOwnerFixture(server);
  const itemId = await addItemFixture(owner, recordId, 'medications', {
    name: 'Lamotrigine',
    kind: 'scheduled',
    dose: '100 mg',
    ...fields,
  });
  return { owner, recordId, itemId, path: `records/${recordId}/parts/medications` };
}

async function listMedications(owner, recordId) {
  const { lists } = await fetchRecord(owner, recordId);
  return lists.medications.items.map((item) => item.fields);
}

async function changeDoseOffline(phone, dose) {
  await phone.pressButton('Edit Lamotrigine');
  await phone.setAirplaneMode(true);
  await phone.getByRole('textbox', { name: /^Dose/ }).fill(dose);
  await phone.pressButton('Done');
  await expect(phone.getVisibleText('Pending sync')).toBeVisible();
}

test('check 9: a dose edited offline shows "Pending sync", which clears once it is on the server', async ({
  server,
  openPhone,
}) => {
  const { owner, recordId, path } = await createMedicationFixture(server);
  const phone = await openPhone(owner, path);
  await changeDoseOffline(phone, '125 mg');
  expect(await listMedications(owner, recordId)).toMatchObject([{ dose: '100 mg' }]);

  await phone.setAirplaneMode(false);

  await expect(phone.getVisibleText('Pending sync')).toBeHidden();
  await expect(phone.getVisibleText('125 mg')).toBeVisible();
  expect(await listMedications(owner, recordId)).toMatchObject([{ dose: '125 mg' }]);
});

test('record opens offline after a restart', async ({ server, openPhone }) => {
  const { owner, path } = await createMedicationFixture(server, { schedule: '8 AM and 8 PM' });
  const phone = await openPhone(owner, path);
  await changeDoseOffline(phone, '125 mg');

  await phone.openPath('home');
  await phone.getByRole('button', { name: /^Daniel Alvarez/ }).click();
  await expect(phone.getVisibleText('Last synced')).toBeVisible();
  await phone.getByRole('button', { name: /^Medications, Complete/ }).click();

  for (const text of ['You are offline', '8 AM and 8 PM', '125 mg', 'Pending sync']) {
    await expect(phone.getVisibleText(text)).toBeVisible();
  }
});

test('conflicting dose edits show both values', async ({ server, openPhone }) => {
  const { owner, recordId, itemId, path } = await createMedicationFixture(server);
  const contributor = await createMemberFixture(server, recordId, {
    role: 'contributor',
    grants: ['medications:write'],
  });
  const phone = await openPhone(owner, path);
  await changeDoseOffline(phone, '125 mg');
  await updateItemFixture(contributor, recordId, 'medications', itemId, { dose: '150 mg' });

  await phone.setAirplaneMode(false);

  await expect(phone.getVisibleText('150 mg')).toBeVisible();
  await phone.pressButton('1 change needs your decision');
  await expect(phone.getByRole('radio', { name: /^150 mg/ })).toContainText('Sofia Alvarez');
  await expect(phone.getByRole('radio', { name: /^125 mg/ })).toContainText('Maria Alvarez');
  expect(await listMedications(owner, recordId)).toMatchObject([{ dose: '150 mg' }]);

  await phone.getByRole('radio', { name: /^125 mg/ }).click();
  await phone.pressButton('Save my choice: Lamotrigine');

  await expect.poll(() => listMedications(owner, recordId)).toMatchObject([{ dose: '125 mg' }]);
});

test('sign-out warns of a queued edit, and the next user neither sends nor sees it', async ({
  server,
  openPhone,
}) => {
  const { owner, path } = await createMedicationFixture(server);
  const nextUser = await createAccount(server, { displayName: 'Priya Nair' });
  const phone = await openPhone(owner, path);
  const requestMethods = [];
  phone.on('request', (request) => requestMethods.push(request.method()));
  await changeDoseOffline(phone, '125 mg');

  await phone.openPath('settings');
  await phone.pressButton('Sign out');
  await expect(phone.getVisibleText('1 change')).toBeVisible();
  await phone.pressButton('Discard and sign out');
  await expect(phone.getVisibleText('Get started')).toBeVisible();
  await phone.setAirplaneMode(false);
  await signIn(phone, server, nextUser);
  await phone.openPath('sync');

  await expect(phone.getVisibleText('All changes are synced')).toBeVisible();
  await expect(phone.getByText('Daniel Alvarez')).toHaveCount(0);
  expect(requestMethods).not.toContain('PATCH');
});

test.describe('after a lost response and a restart', () => {
  /** Lets each POST reach the server but drops its response, then restarts and waits for the retry. */
  async function runWithLostResponse(phone, submitEdit) {
    await phone.route('**/api/records/**', async (route) => {
      const response = await route.fetch();
      await (route.request().method() === 'POST' ? route.abort() : route.fulfill({ response }));
    });
    const failure = phone.waitForEvent('requestfailed', (request) => request.method() === 'POST');
    await submitEdit();
    await failure;
    await phone.unrouteAll({ behavior: 'wait' });
    await phone.openPath('sync');
    await expect(phone.getVisibleText('All changes are synced')).toBeVisible();
  }

  test('an added medication exists once', async ({ server, openPhone }) => {
    const { owner, recordId } = await createOwnerFixture(server);
    const phone = await openPhone(owner, `records/${recordId}/parts/medications`);
    await phone.pressButton('Add medication');
    await phone.getByRole('textbox', { name: /^Medication name/ }).fill('Clobazam');
    await phone.getByRole('radio', { name: /^On a schedule/ }).click();

    await runWithLostResponse(phone, () => phone.pressButton('Done'));

    expect(await listMedications(owner, recordId)).toMatchObject([{ name: 'Clobazam' }]);
  });

  test('a completed refill moves one month forward', async ({ server, openPhone }) => {
    const { owner, recordId } = await createMedicationFixture(server, { refillDue: '2090-03-10' });
    const phone = await openPhone(owner, 'reminders');

    await runWithLostResponse(phone, () => phone.getByLabel(/^Mark done/).click());

    expect(await listMedications(owner, recordId)).toMatchObject([{ refillDue: '2090-04-10' }]);
  });
});
