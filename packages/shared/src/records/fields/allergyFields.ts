import type { FieldDeclarations } from '../fieldDeclarations';
import { ON_SHEET_AND_STAFF_PLAN } from './visibility';

export const ALLERGY_FIELDS = {
  substance: {
    type: 'text',
    label: 'Allergic to',
    isRequired: true,
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  reaction: { type: 'text', label: 'What happens', isCoreField: true, ...ON_SHEET_AND_STAFF_PLAN },
  severity: {
    type: 'enum',
    label: 'How serious it is',
    options: { mild: 'Mild', moderate: 'Moderate', severe: 'Severe' },
    isCoreField: true,
    isSafetyCritical: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
} as const satisfies FieldDeclarations;
