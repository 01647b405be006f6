import type { FieldDeclarations } from '../../records/fieldDeclarations';
import { ASSISTANCE_LEVEL_OPTIONS } from './assistanceLevels';

export const ROUTINES_FIELDS = {
  dailySteps: {
    type: 'group',
    label: 'A usual day, step by step',
    help: 'Go from waking up to bedtime.',
    rowLabel: 'step',
    fields: {
      dayType: {
        type: 'enum',
        label: 'Which days',
        options: {
          daily: 'Every day',
          weekday: 'Weekdays',
          weekend: 'Weekends',
          other: 'Some days',
        },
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
    help: 'Bathing, dressing, toileting and the like.',
    rowLabel: 'care task',
    fields: {
      taskType: {
        type: 'enum',
        label: 'Task',
        options: {
          bathing: 'Bathing',
          toileting: 'Toileting',
          dressing: 'Dressing',
          oral_care: 'Brushing teeth',
          grooming: 'Hair, nails and shaving',
          menstrual_care: 'Period care',
          mobility: 'Moving around',
          other: 'Other',
        },
      },
      assistanceLevel: {
        type: 'enum',
        label: 'How much help',
        options: ASSISTANCE_LEVEL_OPTIONS,
      },
      instructions: { type: 'longText', label: 'How to help safely and respectfully' },
    },
    isInStaffPlan: true,
  },
  sleepInstructions: {
    type: 'longText',
    label: 'Bedtime, sleep and night checks',
    help: 'Include what to do if they wake in the night.',
    isCoreField: true,
    isInStaffPlan: true,
  },
  householdRules: {
    type: 'longText',
    label: 'House rules',
    help: 'Screens, snacks, doors, and anything else they count on.',
    isInStaffPlan: true,
  },
  travelInstructions: {
    type: 'longText',
    label: 'Staying safe in the car and on trips',
    help: 'Where they sit, any harness or child lock, and what to bring.',
    isInStaffPlan: true,
  },
} as const satisfies FieldDeclarations;
