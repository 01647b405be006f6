import { describe, expect, it } from 'vitest';
import { buildDemoSnapshot } from '../../test/buildDemoSnapshot';
import { buildForm, buildId, buildList } from '../../test/buildRecordSnapshot';
import { getReadiness } from './readiness';

function buildReadyRecord(overrides = {}) {
  return buildDemoSnapshot({
    photoDocId: buildId(),
    members: [{ role: 'successor', state: 'active' }],
    ...overrides,
  });
}

function buildContacts(...kinds) {
  return { lists: { contacts: buildList(...kinds.map((kind) => ({ kind }))) } };
}

describe('getReadiness', () => {
  it('grants the badge to a complete record', () => {
    expect(getReadiness(buildReadyRecord()).badge).toBe(true);
  });

  it('accepts "None known" for allergies and medications', () => {
    const noneKnown = { items: [], isNoneKnown: true };

    const { badge } = getReadiness(
      buildReadyRecord({ lists: { allergies: noneKnown, medications: noneKnown } })
    );

    expect(badge).toBe(true);
  });

  it.each([
    ['Photo', { photoDocId: null }],
    [
      'Diagnosis',
      { forms: { identity: buildForm({ diagnosis: ' ', functionalSummary: 'Walks' }) } },
    ],
    ['Short summary', { forms: { identity: buildForm({ diagnosis: 'Autism' }) } }],
    ['Allergies', { lists: { allergies: buildList() } }],
    [
      'Medications',
      { lists: { medications: buildList({ name: 'Risperidone', isStopped: true }) } },
    ],
    ['Safety flags', { forms: { safety: buildForm({ elopement: false, choking: false }) } }],
    ['Emergency contact', buildContacts('pcp', 'pharmacy')],
    ['Primary care', buildContacts('emergency', 'pharmacy')],
    ['Pharmacy', buildContacts('emergency', 'pcp')],
    ['Health coverage', { lists: { coverage: buildList() } }],
    ['Successor', { members: [{ role: 'successor', state: 'invited' }] }],
  ])('withholds the badge when only "%s" is missing', (label, overrides) => {
    const { badge, checklist } = getReadiness(buildReadyRecord(overrides));

    expect(badge).toBe(false);
    expect(checklist.filter(({ isComplete }) => !isComplete)).toMatchObject([{ label }]);
  });
});
