import { describe, expect, it } from 'vitest';
import { getFieldChanges } from './fieldChanges';

const MEDICATION = { name: 'Lamotrigine', kind: 'scheduled', dose: '150 mg', schedule: '8 AM' };

describe('getFieldChanges', () => {
  it('keeps the base value of the draft when the saved value has changed since', () => {
    const draft = { fields: { dose: '125 mg' }, baseFields: { dose: '100 mg' } };

    expect(getFieldChanges('medications', MEDICATION, draft)).toEqual({
      fields: { dose: '125 mg' },
      baseFields: { dose: '100 mg' },
    });
  });

  it('omits a field that was typed back to its base value', () => {
    const draft = { fields: { dose: '100 mg' }, baseFields: { dose: '100 mg' } };

    expect(getFieldChanges('medications', MEDICATION, draft).fields).toEqual({});
  });

  it('clears the fields that no longer apply', () => {
    const draft = { fields: { kind: 'as_needed' }, baseFields: { kind: 'scheduled' } };

    expect(getFieldChanges('medications', MEDICATION, draft).fields).toEqual({
      kind: 'as_needed',
      schedule: null,
    });
  });

  it('drops empty group rows', () => {
    const draft = {
      fields: { equipment: [{ id: '1', name: 'Helmet' }, { id: '2' }] },
      baseFields: {},
    };

    expect(getFieldChanges('living', {}, draft).fields).toEqual({
      equipment: [{ id: '1', name: 'Helmet' }],
    });
  });
});
