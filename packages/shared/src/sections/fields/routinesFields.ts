import type { FieldDeclarations } from '../../records/fieldDeclarations';

export const ROUTINES_FIELDS = {
  dailySteps: {
    type: 'group',
    label: 'A usual day, step by step',
    rowLabel: 'item',
    fields: {
      dayType: {
        type: 'enum',
        label: 'Which days',
        options: { daily: 'Daily', weekday: 'Weekday', weekend: 'Weekend', other: 'Other' },
      },
      localTime: { type: 'text', label: 'About what time' },
      activity: { type: 'text', label: 'What happens' },
      instructions: { type: 'longText', label: 'How they like it done' },
      isRequired: { type: 'boolean', label: 'Is skipping it a problem?' },
    },
    isCoreField: true,
    isInStaffPlan: true,
  },
  personalCareTasks: {
    type: 'group',
    label: 'Help with personal care',
    rowLabel: 'item',
    fields: {
      taskType: {
        type: 'enum',
        label: 'Task',
        options: {
          bathing: 'Bathing',
          toileting: 'Toileting',
          dressing: 'Dressing',
          oral_care: 'Oral care',
          grooming: 'Grooming',
          menstrual_care: 'Menstrual care',
          mobility: 'Mobility',
          other: 'Other',
        },
      },
      assistanceLevel: {
        type: 'enum',
        label: 'How much help',
        options: {
          independent: 'Independent',
          setup: 'Setup',
          supervision: 'Supervision',
          partial: 'Partial',
          full: 'Full',
        },
      },
      instructions: { type: 'longText', label: 'How to help safely and respectfully' },
    },
    isInStaffPlan: true,
  },
  sleepInstructions: {
    type: 'longText',
    label: 'Bedtime, sleep and night checks',
    isCoreField: true,
    isInStaffPlan: true,
  },
  householdRules: { type: 'longText', label: 'House rules', isInStaffPlan: true },
  travelInstructions: {
    type: 'longText',
    label: 'Staying safe in the car and on trips',
    isInStaffPlan: true,
  },
} as const satisfies FieldDeclarations;
