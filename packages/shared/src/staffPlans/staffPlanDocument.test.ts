import { expect, it } from 'vitest';
import { DEMO_STAFF_PLAN } from '../../dev/demoStaffPlan';
import { buildMemberPermissions, buildRecordSnapshot } from '../../test/buildRecordSnapshot';
import { buildMarkedSnapshot, CIPHERTEXT, listMarkers } from '../../test/exportBuilders';
import { filterRecordContent } from '../members/filterRecordContent';
import { buildStaffPlanDocument } from './staffPlanDocument';

const permissions = buildMemberPermissions({ grants: ['staffPlan'] });
const ownerRecord = buildMarkedSnapshot();
const workerRecord = {
  ...ownerRecord,
  ...filterRecordContent(permissions, ownerRecord),
  permissions,
};

function buildDocument(record) {
  return buildStaffPlanDocument(record, DEMO_STAFF_PLAN, '2027-03-01');
}

it('shows exactly the text that the staffPlan grant reveals', () => {
  expect(listMarkers(buildDocument(ownerRecord))).toEqual(listMarkers(workerRecord));
});

it('is the same in the preview of the owner as for the worker', () => {
  expect(buildDocument(ownerRecord)).toEqual(buildDocument(workerRecord));
});

it.each([CIPHERTEXT, '<benefits.', '<trust.', '<coverage.'])('never contains %s', (text) => {
  expect(JSON.stringify(buildDocument(ownerRecord))).not.toContain(text);
});

it('puts dangers first, also while they are unanswered', () => {
  const { sections } = buildDocument(buildRecordSnapshot());

  expect(sections.slice(0, 6).map((section) => section.key)).toEqual([
    'allergies',
    'protocols',
    'safety',
    'tasks',
    'restrictions',
    'contacts',
  ]);
});
