import { randomUUID } from 'node:crypto';
import { DEMO_STAFF_PLAN } from '@kinrelay/shared/dev/demoStaffPlan';
import { extractText } from 'unpdf';
import { createMemberFixture, createOwnerFixture } from './fixtures';
import { addItemFixture } from './recordFixtures';

/** Returns the text of each page, with every run of white space as one space. */
export async function extractPdfPages(content) {
  const { text } = await extractText(new Uint8Array(content));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export async function fetchPdfText(client, url) {
  const response = await client.get(url);
  return (await extractPdfPages(response.rawPayload)).join(' ');
}

/** Creates an owner whose record has one medication, at 500 mg. */
export async function createMedicationRecordFixture(server) {
  const { owner, recordId } = await createOwnerFixture(server);
  const medicationId = await addItemFixture(owner, recordId, 'medications', {
    name: 'Levetiracetam',
    kind: 'scheduled',
    dose: '500 mg',
    schedule: '8 AM and 8 PM',
  });
  return { owner, recordId, medicationId };
}

/** Returns the API path of a new plan. */
export async function createStaffPlanFixture(owner, recordId, overrides = {}) {
  const planPath = `/records/${recordId}/staff-plans/${randomUUID()}`;
  await owner.put(planPath, { fields: { ...DEMO_STAFF_PLAN, ...overrides }, baseVersion: 0 });
  return planPath;
}

/** Adds a plan to `createMedicationRecordFixture`, assigned to a viewer who has no other grant. */
export async function createAssignedPlanFixture(server) {
  const fixture = await createMedicationRecordFixture(server);
  const planPath = await createStaffPlanFixture(fixture.owner, fixture.recordId);
  const worker = await createMemberFixture(server, fixture.recordId);
  await fixture.owner.put(`${planPath}/assignments/${worker.memberId}`, {});
  return { ...fixture, planPath, worker };
}
