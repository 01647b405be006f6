import { DEMO_STAFF_PLAN } from '../dev/demoStaffPlan';
import { createFingerprint } from '../src/exports/fingerprints';
import { listStaffPlanParts } from '../src/staffPlans/acknowledgement';
import { buildId } from './buildRecordSnapshot';

export function buildStaffPlan(overrides = {}) {
  return { id: buildId(), version: 1, fields: DEMO_STAFF_PLAN, assignments: [], ...overrides };
}

export function buildAssignment(overrides = {}) {
  return { memberId: buildId(), memberName: 'James Okafor', acknowledgement: null, ...overrides };
}

/** Builds the acknowledgement of a worker who read `plan` while the record was `record`. */
export function buildAcknowledgement(record, plan) {
  return {
    at: '2027-03-01T12:00:00.000Z',
    fingerprint: createFingerprint(listStaffPlanParts(record, plan.fields)),
  };
}
