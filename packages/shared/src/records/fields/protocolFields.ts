import type { FieldDeclarations } from '../fieldDeclarations';
import { ON_SHEET_AND_STAFF_PLAN } from './visibility';

export const PROTOCOL_FIELDS = {
  kind: {
    type: 'enum',
    label: 'Kind of plan',
    options: { seizure: 'Seizure plan', rescue: 'Rescue plan', other: 'Other plan' },
    isRequired: true,
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  recognitionSigns: {
    type: 'longText',
    label: 'How to recognize it',
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  steps: {
    type: 'longText',
    label: 'What to do',
    help: 'Write one step on each line, in order.',
    isRequired: true,
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  rescueMed: {
    type: 'text',
    label: 'Rescue medication',
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  rescueMedLocation: {
    type: 'text',
    label: 'Where it is kept',
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  emergencyCallCriteria: {
    type: 'longText',
    label: 'When to call emergency services',
    isCoreField: true,
    isSafetyCritical: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
} as const satisfies FieldDeclarations;
