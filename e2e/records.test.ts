import { getCalendarDate } from '@kinrelay/shared/common/dates';
import { buildDemoRecord } from '@kinrelay/shared/dev/demoRecord';
import { expect } from '@playwright/test';
import {
  createTestImage,
  listVisibleDocuments,
  uploadDocumentFixture,
  uploadPhotoFixture,
} from '../apps/server/test/documentFixtures';
import {
  createMemberFixture,
  createOwnerFixture,
  setSubscriptionFixture,
} from '../apps/server/test/fixtures';
import { addItemFixture, fetchRecord, updateFormFixture } from '../apps/server/test/recordFixtures';
import { test } from './support/test';

async function createReadyRecord(server) {
  const { owner, recordId } = await createOwnerFixture(server);
  const { forms, lists } = buildDemoRecord(getCalendarDate(server.clock.now(), 'America/Chicago'));
  await updateFormFixture(owner, recordId, 'identity', forms.identity);
  await updateFormFixture(owner, recordId, 'safety', forms.safety);
  for (const [scope, items] of Object.entries(lists)) {
    for (const fields of items) {
      await addItemFixture(owner, recordId, scope, fields);
    }
  }
  await createMemberFixture(server, recordId, { role: 'successor' });
  await uploadPhotoFixture(owner, recordId);
  await expect.poll(async () => (await fetchRecord(owner, recordId)).badge).toBe(true);
  return { owner, recordId };
}

test('check 3: deleting the only pharmacy removes the badge and unticks "Pharmacy"', async ({
  server,
  openPhone,
}) => {
  const { owner, recordId } = await createReadyRecord(server);
  const phone = await openPhone(owner);
  await phone.pressButton('Daniel Alvarez, Emergency-ready');

  await phone.getByRole('button', { name: /^Contacts, Complete/ }).click();
  await phone.pressButton('Edit Kedzie Corner Pharmacy');
  await phone.pressButton('Delete contact');
  await phone.pressButton('Delete');
  await expect(phone.getByRole('button', { name: 'Add pharmacy' })).toBeVisible();
  await phone.pressButton('Back');

  await expect(phone.getByRole('button', { name: 'Pharmacy, not done' })).toBeVisible();
  await expect(phone.getVisibleText('Emergency-ready')).toBeHidden();
  await expect.poll(async () => (await fetchRecord(owner, recordId)).badge).toBe(false);
});

test('check 5: on a lapsed plan, fields are read-only and the vault still opens documents', async ({
  server,
  openPhone,
}) => {
  const { owner, recordId } = await createOwnerFixture(server);
  await updateFormFixture(owner, recordId, 'routines', { sleepInstructions: 'In bed by 9:30.' });
  await uploadDocumentFixture(owner, recordId, {
    title: 'Sleep study',
    fileName: 'Sleep study.png',
    content: await createTestImage().png().toBuffer(),
  });
  await expect
    .poll(() => listVisibleDocuments(owner, recordId))
    .toMatchObject([{ scanState: 'clean' }]);
  await setSubscriptionFixture(server, owner, { status: 'lapsed' });

  const phone = await openPhone(owner, `records/${recordId}`);
  await phone.getByRole('button', { name: /^Daily routines/ }).click();

  await expect(phone.getVisibleText('In bed by 9:30.')).toBeVisible();
  await expect(phone.getByRole('textbox')).toHaveCount(0);

  await phone.pressButton('Back');
  await phone.getByRole('button', { name: /^Vault/ }).click();
  await phone.getByRole('button', { name: /^Sleep study/ }).click();

  await expect(phone.getByRole('img', { name: 'Sleep study' }).first()).toBeVisible();
});
