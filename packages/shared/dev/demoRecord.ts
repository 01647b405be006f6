import type { ScopeValues } from '../src/records/scopeFields';
import type { FormScope, ListScope, RecordScope } from '../src/records/scopes';
import { buildDemoCareSections } from './demoCareSections';
import { buildDemoIdentity, buildDemoLists, DEMO_SAFETY } from './demoEssentials';
import { buildDemoPlanningSections } from './demoPlanningSections';
import { getDemoRowId } from './demoValues';

export interface DemoRecord {
  forms: { [Scope in FormScope]: ScopeValues<Scope> };
  lists: { [Scope in ListScope]: ScopeValues<Scope>[] };
}

export interface DemoSensitiveValue {
  scope: RecordScope;
  /** Index into `DemoRecord.lists[scope]`, for a list scope. */
  itemIndex?: number;
  /** Set when `fieldKey` is in a row of a group field. */
  group?: { key: string; rowId: string };
  fieldKey: string;
  plaintext: string;
}

const FIRST_ROW_ID = getDemoRowId(0);

/** These are absent from `buildDemoRecord` because they must be encrypted with the record key. */
export const DEMO_SENSITIVE_VALUES: DemoSensitiveValue[] = [
  { scope: 'coverage', itemIndex: 0, fieldKey: 'memberIdEnc', plaintext: '104 882 731' },
  { scope: 'coverage', itemIndex: 1, fieldKey: 'memberIdEnc', plaintext: 'PMH840127733' },
  { scope: 'coverage', itemIndex: 1, fieldKey: 'group', plaintext: 'G-55120' },
  {
    scope: 'communication',
    group: { key: 'communicationAids', rowId: FIRST_ROW_ID },
    fieldKey: 'passcode',
    plaintext: '2580',
  },
  {
    scope: 'benefits',
    group: { key: 'programs', rowId: FIRST_ROW_ID },
    fieldKey: 'caseNumber',
    plaintext: '23S1847D90412',
  },
  { scope: 'guardianship', fieldKey: 'caseNumber', plaintext: 'P-004417' },
  {
    scope: 'trust',
    group: { key: 'trusts', rowId: FIRST_ROW_ID },
    fieldKey: 'accountNumbers',
    plaintext: 'Checking 7700 4419 02',
  },
  { scope: 'trust', fieldKey: 'ableAccountNumber', plaintext: '9100-228-47' },
  {
    scope: 'living',
    group: { key: 'residences', rowId: FIRST_ROW_ID },
    fieldKey: 'entryInstructions',
    plaintext: 'Side door keypad 4417',
  },
];

/** Returns an invented record whose dates are relative to `today`, a `YYYY-MM-DD` string. */
export function buildDemoRecord(today: string): DemoRecord {
  return {
    forms: {
      identity: buildDemoIdentity(today),
      safety: DEMO_SAFETY,
      ...buildDemoCareSections(today),
      ...buildDemoPlanningSections(today),
    },
    lists: buildDemoLists(today),
  };
}
