import type { FieldDeclarations } from '../fieldDeclarations';
import { ON_SHEET_AND_STAFF_PLAN } from './visibility';

const WHEN_FIXED_DOSE = { key: 'kind', values: ['scheduled', 'as_needed', 'rescue'] } as const;
const WHEN_UNSCHEDULED = { key: 'kind', values: ['as_needed', 'rescue'] } as const;
const WHEN_STOPPED = { key: 'isStopped', values: [true] } as const;

export const MEDICATION_FIELDS = {
  name: {
    type: 'text',
    label: 'Medication name',
    isRequired: true,
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  kind: {
    type: 'enum',
    label: 'When it is taken',
    options: {
      scheduled: 'On a schedule',
      as_needed: 'As needed',
      rescue: 'Rescue',
      tapering: 'Tapering',
    },
    isRequired: true,
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  dose: {
    type: 'text',
    label: 'Dose',
    help: 'Copy it exactly from the label.',
    appliesWhen: WHEN_FIXED_DOSE,
    isCoreField: true,
    isSafetyCritical: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  schedule: {
    type: 'text',
    label: 'Schedule',
    help: 'For example 8 AM and 8 PM.',
    appliesWhen: { key: 'kind', values: ['scheduled'] },
    isCoreField: true,
    isSafetyCritical: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  whenToGive: {
    type: 'longText',
    label: 'When to give it',
    appliesWhen: WHEN_UNSCHEDULED,
    isCoreField: true,
    isSafetyCritical: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  minimumInterval: {
    type: 'text',
    label: 'Shortest time between doses',
    appliesWhen: WHEN_UNSCHEDULED,
    isCoreField: true,
    isSafetyCritical: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  dailyMaximum: {
    type: 'text',
    label: 'Most in 24 hours',
    appliesWhen: WHEN_UNSCHEDULED,
    isCoreField: true,
    isSafetyCritical: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  taperSteps: {
    type: 'group',
    label: 'Taper steps',
    isRequired: true,
    help: 'Add each step as the prescriber wrote it.',
    rowLabel: 'taper step',
    fields: {
      startsOn: { type: 'date', label: 'First day', isRequired: true },
      endsOn: { type: 'date', label: 'Last day', isRequired: true },
      dose: { type: 'text', label: 'Dose', isRequired: true },
      schedule: { type: 'text', label: 'Schedule' },
    },
    appliesWhen: { key: 'kind', values: ['tapering'] },
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  route: {
    type: 'text',
    label: 'How it is given',
    help: 'For example by mouth, in the nose or by tube.',
    isCoreField: true,
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  purpose: { type: 'text', label: 'What it is for', isCoreField: true, ...ON_SHEET_AND_STAFF_PLAN },
  instructions: {
    type: 'longText',
    label: 'Instructions',
    help: 'Anything that helps them take it, and what to do about a missed dose.',
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  prescriber: { type: 'text', label: 'Prescriber', isOnEmergencySheet: true },
  refillDue: { type: 'date', label: 'Refill due', reminder: { type: 'refill', leadDays: 7 } },
  isStopped: {
    type: 'boolean',
    label: 'Has it been stopped?',
    help: 'A stopped medication stays in the record, with its date and reason.',
    ...ON_SHEET_AND_STAFF_PLAN,
  },
  stoppedOn: { type: 'date', label: 'Date stopped', isPastEvent: true, appliesWhen: WHEN_STOPPED },
  stopReason: { type: 'text', label: 'Why it was stopped', appliesWhen: WHEN_STOPPED },
} as const satisfies FieldDeclarations;
