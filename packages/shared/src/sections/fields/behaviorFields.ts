import type { FieldDeclarations } from '../../records/fieldDeclarations';

export const BEHAVIOR_FIELDS = {
  baselineBehavior: {
    type: 'longText',
    label: 'What an ordinary good day looks like',
    help: 'This helps someone new tell a hard day from a usual one.',
    isCoreField: true,
    isInStaffPlan: true,
  },
  selfRegulationBehaviors: {
    type: 'longText',
    label: 'Harmless habits to leave alone',
    help: 'Such as rocking, humming or pacing.',
    isInStaffPlan: true,
  },
  sensorySensitivities: {
    type: 'longText',
    label: 'Sounds, lights or touch that bother them',
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
  preferredActivities: {
    type: 'longText',
    label: 'Things they love and look forward to',
    isInStaffPlan: true,
  },
  distressTriggers: {
    type: 'longText',
    label: 'What upsets them',
    help: 'Places, words, changes or waits that are hard.',
    isCoreField: true,
    isInStaffPlan: true,
  },
  deescalationSteps: {
    type: 'longText',
    label: 'What helps them calm down',
    help: 'Put what works best first.',
    isCoreField: true,
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
  transitionSupports: {
    type: 'longText',
    label: 'How to help with a change of plan',
    isInStaffPlan: true,
  },
  medicalCauses: {
    type: 'longText',
    label: 'Health problems that have looked like behavior',
    help: 'Such as toothache, constipation or an ear infection.',
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
  behaviorResponses: {
    type: 'group',
    label: 'Hard moments and what to do',
    rowLabel: 'hard moment',
    fields: {
      description: { type: 'text', label: 'What happens' },
      warningSigns: { type: 'longText', label: 'What you notice first' },
      responseSteps: { type: 'longText', label: 'What to do' },
      responsesToAvoid: { type: 'longText', label: 'What makes it worse' },
    },
    isInStaffPlan: true,
  },
  examinationSupports: {
    type: 'longText',
    label: 'What helps with exams, needles and the dentist',
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
  responderInstructions: {
    type: 'longText',
    label: 'What police and paramedics should know',
    help: 'For example: may not follow commands, or may run from sirens.',
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
  prohibitedInterventions: {
    type: 'longText',
    label: 'Things no one should ever do',
    help: 'Such as holding them down or taking away their device.',
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
  crisisCriteria: { type: 'longText', label: 'When to call for help', isInStaffPlan: true },
  crisisPhone: { type: 'phone', label: 'Crisis number', isInStaffPlan: true },
  supportPlanReviewOn: {
    type: 'date',
    label: 'Next review of their behavior support plan',
    reminder: { type: 'renewal', leadDays: 30 },
  },
} as const satisfies FieldDeclarations;
