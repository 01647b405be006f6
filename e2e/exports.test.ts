import { expect } from '@playwright/test';
import {
  createAssignedPlanFixture,
  createMedicationRecordFixture,
} from '../apps/server/test/exportFixtures';
import { createMemberFixture, listAuditActions } from '../apps/server/test/fixtures';
import { updateItemFixture } from '../apps/server/test/recordFixtures';
import { test } from './support/test';

const SHEET_BUTTON_NAME = 'Emergency sheet for Daniel Alvarez';

test('emergency sheet opens offline', async ({ server, openPhone }) => {
  const { owner } = await createMedicationRecordFixture(server);
  const phone = await openPhone(owner);
  await expect(phone.getByRole('button', { name: SHEET_BUTTON_NAME })).toBeVisible();
  await phone.setAirplaneMode(true);
  await expect(phone.getVisibleText(/offline/i)).toBeVisible();

  await phone.openPath('home');
  await phone.pressButton(SHEET_BUTTON_NAME);
  await phone.pressButton('Go to Medications');

  await expect(phone.getVisibleText('500 mg')).toBeInViewport();
});

test('successor with the emergency grant reads the sheet before release', async ({
  server,
  openPhone,
}) => {
  const { recordId } = await createMedicationRecordFixture(server);
  const successor = await createMemberFixture(server, recordId, {
    role: 'successor',
    grants: ['emergencySheet'],
  });
  const phone = await openPhone(successor);

  await phone.pressButton(SHEET_BUTTON_NAME);

  await expect(phone.getVisibleText('Levetiracetam')).toBeVisible();
  await expect.poll(() => listAuditActions(server, recordId)).toContain('record.viewed');
});

test('staff plan requires acknowledgement after a dose change', async ({ server, openPhone }) => {
  const { owner, recordId, medicationId, worker } = await createAssignedPlanFixture(server);
  const phone = await openPhone(worker, `records/${recordId}/staff-plans`);
  await phone.getByRole('button', { name: 'Friday evening respite' }).click();
  await phone.pressButton('I have read this plan');
  await expect(phone.getVisibleText('You read this plan on')).toBeVisible();

  await updateItemFixture(owner, recordId, 'medications', medicationId, { dose: '750 mg' });

  await expect(phone.getVisibleText('Changed since you last read this')).toBeVisible();
  await expect(phone.getVisibleText('750 mg')).toBeVisible();
  await phone.pressButton('I have read this plan');
  await expect(phone.getVisibleText('You read this plan on')).toBeVisible();
});
