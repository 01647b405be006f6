import { expect } from '@playwright/test';
import { createOwnerFixture } from '../apps/server/test/fixtures';
import { addItemFixture, fetchRecord } from '../apps/server/test/recordFixtures';
import { test } from './support/test';

test('check 12: marking a monthly refill reminder done moves its due date one month ahead', async ({
  server,
  openPhone,
}) => {
  const { owner, recordId } = await createOwnerFixture(server);
  const medication = { name: 'Levetiracetam', kind: 'scheduled', refillDue: '2027-03-14' };
  await addItemFixture(owner, recordId, 'medications', medication);
  const phone = await openPhone(owner, 'reminders');

  await phone.pressButton('Mark done: Levetiracetam: Refill due');

  await expect(
    phone.getByRole('button', { name: 'Levetiracetam: Refill due, April 14, 2027', exact: true })
  ).toBeVisible();
  await expect
    .poll(
      async () => (await fetchRecord(owner, recordId)).lists.medications.items[0].fields.refillDue
    )
    .toBe('2027-04-14');
});
