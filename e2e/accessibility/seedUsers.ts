import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { seedDemoFamily } from '../../apps/server/dev/demo/seedDemoFamily';
import { createRecordFixture, setSubscriptionFixture } from '../../apps/server/test/fixtures';
import { addSuccessorFixture } from '../../apps/server/test/handoffFixtures';
import { addReminderFixture } from '../../apps/server/test/reminderFixtures';
import { createAccount } from '../support/accounts';

/**
 * Seeds the demo family, and adds a waiting drill, a shift note, an invitation, an open emergency
 * request, a release, an empty record and a reminder.
 */
export async function seedUsers(server) {
  const { recordId, ...family } = await seedDemoFamily(server.app, server.dependencies);
  const owner = { ...family.owner, ...server.createClient(family.owner.token) };
  const recordUrl = `/records/${recordId}`;
  const fetchRecord = async () => (await owner.get(recordUrl)).json();
  const postAs = (user, path, data) =>
    user.sendRequest({ method: 'POST', url: `${recordUrl}/${path}`, data });

  async function addSuccessor(displayName) {
    const fixture = await addSuccessorFixture(server, { owner, recordId });
    await fixture.successor.patch('/me', { displayName });
    return fixture;
  }

  const { members, staffPlans } = await fetchRecord();
  await setSubscriptionFixture(server, owner, { plan: 'guardian' });
  await postAs(family.owner, 'drills', {
    memberId: members.find(({ role }) => role === 'successor').id,
  });
  await setSubscriptionFixture(server, owner, { plan: 'family' });
  await postAs(family.worker, `staff-plans/${staffPlans[0].id}/notes`, {
    id: randomUUID(),
    text: 'A calm evening. He ate all of his dinner.',
  });

  const invitee = await createAccount(server, {
    displayName: 'Ana Reyes',
    email: 'ana@example.org',
  });
  await postAs(family.owner, 'members', {
    email: invitee.email,
    role: 'viewer',
    grants: ['diet:read'],
  });

  const request = await addSuccessor('Tomas Alvarez');
  await request.requestAccess();
  const release = await addSuccessor('Ruth Kowalski');
  await release.allowTransfer();
  await release.requestAccess();
  await release.decideRequest('approve');

  await expect
    .poll(async () => (await fetchRecord()).documents.map(({ scanState }) => scanState))
    .not.toContain('pending');
  return {
    record: await fetchRecord(),
    emptyRecordId: await createRecordFixture(owner, 'Elena Alvarez'),
    reminderId: await addReminderFixture(owner, recordId),
    users: {
      ...family,
      owner,
      invitee,
      requestingSuccessor: request.successor,
      releasedSuccessor: release.successor,
    },
  };
}
