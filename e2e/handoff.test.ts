import { DAY_MS, HOUR_MS } from '@kinrelay/shared/common/dates';
import { expect } from '@playwright/test';
import { listAuditActions, setSubscriptionFixture } from '../apps/server/test/fixtures';
import { createHandoffFixture, getFutureTimestamp } from '../apps/server/test/handoffFixtures';
import { addItemFixture } from '../apps/server/test/recordFixtures';
import { submitEmailedCode } from './support/accounts';
import { armCheckInRule, waitForWindowStart } from './support/handoff';
import { test } from './support/test';

async function createFixture(server) {
  const fixture = await createHandoffFixture(server);
  await addItemFixture(fixture.owner, fixture.recordId, 'medications', {
    name: 'Levetiracetam',
    dose: '500 mg',
    kind: 'scheduled',
  });
  return fixture;
}

async function expectEmail(server, { email }, expectedSubject) {
  const listSubjects = async () => (await server.listMessages(email)).map(({ subject }) => subject);
  await expect.poll(listSubjects).toContain(expectedSubject);
}

async function expectMedicationsReadable(phone, recordId) {
  await phone.openPath(`records/${recordId}/parts/medications`);
  await expect(phone.getVisibleText('Levetiracetam')).toBeVisible();
}

test('check 6: a missed check-in turns pending, then releases after 48 hours', async ({
  server,
  openPhone,
}) => {
  const { owner, successor, recordId, getRule } = await createFixture(server);
  await armCheckInRule(await openPhone(owner), recordId, { intervalDays: 7, graceDays: 2 });

  await server.advanceClock(10 * DAY_MS);

  await expectEmail(server, owner, 'Final notice: check in within 48 hours');
  expect((await getRule('missed_checkin')).state).toBe('pending');
  const successorPhone = await openPhone(successor, `records/${recordId}`);
  await expect(successorPhone.getVisibleText('Maria Alvarez has missed a check-in')).toBeVisible();

  await waitForWindowStart(server);
  await server.advanceClock(48 * HOUR_MS);

  await expectEmail(server, successor, 'You can now read Daniel Alvarez’s record');
  await expectMedicationsReadable(successorPhone, recordId);
});

test('check 7: a denied emergency request leaves the preview and two audit events', async ({
  server,
  openPhone,
}) => {
  const { owner, successor, recordId, getSnapshot } = await createFixture(server);
  const setUpEventCount = (await listAuditActions(server, recordId)).length;
  await server.advanceClock(HOUR_MS);
  const successorPhone = await openPhone(successor, `records/${recordId}`);

  await successorPhone
    .getByRole('textbox', { name: 'Why do you need access?' })
    .fill('I cannot reach Mom.');
  await successorPhone.pressButton('Request emergency access');
  await submitEmailedCode(successorPhone, server, /^Send a code/, successor.secondEmail);
  await expect(successorPhone.getVisibleText('Waiting for Maria Alvarez')).toBeVisible();
  const ownerPhone = await openPhone(owner);
  await ownerPhone.pressButton('Review request');
  await expect(ownerPhone.getVisibleText('I cannot reach Mom.')).toBeVisible();
  await ownerPhone.pressButton('Deny');
  await expect(ownerPhone.getVisibleText('Request denied.')).toBeVisible();

  await successorPhone.openPath(`records/${recordId}`);
  await expect(successorPhone.getVisibleText('was denied')).toBeVisible();
  expect((await getSnapshot(successor)).lists).toEqual({});
  expect((await listAuditActions(server, recordId)).slice(setUpEventCount)).toEqual([
    'emergency_request.created',
    'emergency_request.denied',
  ]);
});

test('scheduled rule releases at releaseAt', async ({ server, openPhone }) => {
  const { owner, successor, recordId, getRule, isReleased } = await createFixture(server);
  const phone = await openPhone(owner, `records/${recordId}/handoff`);
  await phone.pressButton('Scheduled date, Off');
  await phone.pressButton('Date, Choose a date');
  await phone.getByLabel('Date picker').fill(getFutureTimestamp(server, 20 * DAY_MS).slice(0, 10));
  await phone.pressButton('Use this date');
  await phone.pressButton('Save rule');
  await expect(phone.getByRole('button', { name: /^Scheduled date, On / })).toBeVisible();
  const { releaseAt } = await getRule('scheduled');

  await server.advanceClock(new Date(releaseAt) - server.clock.now() - HOUR_MS);

  await expectEmail(server, owner, 'Sofia Alvarez gets access to Daniel Alvarez’s record soon');
  expect(await isReleased()).toBe(false);

  await server.advanceClock(HOUR_MS);

  await expectEmail(server, owner, 'Sofia Alvarez can now read Daniel Alvarez’s record');
  await expectMedicationsReadable(await openPhone(successor), recordId);
});

test('unanswered emergency request releases after 72 hours', async ({ server, openPhone }) => {
  const { successor, recordId, requestAccess, isReleased } = await createFixture(server);
  await requestAccess();
  await waitForWindowStart(server);

  await server.advanceClock(71 * HOUR_MS);

  expect(await isReleased()).toBe(false);

  await server.advanceClock(HOUR_MS);

  await expectEmail(server, successor, 'You can now read Daniel Alvarez’s record');
  await expectMedicationsReadable(await openPhone(successor), recordId);
});

test('check-in and denial succeed on a lapsed plan', async ({ server, openPhone }) => {
  const { owner, armRule, requestAccess, getRule, getRequest } = await createFixture(server);
  await armRule();
  await setSubscriptionFixture(server, owner, { status: 'lapsed' });
  await server.advanceClock(10 * DAY_MS);
  await expectEmail(server, owner, 'Final notice: check in within 48 hours');
  await requestAccess();
  const phone = await openPhone(owner, 'check-in');

  await phone.pressButton('I’m here');
  await expect(phone.getVisibleText('You are checked in')).toBeVisible();
  await phone.pressButton('Review request');
  await phone.pressButton('Deny');

  await expect(phone.getVisibleText('Request denied.')).toBeVisible();
  expect((await getRule('missed_checkin')).state).toBe('armed');
  expect((await getRequest()).state).toBe('denied');
});

test('released successor takes ownership on a lapsed plan', async ({ server, openPhone }) => {
  const { owner, successor, recordId, getSnapshot, ...fixture } = await createFixture(server);
  await fixture.allowTransfer();
  await setSubscriptionFixture(server, owner, { status: 'lapsed' });
  await fixture.requestAccess();
  await fixture.decideRequest('approve');
  const phone = await openPhone(successor, `records/${recordId}`);

  await phone.pressButton('Take ownership');
  await phone.pressButton('Ask to take ownership');
  await expect(phone.getVisibleText('You asked to take ownership')).toBeVisible();
  await waitForWindowStart(server);
  await server.advanceClock(7 * DAY_MS);

  await expectEmail(server, successor, 'You now own Daniel Alvarez’s record');
  await phone.openPath('home');
  await expect(phone.getByRole('button', { name: 'Name the next successor' })).toBeVisible();
  await expect
    .poll(() => getSnapshot(successor))
    .toMatchObject({
      permissions: { role: 'owner', isPlanLapsed: false },
      documents: [{ title: expect.stringMatching(/letter of intent/i) }],
    });
});
