import { randomUUID } from 'node:crypto';
import { DEMO_STAFF_PLAN } from '@kinrelay/shared/dev/demoStaffPlan';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  createAssignedPlanFixture,
  createStaffPlanFixture,
  fetchPdfText,
} from '../../../test/exportFixtures';
import {
  createOwnerFixture,
  createReleasedSuccessorFixture,
  listAuditActions,
  listNotificationKinds,
  setSubscriptionFixture,
  createMemberFixture,
} from '../../../test/fixtures';
import { fetchRecord } from '../../../test/recordFixtures';

const server = await createTestServer();

function putPlan(client, planPath, overrides, baseVersion = 1) {
  return client.put(planPath, { fields: { ...DEMO_STAFF_PLAN, ...overrides }, baseVersion });
}

async function fetchGrants(client, recordId) {
  return (await fetchRecord(client, recordId)).permissions.grants;
}

describe('saving', () => {
  it('applies a repeated request once', async () => {
    const { owner, recordId, planPath } = await createAssignedPlanFixture(server);
    await putPlan(owner, planPath, { title: 'Sundays' });

    const response = await putPlan(owner, planPath, { title: 'Sundays' });

    expect(response.statusCode).toBe(204);
    expect((await fetchRecord(owner, recordId)).staffPlans).toMatchObject([
      { version: 2, fields: { title: 'Sundays' } },
    ]);
  });

  it('returns 409 with the current version for a stale baseVersion', async () => {
    const { owner, planPath } = await createAssignedPlanFixture(server);
    await putPlan(owner, planPath, { title: 'Sundays' });

    const response = await putPlan(owner, planPath, { title: 'Mondays' });

    expect(response.json()).toMatchObject({
      code: 'staff_plan_version_conflict',
      details: { version: 2 },
    });
  });

  it.each([
    ['a blank title', { title: '  ' }, 'fields.title'],
    ['U+0000', { restrictions: 'a\0' }, 'fields.restrictions'],
    [
      'a repeated task id',
      { tasks: [DEMO_STAFF_PLAN.tasks[0], DEMO_STAFF_PLAN.tasks[0]] },
      'fields.tasks',
    ],
  ])('returns 400 for %s', async (_description, overrides, expectedField) => {
    const { owner, planPath } = await createAssignedPlanFixture(server);

    const response = await putPlan(owner, planPath, overrides);

    expect(response.json().details.field).toBe(expectedField);
  });

  it('refuses a 21st plan', async () => {
    const { owner, recordId } = await createOwnerFixture(server);
    for (let index = 0; index < 20; index += 1) {
      await createStaffPlanFixture(owner, recordId);
    }

    const response = await putPlan(
      owner,
      `/records/${recordId}/staff-plans/${randomUUID()}`,
      {},
      0
    );

    expect(response.json().code).toBe('staff_plan_limit_reached');
  });

  it('refuses the id of a plan in another record', async () => {
    const other = await createAssignedPlanFixture(server);
    const { owner, recordId } = await createOwnerFixture(server);

    const response = await putPlan(owner, other.planPath.replace(other.recordId, recordId), {});

    expect(response.json().code).toBe('id_already_used');
  });

  it('returns 403 to a worker', async () => {
    const { worker, planPath } = await createAssignedPlanFixture(server);

    expect((await putPlan(worker, planPath, { title: 'Mine' })).statusCode).toBe(403);
  });

  it('returns 402 on a lapsed subscription', async () => {
    const { owner, planPath } = await createAssignedPlanFixture(server);
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    expect((await putPlan(owner, planPath, { title: 'Sundays' })).statusCode).toBe(402);
  });
});

describe('assigning', () => {
  it('adds only the staffPlan grant', async () => {
    const { worker, recordId } = await createAssignedPlanFixture(server);

    expect(await fetchGrants(worker, recordId)).toEqual(['staffPlan']);
  });

  it('does not change the grants of other members', async () => {
    const { owner, recordId, worker } = await createAssignedPlanFixture(server);
    const viewer = await createMemberFixture(server, recordId, { grants: ['diet:read'] });
    const planPath = await createStaffPlanFixture(owner, recordId);

    await owner.put(`${planPath}/assignments/${worker.memberId}`, {});

    expect(await fetchGrants(viewer, recordId)).toEqual(['diet:read']);
  });

  it('notifies the worker once for a repeated request', async () => {
    const { owner, worker, planPath } = await createAssignedPlanFixture(server);

    await owner.put(`${planPath}/assignments/${worker.memberId}`, {});

    expect(await listNotificationKinds(server, worker)).toEqual(['staff_plan_assigned']);
  });

  it('returns 404 for a member of another record', async () => {
    const { owner, planPath } = await createAssignedPlanFixture(server);
    const other = await createAssignedPlanFixture(server);

    const response = await owner.put(`${planPath}/assignments/${other.worker.memberId}`, {});

    expect(response.json().code).toBe('member_not_found');
  });

  it('removes the grant with the last assignment, also on a lapsed subscription', async () => {
    const { owner, recordId, worker, planPath } = await createAssignedPlanFixture(server);
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    await owner.delete(`${planPath}/assignments/${worker.memberId}`);

    expect(await fetchGrants(worker, recordId)).toEqual([]);
  });

  it('removes the grant when the plan is deleted', async () => {
    const { owner, recordId, worker, planPath } = await createAssignedPlanFixture(server);

    await owner.delete(planPath);

    expect(await fetchGrants(worker, recordId)).toEqual([]);
  });

  it('keeps the grant while another plan is assigned', async () => {
    const { owner, recordId, worker, planPath } = await createAssignedPlanFixture(server);
    const secondPlanPath = await createStaffPlanFixture(owner, recordId);
    await owner.put(`${secondPlanPath}/assignments/${worker.memberId}`, {});

    await owner.delete(planPath);

    expect(await fetchGrants(worker, recordId)).toEqual(['staffPlan']);
  });
});

describe('reading', () => {
  it('shows a worker only their own plan and assignment', async () => {
    const { owner, recordId, worker, planPath } = await createAssignedPlanFixture(server);
    const otherWorker = await createMemberFixture(server, recordId);
    await owner.put(`${planPath}/assignments/${otherWorker.memberId}`, {});
    await createStaffPlanFixture(owner, recordId, { title: 'Sundays' });

    const { staffPlans } = await fetchRecord(worker, recordId);

    expect(staffPlans).toMatchObject([
      { fields: { title: 'Friday evening respite' }, assignments: [{ memberId: worker.memberId }] },
    ]);
  });

  it('shows every plan to a released successor', async () => {
    const { recordId } = await createAssignedPlanFixture(server);
    const successor = await createReleasedSuccessorFixture(server, recordId);

    expect((await fetchRecord(successor, recordId)).staffPlans).toHaveLength(1);
  });

  it('omits the assignment of a revoked member', async () => {
    const { owner, recordId, worker } = await createAssignedPlanFixture(server);

    await owner.delete(`/records/${recordId}/members/${worker.memberId}`);

    expect((await fetchRecord(owner, recordId)).staffPlans).toMatchObject([{ assignments: [] }]);
  });

  it('prints the plan on a lapsed subscription and audits the download', async () => {
    const { owner, recordId, worker, planPath } = await createAssignedPlanFixture(server);
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });

    const text = await fetchPdfText(worker, `${planPath}/pdf`);

    expect(text).toContain('1. Meet the van');
    expect(await listAuditActions(server, recordId)).toContain('staff_plan.downloaded');
  });

  it.each(['pdf', 'notes'])(
    'returns 404 for the %s of a plan that is not assigned',
    async (resource) => {
      const { owner, recordId, worker } = await createAssignedPlanFixture(server);
      const otherPlanPath = await createStaffPlanFixture(owner, recordId);

      const response = await worker.get(`${otherPlanPath}/${resource}`);

      expect(response.json().code).toBe('staff_plan_not_found');
    }
  );
});
