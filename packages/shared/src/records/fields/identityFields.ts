import type { FieldDeclarations } from '../fieldDeclarations';
import { ON_SHEET_AND_STAFF_PLAN } from './visibility';

export const IDENTITY_FIELDS = {
  name: {
    type: 'text',
    label: 'Full name',
    isRequired: true,
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  preferredName: {
    type: 'text',
    label: 'Name they go by',
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  dob: {
    type: 'date',
    label: 'Date of birth',
    isPastEvent: true,
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  diagnosis: {
    type: 'longText',
    label: 'Diagnosis',
    help: 'List every condition a doctor should know about.',
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  functionalSummary: {
    type: 'longText',
    label: 'Short summary',
    help: 'What they do on their own, and what they need help with.',
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  weight: {
    type: 'text',
    label: 'Weight',
    help: 'Include the unit, such as 132 lb or 60 kg.',
    isOnEmergencySheet: true,
  },
  weighedOn: { type: 'date', label: 'Date weighed', isPastEvent: true, isOnEmergencySheet: true },
  usualBaseline: {
    type: 'longText',
    label: 'How they are when well',
    help: 'This helps a stranger notice when something is wrong.',
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  devices: {
    type: 'longText',
    label: 'Medical devices',
    help: 'For example a feeding tube, shunt or nerve stimulator.',
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  thingsToAvoid: {
    type: 'longText',
    label: 'Things to avoid',
    help: 'Medicines or procedures that are unsafe but are not allergies.',
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  preferredHospital: { type: 'text', label: 'Preferred hospital', ...ON_SHEET_AND_STAFF_PLAN },
  timeZone: {
    type: 'timeZone',
    label: 'Time zone where they live',
    isRequired: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
} as const satisfies FieldDeclarations;
