import { describe, expect, it } from 'vitest';
import { buildForm, buildList, buildMemberPermissions } from '../../test/buildRecordSnapshot';
import { filterFields, filterRecordContent } from './filterRecordContent';

const sheetPermissions = buildMemberPermissions({ grants: ['emergencySheet'] });
const staffPermissions = buildMemberPermissions({ grants: ['staffPlan'] });

describe('filterFields', () => {
  it.each([
    { canReadSensitive: false, expected: { kind: 'medicaid' } },
    { canReadSensitive: true, expected: { kind: 'medicaid', memberIdEnc: 'v1.1.ciphertext' } },
  ])(
    'applies canReadSensitive $canReadSensitive to a granted scope',
    ({ canReadSensitive, expected }) => {
      const permissions = buildMemberPermissions({ grants: ['coverage:read'], canReadSensitive });

      const fields = filterFields(permissions, 'coverage', {
        kind: 'medicaid',
        memberIdEnc: 'v1.1.ciphertext',
      });

      expect(fields).toEqual(expected);
    }
  );

  it('omits the former dose of a tapering medication from the emergency sheet', () => {
    const fields = filterFields(sheetPermissions, 'medications', {
      kind: 'tapering',
      dose: '150 mg',
    });

    expect(fields).toEqual({ kind: 'tapering' });
  });

  it('gives a staff plan only the flag of a section that does not apply', () => {
    const fields = filterFields(staffPermissions, 'diet', {
      isNotApplicable: true,
      mealInstructions: 'Earlier text',
    });

    expect(fields).toEqual({ isNotApplicable: true });
  });
});

describe('filterRecordContent', () => {
  it('omits benefits and trust from a staff plan', () => {
    const forms = {
      benefits: buildForm({ isNotApplicable: true }),
      trust: buildForm({ isNotApplicable: false }),
    };

    expect(filterRecordContent(staffPermissions, { forms, lists: {} }).forms).toEqual({});
  });

  it('omits stopped medications from the emergency sheet', () => {
    const medications = buildList({ name: 'Lamotrigine' }, { name: 'Valproate', isStopped: true });

    const { lists } = filterRecordContent(sheetPermissions, { forms: {}, lists: { medications } });

    expect(lists.medications.items.map(({ fields }) => fields.name)).toEqual(['Lamotrigine']);
  });
});
