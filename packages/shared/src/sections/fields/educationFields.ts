import type { FieldDeclarations } from '../../records/fieldDeclarations';

export const EDUCATION_FIELDS = {
  enrollmentStatus: {
    type: 'enum',
    label: 'Are they in school?',
    options: {
      not_started: 'Not started',
      enrolled: 'Enrolled',
      home_school: 'Home school',
      transition_program: 'Transition program',
      postsecondary: 'Postsecondary',
      finished: 'Finished',
    },
    isCoreField: true,
  },
  schoolName: { type: 'text', label: 'School', isInStaffPlan: true },
  schoolPhone: { type: 'phone', label: 'School phone', isInStaffPlan: true },
  classPlacement: { type: 'text', label: 'Grade and kind of class' },
  schoolPlanType: {
    type: 'enum',
    label: 'Kind of school plan',
    options: { ifsp: 'Ifsp', iep: 'Iep', section_504: 'Section 504', none: 'None', other: 'Other' },
  },
  annualReviewOn: {
    type: 'date',
    label: 'Next yearly plan meeting',
    reminder: { type: 'appointment', leadDays: 30 },
  },
  reevaluationDueOn: {
    type: 'date',
    label: 'Next full evaluation',
    reminder: { type: 'recert', leadDays: 60 },
  },
  schoolContacts: {
    type: 'group',
    label: 'People at school',
    rowLabel: 'item',
    fields: {
      name: { type: 'text', label: 'Name' },
      role: { type: 'text', label: 'What they do' },
      phone: { type: 'phone', label: 'Phone' },
    },
  },
  relatedServices: {
    type: 'group',
    label: 'Therapies and services at school',
    rowLabel: 'item',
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
    reminder: { type: 'renewal', leadDays: 180 },
  },
  eligibilityEndsOn: {
    type: 'date',
    label: 'Date school services end',
    reminder: { type: 'renewal', leadDays: 365 },
  },
  transitionPlan: { type: 'longText', label: 'Plans for after school' },
} as const satisfies FieldDeclarations;
