import { expect } from '@playwright/test';
import { and, isNotNull, isNull } from 'drizzle-orm';
import {
  emergencyRequests,
  handoffRules,
  ownershipTransfers,
} from '../../apps/server/src/features/handoff/tables';

/** Arms a check-in rule for the record's only successor, and ends on the Hand-off screen. */
export async function armCheckInRule(phone, recordId, { intervalDays = 7, graceDays = 2 } = {}) {
  await phone.openPath(`records/${recordId}/handoff`);
  await phone.pressButton('Set up check-ins');
  await phone.getByRole('textbox', { name: 'Days between check-ins' }).fill(String(intervalDays));
  await phone.getByRole('textbox', { name: 'Grace days' }).fill(String(graceDays));
  await phone.pressButton('Save rule');
  await expect(phone.getVisibleText('You are checked in')).toBeVisible();
}

/** A window starts when its warning is delivered, so call this before advancing the clock over it. */
export async function waitForWindowStart({ database }) {
  for (const table of [handoffRules, emergencyRequests, ownershipTransfers]) {
    const isAwaitingDelivery = and(isNotNull(table.warningId), isNull(table.ownerNotifiedAt));
    await expect
      .poll(async () => database.$count(table, isAwaitingDelivery), { timeout: 20_000 })
      .toBe(0);
  }
}
