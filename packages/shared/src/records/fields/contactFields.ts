import type { FieldDeclarations } from '../fieldDeclarations';
import { ON_SHEET_AND_STAFF_PLAN } from './visibility';

export const CONTACT_FIELDS = {
  kind: {
    type: 'enum',
    label: 'Kind of contact',
    options: {
      emergency: 'Emergency contact',
      pcp: 'Primary care provider',
      pharmacy: 'Pharmacy',
      other: 'Other contact',
    },
    isRequired: true,
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  name: {
    type: 'text',
    label: 'Name',
    isRequired: true,
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  phone: {
    type: 'phone',
    label: 'Phone',
    isRequired: true,
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  relationship: {
    type: 'text',
    label: 'Relationship or role',
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  callOrder: {
    type: 'enum',
    label: 'Calling order',
    options: {
      first: 'Call first',
      second: 'Call second',
      third: 'Call third',
      later: 'Call later',
    },
    appliesWhen: { key: 'kind', values: ['emergency'] },
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  address: { type: 'text', label: 'Address' },
} as const satisfies FieldDeclarations;
