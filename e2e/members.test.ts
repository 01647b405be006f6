import { expect } from '@playwright/test';
import { createRecordFixture } from '../apps/server/test/fixtures';
import { addItemFixture, fetchRecord } from '../apps/server/test/recordFixtures';
import { createAccount } from './support/accounts';
import { acceptInvitation, inviteMember, waitForKeyDelivery } from './support/circle';
import { test } from './support/test';

test('viewer reads only granted sections', async ({ server, openPhone }) => {
  const owner = await createAccount(server);
  const viewer = await createAccount(server, { displayName: 'Dana Whitfield' });
  const recordId = await createRecordFixture(owner);
  await addItemFixture(owner, recordId, 'allergies', { substance: 'Penicillin' });
  await addItemFixture(owner, recordId, 'contacts', {
    kind: 'pharmacy',
    name: 'Lakeview Pharmacy',
    phone: '555-0100',
  });
  const ownerPhone = await openPhone(owner, `records/${recordId}/circle`);
  await inviteMember(ownerPhone, viewer.email, { roleLabel: 'Viewer', scopeLabels: ['Allergies'] });
  const viewerPhone = await openPhone(viewer);
  await acceptInvitation(viewerPhone);

  await viewerPhone.openPath(`records/${recordId}/parts/allergies`);
  await expect(viewerPhone.getVisibleText('Penicillin')).toBeVisible();
  await expect(viewerPhone.getByRole('button', { name: /^(Add|Edit)/ })).toHaveCount(0);

  await viewerPhone.openPath(`records/${recordId}/parts/contacts`);
  await expect(viewerPhone.getVisibleText('Not shared with you')).toBeVisible();
  expect(JSON.stringify(await fetchRecord(viewer, recordId))).not.toContain('Lakeview');
});

test('owner’s phone wraps the record key when a successor accepts', async ({
  server,
  openPhone,
}) => {
  const owner = await createAccount(server);
  const successor = await createAccount(server, { displayName: 'Sofia Alvarez' });
  const recordId = await createRecordFixture(owner);
  await owner.post(`/records/${recordId}/members`, { email: successor.email, role: 'successor' });
  await openPhone(owner);

  await acceptInvitation(await openPhone(successor));

  await waitForKeyDelivery(owner, recordId);
});
