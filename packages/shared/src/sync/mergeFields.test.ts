import { describe, expect, it } from 'vitest';
import { mergeFields } from './mergeFields';

function mergeVersions({ base, current, edited }) {
  const conflicts = [];
  const fields = mergeFields(current, { baseFields: base, fields: edited }, (conflict) => {
    conflicts.push(conflict);
    return 'current';
  });
  return { fields, conflicts };
}

function mergeSteps({ base, current, edited }) {
  const { fields, conflicts } = mergeVersions({
    base: { steps: base },
    current: { steps: current },
    edited: { steps: edited },
  });
  return { steps: fields.steps, conflicts };
}

describe('fields', () => {
  it('keeps the current value of a field that the editor sent unchanged', () => {
    const result = mergeVersions({
      base: { dose: '100' },
      current: { dose: '150' },
      edited: { dose: '100' },
    });

    expect(result).toEqual({ fields: { dose: '150' }, conflicts: [] });
  });

  it('accepts the same change from both sides', () => {
    const result = mergeVersions({
      base: { dose: '100' },
      current: { dose: '150' },
      edited: { dose: '150' },
    });

    expect(result.conflicts).toEqual([]);
  });

  it('treats a missing base value and empty text as the same', () => {
    const result = mergeVersions({ base: {}, current: { dose: '' }, edited: { dose: '150' } });

    expect(result).toEqual({ fields: { dose: '150' }, conflicts: [] });
  });

  it('treats "No" as an answer that conflicts with "Yes"', () => {
    const result = mergeVersions({
      base: {},
      current: { choking: false },
      edited: { choking: true },
    });

    expect(result.conflicts).toEqual([
      { fieldKey: 'choking', currentValue: false, editedValue: true },
    ]);
  });
});

describe('groups', () => {
  const first = { id: 'first', dose: '100' };
  const second = { id: 'second', dose: '50' };
  const third = { id: 'third', dose: '25' };

  it('keeps the rows that each side added', () => {
    const result = mergeSteps({ base: [first], current: [first, second], edited: [first, third] });

    expect(result).toEqual({ steps: [first, second, third], conflicts: [] });
  });

  it('merges different fields of one row', () => {
    const result = mergeSteps({
      base: [first],
      current: [{ ...first, dose: '150' }],
      edited: [{ ...first, schedule: '8 AM' }],
    });

    expect(result).toEqual({
      steps: [{ id: 'first', dose: '150', schedule: '8 AM' }],
      conflicts: [],
    });
  });

  it('reports one field of a row that both sides changed', () => {
    const result = mergeSteps({
      base: [first],
      current: [{ ...first, dose: '150' }],
      edited: [{ ...first, dose: '125' }],
    });

    expect(result.conflicts).toEqual([
      {
        groupKey: 'steps',
        rowId: 'first',
        fieldKey: 'dose',
        currentValue: '150',
        editedValue: '125',
      },
    ]);
  });

  it('removes the rows that each side removed', () => {
    const result = mergeSteps({
      base: [first, second, third],
      current: [second, third],
      edited: [first, third],
    });

    expect(result).toEqual({ steps: [third], conflicts: [] });
  });

  it('reports the removal of a row that the other side changed', () => {
    const changedRow = { ...first, dose: '150' };

    const result = mergeSteps({ base: [first], current: [changedRow], edited: [] });

    expect(result.conflicts).toEqual([
      { fieldKey: 'steps', rowId: 'first', currentValue: [changedRow], editedValue: null },
    ]);
  });

  it('reports a change to a row that the other side removed', () => {
    const changedRow = { ...first, dose: '125' };

    const result = mergeSteps({ base: [first], current: null, edited: [changedRow] });

    expect(result.conflicts).toEqual([
      { fieldKey: 'steps', rowId: 'first', currentValue: null, editedValue: [changedRow] },
    ]);
  });

  it.each([
    ['the editor', { current: [first, second, third], edited: [second, first] }],
    ['the other side', { current: [second, first], edited: [first, second, third] }],
  ])('keeps the order that %s chose', (_title, versions) => {
    const result = mergeSteps({ base: [first, second], ...versions });

    expect(result.steps).toEqual([second, first, third]);
  });
});
