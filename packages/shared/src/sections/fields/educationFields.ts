import type { FieldDeclarations } from '../../records/fieldDeclarations';

export const EDUCATION_FIELDS = {
  enrollmentStatus: {
    type: 'enum',
    label: 'Are they in school?',
    options: {
      not_started: 'Not yet',
      enrolled: 'In school',
      home_school: 'Taught at home',
      transition_program: 'In a transition program',
      postsecondary: 'In college or training',
      finished: 'Finished school',
    },
    isCoreField: true,
  },
  schoolName: { type: 'text', label: 'School', isInStaffPlan: true },
  schoolPhone: { type: 'phone', label: 'School phone', isInStaffPlan: true },
  classPlacement: { type: 'text', label: 'Grade and kind of class' },
  schoolPlanType: {
    type: 'enum',
    label: 'Kind of school plan',
    options: {
      ifsp: 'Early intervention plan (IFSP)',
      iep: 'IEP',
      section_504: '504 plan',
      none: 'No plan',
      other: 'Other',
    },
  },
  annualReviewOn: {
    type: 'date',
    label: 'Next yearly plan meeting',
    reminder: { type: 'appointment', leadDays: 30 },
  },
  reevaluationDueOn: {
    type: 'date',
    label: 'Next full evaluation',
    help: 'The date is usually on the first page of the IEP.',
    reminder: { type: 'recert', leadDays: 60 },
  },
  schoolContacts: {
    type: 'group',
    label: 'People at school',
    rowLabel: 'school contact',
    fields: {
      name: { type: 'text', label: 'Name' },
      role: { type: 'text', label: 'What they do' },
      phone: { type: 'phone', label: 'Phone' },
    },
  },
  relatedServices: {
    type: 'group',
    label: 'Therapies and services at school',
    help: 'Such as speech, occupational or physical therapy.',
    rowLabel: 'service',
    fields: {
      name: { type: 'text', label: 'Service' },
      frequency: { type: 'text', label: 'How often and how long' },
    },
  },
  accommodations: { type: 'longText', label: 'Supports they need to learn' },
  currentGoals: { type: 'longText', label: 'What they are working on' },
  transportation: {
    type: 'longText',
    label: 'Getting there, and who may pick up',
    isInStaffPlan: true,
  },
  rightsTransferOn: {
    type: 'date',
    label: 'Date school decisions pass to them',
    help: 'The school can tell you this date. It depends on your state.',
    reminder: { type: 'renewal', leadDays: 180 },
  },
  eligibilityEndsOn: {
    type: 'date',
    label: 'Date school services end',
    reminder: { type: 'renewal', leadDays: 365 },
  },
  transitionPlan: { type: 'longText', label: 'Plans for when school ends' },
} as const satisfies FieldDeclarations;
