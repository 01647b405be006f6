export const LIST_SCOPES = [
  'allergies',
  'medications',
  'protocols',
  'contacts',
  'coverage',
] as const;

export const SECTION_KEYS = [
  'routines',
  'communication',
  'behavior',
  'diet',
  'education',
  'dayProgram',
  'benefits',
  'guardianship',
  'trust',
  'living',
  'future',
] as const;

export const FORM_SCOPES = ['identity', 'safety', ...SECTION_KEYS] as const;

export const ESSENTIAL_SCOPES = [
  'identity',
  'allergies',
  'medications',
  'protocols',
  'safety',
  'contacts',
  'coverage',
] as const;

/** Every part of a record, in display order. */
export const RECORD_SCOPES = [...ESSENTIAL_SCOPES, ...SECTION_KEYS] as const;

/** A part of the record that holds any number of items. */
export type ListScope = (typeof LIST_SCOPES)[number];
/** A part of the record that holds exactly one item. */
export type FormScope = (typeof FORM_SCOPES)[number];
export type SectionKey = (typeof SECTION_KEYS)[number];
export type RecordScope = (typeof RECORD_SCOPES)[number];

export const SCOPE_LABELS: Record<RecordScope, string> = {
  identity: 'About them',
  allergies: 'Allergies',
  medications: 'Medications',
  protocols: 'Seizure and rescue plans',
  safety: 'Safety',
  contacts: 'Contacts',
  coverage: 'Insurance and Medicaid',
  routines: 'Daily routines',
  communication: 'Communication',
  behavior: 'Behavior supports',
  diet: 'Diet and nutrition',
  education: 'Education and IEP',
  dayProgram: 'Day programs and work',
  benefits: 'Benefits',
  guardianship: 'Guardianship',
  trust: 'Special Needs Trust',
  living: 'Living situation',
  future: 'Hopes for the future',
};

export function isListScope(scope: RecordScope): scope is ListScope {
  return LIST_SCOPES.some((listScope) => listScope === scope);
}
