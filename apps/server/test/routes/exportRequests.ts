import { randomUUID } from 'node:crypto';
import { createFingerprint } from '@kinrelay/shared/exports/fingerprints';
import { listStaffPlanParts } from '@kinrelay/shared/staffPlans/acknowledgement';
import { fetchRecord } from '../recordFixtures';

const PLAN_PATH = '/records/:recordId/staff-plans/:planId';
const PLAN_FIELDS = {
  title: 'Friday respite',
  schedule: '4 PM to 9 PM',
  tasks: [
    { id: randomUUID(), description: 'Dinner', time: '', assistanceLevel: null, instructions: '' },
  ],
  restrictions: 'No driving.',
};

/** The plan is assigned to the viewer. */
async function createPlanRequest({ owner, recordPath, memberIds }) {
  const planId = randomUUID();
  const planPath = `${recordPath}/staff-plans/${planId}`;
  await owner.put(planPath, { fields: PLAN_FIELDS, baseVersion: 0 });
  await owner.put(`${planPath}/assignments/${memberIds.viewer}`);
  return { params: { planId } };
}

async function createAssignmentRequest(circle) {
  const { params } = await createPlanRequest(circle);
  return { params: { ...params, memberId: circle.memberIds.viewer } };
}

/** Valid requests to the routes of printing, exports, the audit log and staff plans. */
export const EXPORT_REQUESTS = {
  'GET /records/:recordId/emergency-sheet/pdf': () => ({}),
  'GET /records/:recordId/emergency-sheet/last-print': () => ({}),
  'DELETE /records/:recordId/emergency-sheet/last-print': () => ({}),
  'GET /records/:recordId/letter/pdf': () => ({}),
  'POST /records/:recordId/review': () => ({}),
  'GET /records/:recordId/archive': () => ({}),
  'GET /records/:recordId/audit/actors': () => ({}),
  'GET /records/:recordId/audit/export': () => ({}),
  'GET /records/:recordId/audit/events': async ({ owner, recordPath }) => ({
    query: {
      cursor: (await owner.get(`${recordPath}/audit/events`)).json().events[0].id,
      actorId: owner.id,
      kind: 'edit',
      fromDate: '2027-01-01',
      toDate: '2027-12-31',
      timeZone: 'America/Chicago',
    },
  }),
  [`PUT ${PLAN_PATH}`]: async (circle) => ({
    ...(await createPlanRequest(circle)),
    body: { fields: { ...PLAN_FIELDS, title: 'Saturday respite' }, baseVersion: 1 },
  }),
  [`DELETE ${PLAN_PATH}`]: createPlanRequest,
  [`GET ${PLAN_PATH}/pdf`]: createPlanRequest,
  [`PUT ${PLAN_PATH}/assignments/:memberId`]: createAssignmentRequest,
  [`DELETE ${PLAN_PATH}/assignments/:memberId`]: createAssignmentRequest,
  [`PUT ${PLAN_PATH}/acknowledgement`]: async (circle) => {
    const parts = listStaffPlanParts(await fetchRecord(circle.owner, circle.recordId), PLAN_FIELDS);
    return {
      ...(await createPlanRequest(circle)),
      body: { fingerprint: createFingerprint(parts) },
    };
  },
  [`GET ${PLAN_PATH}/notes`]: async (circle) => ({
    ...(await createPlanRequest(circle)),
    query: { cursor: 1_000_000 },
  }),
  [`POST ${PLAN_PATH}/notes`]: async (circle) => ({
    ...(await createPlanRequest(circle)),
    body: { id: randomUUID(), text: 'A calm evening.' },
  }),
};
