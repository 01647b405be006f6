import { DAY_MS, HOUR_MS } from '@kinrelay/shared/common/dates';
import { expect } from '@playwright/test';
import { createAccount, signIn, signUp } from './support/accounts';
import { acceptInvitation, sendInvitation, waitForKeyDelivery } from './support/circle';
import { armCheckInRule, waitForWindowStart } from './support/handoff';
import { test } from './support/test';
import { fillWizardEssentials, MEDICAID_NUMBER } from './support/wizard';

const SUCCESSOR = { email: 'sofia@example.org', displayName: 'Sofia Alvarez' };

/** Starts on Home, and returns the id of the new record. */
async function completeWizard(phone, successorEmail) {
  await phone.pressButton('New record');
  await phone.getByRole('textbox', { name: 'Their full name' }).fill('Daniel Alvarez');
  await phone.pressButton('Create record');
  await fillWizardEssentials(phone);
  await sendInvitation(phone, successorEmail);
  await phone.pressButton('Finish');
  return /records\/([\w-]+)/.exec(phone.url())[1];
}

test('check 1: a completed wizard and an accepted invitation put the badge on Home', async ({
  server,
  openPhone,
}) => {
  const ownerPhone = await openPhone(await createAccount(server));
  const successor = await createAccount(server, SUCCESSOR);

  await completeWizard(ownerPhone, successor.email);
  await ownerPhone.pressButton('Back');
  await acceptInvitation(await openPhone(successor));

  await expect(ownerPhone.getVisibleText(/^Emergency-ready$/)).toBeVisible();
});

test('released successor decrypts a sensitive field on a new device', async ({
  server,
  openPhone,
}) => {
  const ownerPhone = await openPhone();
  await signUp(ownerPhone, server);
  const recordId = await completeWizard(ownerPhone, SUCCESSOR.email);
  const successorPhone = await openPhone();
  const successor = await signUp(successorPhone, server, SUCCESSOR);
  await acceptInvitation(successorPhone);
  await armCheckInRule(ownerPhone, recordId, { intervalDays: 7, graceDays: 2 });
  const ownerToken = await ownerPhone.evaluate(() => localStorage.getItem(':sessionToken'));
  await waitForKeyDelivery(server.createClient(ownerToken), recordId);
  await ownerPhone.close();
  await successorPhone.close();

  await server.advanceClock(10 * DAY_MS);
  await waitForWindowStart(server);
  await server.advanceClock(48 * HOUR_MS);
  const newPhone = await openPhone();
  await signIn(newPhone, server, successor);

  await newPhone.getByRole('button', { name: /^Daniel Alvarez/ }).click();
  await expect(newPhone.getVisibleText('750 mg')).toBeVisible();
  await newPhone.openPath(`records/${recordId}/parts/coverage`);
  await newPhone.pressButton('Show Member number');
  await expect(newPhone.getVisibleText(MEDICAID_NUMBER)).toBeVisible();
});
