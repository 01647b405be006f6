import { describe, expect, it } from 'vitest';
import { formatFieldValue, getItemSummary, getItemTitle } from './formatFields';
import { SCOPE_FIELDS } from './scopeFields';

const CIPHERTEXT = `v1.1.${'a'.repeat(40)}`;

describe('formatFieldValue', () => {
  it.each([
    ['identity', 'dob', '2009-03-01', 'March 1, 2009'],
    ['identity', 'timeZone', 'America/New_York', 'New York (America)'],
    ['safety', 'choking', false, 'No'],
    ['safety', 'choking', null, ''],
    ['diet', 'foodTexture', 'level_5', 'Minced and moist (IDDSI 5)'],
    ['medications', 'dose', '.25 mg', '.25 mg'],
    ['coverage', 'memberIdEnc', CIPHERTEXT, '••••••••'],
  ])('formats %s.%s value %s as "%s"', (scope, key, value, expectedText) => {
    expect(formatFieldValue(SCOPE_FIELDS[scope][key], value)).toBe(expectedText);
  });

  it('masks a sensitive value inside a group row', () => {
    const rows = [{ id: '1', name: 'Tablet', passcode: CIPHERTEXT }];

    expect(formatFieldValue(SCOPE_FIELDS.communication.communicationAids, rows)).toBe(
      'Device or app: Tablet · Unlock code: ••••••••'
    );
  });
});

describe('getItemTitle', () => {
  it('names coverage by its kind when it has no insurer', () => {
    expect(getItemTitle('coverage', { kind: 'medicaid' })).toBe('Medicaid');
  });
});

describe('getItemSummary', () => {
  it.each([
    [{ kind: 'scheduled', dose: '500 mg', schedule: '8 AM' }, '500 mg · 8 AM'],
    [{ kind: 'as_needed', dose: '325 mg' }, '325 mg · As needed'],
    [{ kind: 'tapering', dose: '100 mg' }, 'Tapering'],
    [
      { kind: 'scheduled', dose: '1 mg', isStopped: true, stoppedOn: '2026-05-02' },
      'Stopped May 2, 2026',
    ],
  ])('summarizes the medication %j as "%s"', (fields, expectedSummary) => {
    expect(getItemSummary('medications', fields)).toBe(expectedSummary);
  });
});
