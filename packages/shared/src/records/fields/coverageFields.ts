import type { FieldDeclarations } from '../fieldDeclarations';

export const COVERAGE_FIELDS = {
  kind: {
    type: 'enum',
    label: 'Kind of coverage',
    options: { insurance: 'Health insurance', medicaid: 'Medicaid' },
    isRequired: true,
    isCoreField: true,
  },
  insurerName: { type: 'text', label: 'Plan or insurer', isCoreField: true },
  memberIdEnc: {
    type: 'text',
    label: 'Member number',
    help: 'Locked on this phone. Only people you allow can read it.',
    isSensitive: true,
    isCoreField: true,
  },
  group: { type: 'text', label: 'Group number', isSensitive: true, isCoreField: true },
  insurerPhone: { type: 'phone', label: 'Phone on the card', isCoreField: true },
  recertDue: {
    type: 'date',
    label: 'Renew by',
    reminder: { type: 'recert', leadDays: 60 },
    isCoreField: true,
  },
} as const satisfies FieldDeclarations;
