import { SECTION_FIELDS } from '../sections/sectionFields';
import type { FieldDeclarations, FieldEntry, ValuesOf } from './fieldDeclarations';
import { ALLERGY_FIELDS } from './fields/allergyFields';
import { CONTACT_FIELDS } from './fields/contactFields';
import { COVERAGE_FIELDS } from './fields/coverageFields';
import { IDENTITY_FIELDS } from './fields/identityFields';
import { MEDICATION_FIELDS } from './fields/medicationFields';
import { PROTOCOL_FIELDS } from './fields/protocolFields';
import { SAFETY_FIELDS } from './fields/safetyFields';
import type { RecordScope } from './scopes';

export const SCOPE_FIELDS = {
  identity: IDENTITY_FIELDS,
  allergies: ALLERGY_FIELDS,
  medications: MEDICATION_FIELDS,
  protocols: PROTOCOL_FIELDS,
  safety: SAFETY_FIELDS,
  contacts: CONTACT_FIELDS,
  coverage: COVERAGE_FIELDS,
  ...SECTION_FIELDS,
} as const satisfies Record<RecordScope, FieldDeclarations>;

export type ScopeValues<Scope extends RecordScope> = ValuesOf<(typeof SCOPE_FIELDS)[Scope]>;

/** Returns the declarations of `scope` for code that treats every scope alike. */
export function getScopeFields(scope: RecordScope): FieldDeclarations {
  return SCOPE_FIELDS[scope];
}

/** Returns the fields of `scope` in display order, without a section's "Does not apply" flag. */
export function listContentFields(scope: RecordScope): FieldEntry[] {
  return Object.entries(getScopeFields(scope)).filter(([key]) => key !== 'isNotApplicable');
}
