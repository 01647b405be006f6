import { randomUUID } from 'node:crypto';
import { getAcknowledgementStatus } from '@kinrelay/shared/staffPlans/acknowledgement';
import { buildAcknowledgement } from '@kinrelay/shared/test/staffPlanBuilders';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { createAssignedPlanFixture } from '../../../test/exportFixtures';
import {
  createReleasedSuccessorFixture,
  listAuditActions,
  listNotificationKinds,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import { fetchRecord, updateItemFixture } from '../../../test/recordFixtures';
import { promptAcknowledgements } from './promptAcknowledgements';

const server = await createTestServer();

describe('acknowledgement', () => {
  function sendAcknowledgement(client, planPath, record) {
    const { fingerprint } = buildAcknowledgement(record, record.staffPlans[0]);
    return client.put(`${planPath}/acknowledgement`, { fingerprint });
  }

  it('is visible to the owner, also on a lapsed subscription', async () => {
    const { owner, recordId, worker, planPath } = await createAssignedPlanFixture(server);
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    await sendAcknowledgement(worker, planPath, await fetchRecord(worker, recordId));

    const record = await fetchRecord(owner, recordId);
    const [plan] = record.staffPlans;
    expect(getAcknowledgementStatus(record, plan, plan.assignments[0])).toEqual({
      state: 'current',
      acknowledgedAt: '2027-03-01T12:00:00.000Z',
    });
  });

  it('returns 409 when the dose changed after the worker loaded the plan', async () => {
    const { owner, recordId, medicationId, worker, planPath } =
      await createAssignedPlanFixture(server);
    const staleRecord = await fetchRecord(worker, recordId);
    await updateItemFixture(owner, recordId, 'medications', medicationId, { dose: '750 mg' });

    const response = await sendAcknowledgement(worker, planPath, staleRecord);

    expect(response.json().code).toBe('staff_plan_fingerprint_stale');
  });

  it('returns 403 to the owner', async () => {
    const { owner, recordId, planPath } = await createAssignedPlanFixture(server);

    const response = await sendAcknowledgement(owner, planPath, await fetchRecord(owner, recordId));

    expect(response.statusCode).toBe(403);
  });

  it.each([
    [{ dose: '750 mg' }, ['staff_plan_assigned', 'staff_plan_changed']],
    [{ prescriber: 'Dr. Rao' }, ['staff_plan_assigned']],
  ])(
    'leaves the worker, after the change %j, with the notifications %j',
    async (fields, expectedKinds) => {
      const { owner, recordId, medicationId, worker, planPath } =
        await createAssignedPlanFixture(server);
      await sendAcknowledgement(worker, planPath, await fetchRecord(worker, recordId));
      await updateItemFixture(owner, recordId, 'medications', medicationId, fields);

      await Promise.all([
        promptAcknowledgements(server.dependencies),
        promptAcknowledgements(server.dependencies),
      ]);

      expect(await listNotificationKinds(server, worker)).toEqual(expectedKinds);
    }
  );
});

describe('shift notes', () => {
  function postNote(client, planPath, text, id = randomUUID()) {
    return client.post(`${planPath}/notes`, { id, text });
  }

  it('adds one note and one notification for a repeated request', async () => {
    const { owner, worker, planPath } = await createAssignedPlanFixture(server);
    const noteId = randomUUID();
    await postNote(worker, planPath, 'Ate well.', noteId);

    const response = await postNote(worker, planPath, 'Ate well.', noteId);

    expect(response.statusCode).toBe(201);
    expect((await owner.get(`${planPath}/notes`)).json().notes).toMatchObject([
      { text: 'Ate well.', authorName: 'Sofia Alvarez' },
    ]);
    expect(await listNotificationKinds(server, owner)).toEqual(['shift_note_added']);
  });

  it('refuses to replace the text of a note', async () => {
    const { worker, planPath } = await createAssignedPlanFixture(server);
    const noteId = randomUUID();
    await postNote(worker, planPath, 'He fell.', noteId);

    const response = await postNote(worker, planPath, 'All fine.', noteId);

    expect(response.statusCode).toBe(409);
  });

  it('returns 403 when a released successor writes a note', async () => {
    const { recordId, planPath } = await createAssignedPlanFixture(server);
    const successor = await createReleasedSuccessorFixture(server, recordId);

    expect((await postNote(successor, planPath, 'Hello')).statusCode).toBe(403);
  });

  it('audits a read by a worker', async () => {
    const { owner, recordId, worker, planPath } = await createAssignedPlanFixture(server);
    await postNote(owner, planPath, 'He slept badly.');

    await worker.get(`${planPath}/notes`);

    expect((await listAuditActions(server, recordId)).at(-1)).toBe('shift_note.viewed');
  });

  it('returns the oldest of 31 notes on the second page', async () => {
    const { owner, planPath } = await createAssignedPlanFixture(server);
    for (let index = 0; index < 31; index += 1) {
      await postNote(owner, planPath, `Note ${index}`);
    }
    const { nextCursor } = (await owner.get(`${planPath}/notes`)).json();

    const response = await owner.get(`${planPath}/notes?cursor=${nextCursor}`);

    expect(response.json()).toMatchObject({ notes: [{ text: 'Note 0' }], nextCursor: null });
  });

  it.each(['abc', '-1', '1e30'])('returns 400 for the cursor %s', async (cursor) => {
    const { owner, planPath } = await createAssignedPlanFixture(server);

    expect((await owner.get(`${planPath}/notes?cursor=${cursor}`)).statusCode).toBe(400);
  });
});
