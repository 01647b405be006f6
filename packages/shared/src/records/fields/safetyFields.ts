import type { FieldDeclarations } from '../fieldDeclarations';
import { ON_SHEET_AND_STAFF_PLAN } from './visibility';

export const SAFETY_FIELDS = {
  elopement: {
    type: 'boolean',
    label: 'Might they wander or run off?',
    help: 'Professionals call this elopement.',
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  choking: {
    type: 'boolean',
    label: 'Are they at risk of choking?',
    help: 'Include food or drink going into the lungs (aspiration).',
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  supervision: {
    type: 'enum',
    label: 'Supervision they need',
    options: {
      independent: 'Can be alone',
      intermittent: 'Regular checks',
      line_of_sight: 'Always in sight',
      one_to_one: 'One-to-one',
    },
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  notes: {
    type: 'longText',
    label: 'Safety notes',
    help: 'Where they tend to go, and what keeps them safe.',
    ...ON_SHEET_AND_STAFF_PLAN,
  },
} as const satisfies FieldDeclarations;
