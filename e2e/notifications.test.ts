import { expect } from '@playwright/test';
import { createMemberFixture, createOwnerFixture } from '../apps/server/test/fixtures';
import { addItemFixture, updateItemFixture } from '../apps/server/test/recordFixtures';
import { test } from './support/test';

test('another person’s change appears on an open screen with no refresh', async ({
  server,
  openPhone,
}) => {
  const { owner, recordId } = await createOwnerFixture(server);
  const contributor = await createMemberFixture(server, recordId, {
    role: 'contributor',
    grants: ['medications:write'],
  });
  const medication = { name: 'Levetiracetam', kind: 'scheduled', dose: '500 mg' };
  const itemId = await addItemFixture(owner, recordId, 'medications', medication);
  const phone = await openPhone(owner, `records/${recordId}/parts/medications`);
  await expect(phone.getVisibleText('500 mg')).toBeVisible();
  // After the start-up syncs have ended, only a push event can bring the change in time.
  await phone.waitForLoadState('networkidle');

  await updateItemFixture(contributor, recordId, 'medications', itemId, { dose: '750 mg' });

  await expect(phone.getVisibleText('750 mg')).toBeVisible();
});

test('a view by a member reaches the owner’s inbox and opens the activity log', async ({
  server,
  openPhone,
}) => {
  const { owner, recordId } = await createOwnerFixture(server);
  const viewer = await createMemberFixture(server, recordId, { grants: ['identity:read'] });
  const phone = await openPhone(owner);

  await viewer.get(`/records/${recordId}`);
  await phone.pressButton('Inbox, 1 unread');
  await phone.getByRole('button', { name: /^Sofia Alvarez .* record/ }).click();
  await phone.pressButton('Open');

  await expect(phone).toHaveURL(new RegExp(`records/${recordId}/activity`));
});
