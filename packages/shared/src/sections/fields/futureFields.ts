import type { FieldDeclarations } from '../../records/fieldDeclarations';

export const FUTURE_FIELDS = {
  successorMessage: {
    type: 'longText',
    label: 'Our message to the person taking over',
    help: 'They read this first. A few honest lines are enough.',
    isCoreField: true,
  },
  immediateInstructions: {
    type: 'longText',
    label: 'What to do in the first two days',
    help: 'Where they should sleep, whom to call and what must not be missed.',
    isCoreField: true,
  },
  handoffTasks: {
    type: 'group',
    label: 'Calls and jobs for whoever takes over',
    rowLabel: 'task',
    fields: {
      description: { type: 'text', label: 'What needs doing' },
      timeframe: {
        type: 'enum',
        label: 'How soon',
        options: {
          immediately: 'Right away',
          first_week: 'In the first week',
          first_month: 'In the first month',
          later: 'Later',
        },
      },
      contactName: { type: 'text', label: 'Who can help' },
      contactPhone: { type: 'phone', label: 'Phone' },
    },
  },
  bereavementSupport: {
    type: 'longText',
    label: 'How to explain that we are sick or gone, and what will comfort them',
  },
  selfReportedGoals: {
    type: 'longText',
    label: 'What they want for their own life',
    help: 'Use their own words where you can.',
    isCoreField: true,
  },
  familyGoals: {
    type: 'longText',
    label: 'What we hope their life looks like',
    help: 'Picture a good week, ten years from now.',
    isCoreField: true,
  },
  outcomesToAvoid: { type: 'longText', label: 'What we never want for them' },
  strengths: { type: 'longText', label: 'What people love about them', isInStaffPlan: true },
  personalHistory: { type: 'longText', label: 'Their story and our family’s' },
  housingPreferences: { type: 'longText', label: 'Where and with whom they might live' },
  relocationConsiderations: { type: 'longText', label: 'What to think about before any move' },
  activityPreferences: { type: 'longText', label: 'Hopes for work, learning and fun' },
  healthCarePreferences: { type: 'longText', label: 'Hopes for health care as they age' },
  relationships: {
    type: 'group',
    label: 'People to keep in their life',
    rowLabel: 'person',
    fields: {
      name: { type: 'text', label: 'Name and relationship' },
      phone: { type: 'phone', label: 'Phone' },
      contactPattern: { type: 'text', label: 'How they stay in touch' },
    },
  },
  traditions: { type: 'longText', label: 'Faith, holidays and traditions' },
  successorExpectations: {
    type: 'longText',
    label: 'What we do and do not expect of you',
    help: 'For example: we do not expect them to move in with you.',
  },
  wellbeingIndicators: { type: 'longText', label: 'How to tell whether things are going well' },
  endOfLifePreferences: { type: 'longText', label: 'End-of-life wishes (not a medical order)' },
  funeralArrangements: { type: 'longText', label: 'Funeral wishes and anything prepaid' },
  nextReviewOn: {
    type: 'date',
    label: 'Read this letter again on',
    reminder: { type: 'renewal', leadDays: 14 },
  },
} as const satisfies FieldDeclarations;
