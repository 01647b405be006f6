import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { seedDemoFamily } from '../apps/server/dev/demo/seedDemoFamily';
import { listVisibleDocuments } from '../apps/server/test/documentFixtures';
import { createRecordFixture, setSubscriptionFixture } from '../apps/server/test/fixtures';
import { readZipEntries } from '../apps/server/test/readZipEntries';
import { createAccount } from './support/accounts';
import { test } from './support/test';

async function createGuardianFamily(server) {
  const family = await seedDemoFamily(server.app, server.dependencies);
  await setSubscriptionFixture(server, family.owner, { plan: 'guardian' });
  const listDocuments = () =>
    listVisibleDocuments(server.createClient(family.owner.token), family.recordId);
  await expect
    .poll(listDocuments)
    .not.toContainEqual(expect.objectContaining({ scanState: 'pending' }));
  return family;
}

async function createOwnerAtRecordLimit(server) {
  const owner = await createAccount(server);
  for (const name of ['Ana', 'Ben', 'Cora', 'Dev', 'Eli']) {
    await createRecordFixture(owner, name);
  }
  return owner;
}

test('check 4: a sixth record on the Family plan shows the upgrade prompt', async ({
  server,
  openPhone,
}) => {
  const owner = await createOwnerAtRecordLimit(server);
  const phone = await openPhone(owner);

  await phone.pressButton('New record');

  await expect(phone.getByRole('dialog', { name: 'Upgrade your plan' })).toContainText(
    'up to 5 care records'
  );
  expect((await owner.get('/billing/plan')).json().usage.recordCount).toBe(5);
});

test('buying Guardian removes the record limit', async ({ server, openPhone }) => {
  const phone = await openPhone(await createOwnerAtRecordLimit(server), 'plan');

  await phone.pressButton('Choose Guardian');

  await expect(phone.getVisibleText('5, no limit')).toBeVisible();
});

test('successor completes the drill', async ({ server, openPhone }) => {
  const { owner, successor, recordId } = await createGuardianFamily(server);
  const ownerPhone = await openPhone(owner, `records/${recordId}/drill`);
  await ownerPhone.pressButton('Start a drill with Sofia Alvarez');
  await expect(ownerPhone.getVisibleText('Waiting for them')).toBeVisible();
  const successorPhone = await openPhone(successor, `records/${recordId}/drill`);

  await successorPhone.pressButton('Begin');
  for (const answer of [
    'I found it',
    'I found it',
    'I found it',
    'It is missing or unclear',
    'I found it',
  ]) {
    await successorPhone.pressButton(answer);
  }
  await successorPhone.pressButton('Send my answers');

  await expect(ownerPhone.getVisibleText('Not found: the insurance card')).toBeVisible();
});

test('export contains every document', async ({ server, openPhone }) => {
  const { owner } = await createGuardianFamily(server);
  const phone = await openPhone(owner, 'export');
  const download = phone.waitForEvent('download');

  await phone.pressButton('Export record and documents, Daniel Alvarez');

  const entries = await readZipEntries(await readFile(await (await download).path()));
  const { documents } = JSON.parse(entries['record.json']).record;
  expect(documents.map(({ title }) => title).sort()).toEqual([
    'Letters of guardianship',
    'Medicaid card',
    'SSI award letter',
    'Seizure action plan',
  ]);
  expect(documents.map(({ path }) => entries[path].length)).toEqual(
    documents.map(({ sizeBytes }) => sizeBytes)
  );
});
