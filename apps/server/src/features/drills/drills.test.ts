import { DAY_MS, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { uploadDocumentFixture } from '../../../test/documentFixtures';
import {
  createMemberFixture,
  createOwnerFixture,
  listNotificationKinds,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import { addItemFixture } from '../../../test/recordFixtures';

const server = await createTestServer();

async function createDrillFixture(plan = 'guardian') {
  const { owner, recordId } = await createOwnerFixture(server);
  await setSubscriptionFixture(server, owner, { plan });
  const successor = await createMemberFixture(server, recordId, { role: 'successor' });
  const listUrl = `/records/${recordId}/drills`;
  const startResponse = await owner.post(listUrl, { memberId: successor.memberId });
  const [drill] = (await owner.get(listUrl)).json();
  return {
    owner,
    successor,
    recordId,
    startResponse,
    listUrl,
    drillUrl: `${listUrl}/${drill?.id}`,
  };
}

it('returns 402 on the Family plan', async () => {
  const { startResponse } = await createDrillFixture('family');

  expect(startResponse.json().code).toBe('guardian_plan_required');
});

it('refuses a drill for a viewer', async () => {
  const { owner, recordId, listUrl } = await createDrillFixture();
  const viewer = await createMemberFixture(server, recordId);

  const response = await owner.post(listUrl, { memberId: viewer.memberId });

  expect(response.json().code).toBe('drill_successor_required');
});

it('refuses a second drill while one is waiting', async () => {
  const { owner, successor, listUrl } = await createDrillFixture();

  const response = await owner.post(listUrl, { memberId: successor.memberId });

  expect(response.json().code).toBe('drill_already_waiting');
});

it('previews medications and the title of the insurance card', async () => {
  const { owner, successor, recordId, drillUrl } = await createDrillFixture();
  await addItemFixture(owner, recordId, 'medications', { name: 'Lamotrigine', kind: 'scheduled' });
  await uploadDocumentFixture(owner, recordId, { category: 'insurance', title: 'Medicaid card' });
  await server.runJobs();

  const response = await successor.post(`${drillUrl}/preview`);

  expect(response.body).toContain('Lamotrigine');
  expect(response.body).toContain('Medicaid card');
});

it('previews only the first emergency contact', async () => {
  const { owner, successor, recordId, drillUrl } = await createDrillFixture();
  const contact = { kind: 'emergency', phone: '555-0100' };
  await addItemFixture(owner, recordId, 'contacts', {
    ...contact,
    name: 'Luis',
    callOrder: 'second',
  });
  await addItemFixture(owner, recordId, 'contacts', {
    ...contact,
    name: 'Rosa',
    callOrder: 'first',
  });

  const response = await successor.post(`${drillUrl}/preview`);

  expect(response.json().sections.firstCall.blocks.map((block) => block.title)).toEqual(['Rosa']);
});

it('adds nothing to the snapshot of the successor', async () => {
  const { successor, recordId, drillUrl } = await createDrillFixture();
  await successor.post(`${drillUrl}/preview`);

  const { forms, lists, recordKey } = (await successor.get(`/records/${recordId}`)).json();

  expect([forms, lists, recordKey.wrappedKey]).toEqual([{}, {}, null]);
});

it('closes the preview 30 minutes after it was opened', async () => {
  const { successor, drillUrl } = await createDrillFixture();
  await successor.post(`${drillUrl}/preview`);
  await server.advanceClock(30 * MINUTE_MS);

  const response = await successor.post(`${drillUrl}/preview`);

  expect(response.json().code).toBe('drill_closed');
});

it('closes a drill that was not opened within 14 days', async () => {
  const { successor, drillUrl } = await createDrillFixture();
  await server.advanceClock(14 * DAY_MS);

  const response = await successor.post(`${drillUrl}/preview`);

  expect(response.json().code).toBe('drill_closed');
});

it('returns 404 for the drill of another successor', async () => {
  const { recordId, drillUrl } = await createDrillFixture();
  const otherSuccessor = await createMemberFixture(server, recordId, { role: 'successor' });

  const response = await otherSuccessor.post(`${drillUrl}/preview`);

  expect(response.statusCode).toBe(404);
});

it('shows the owner which items were found', async () => {
  const { owner, successor, listUrl, drillUrl } = await createDrillFixture();
  await successor.post(`${drillUrl}/preview`);

  await successor.post(`${drillUrl}/result`, { foundItems: ['rescuePlan', 'consent'] });

  expect((await owner.get(listUrl)).json()).toMatchObject([
    { state: 'completed', year: 2027, confirmedItems: 2, foundItems: ['rescuePlan', 'consent'] },
  ]);
});

it('reminds the owner once when a year has passed with no drill', async () => {
  const { owner } = await createDrillFixture();
  await server.advanceClock(365 * DAY_MS);

  await server.runJobs();
  await server.runJobs();

  const kinds = await listNotificationKinds(server, owner);
  expect(kinds.filter((kind) => kind === 'drill_due')).toHaveLength(1);
});
