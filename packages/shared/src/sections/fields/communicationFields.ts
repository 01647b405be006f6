import type { FieldDeclarations } from '../../records/fieldDeclarations';

export const COMMUNICATION_FIELDS = {
  primaryMethod: {
    type: 'enum',
    label: 'Main way they communicate',
    options: {
      speech: 'Speech',
      limited_speech: 'Limited speech',
      sign_language: 'Sign language',
      aac_device: 'Aac device',
      pictures: 'Pictures',
      gestures: 'Gestures',
      writing: 'Writing',
      other: 'Other',
    },
    isCoreField: true,
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
  primaryLanguage: {
    type: 'text',
    label: 'Language they know best',
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
  expressiveCommunication: {
    type: 'longText',
    label: 'How they tell you things',
    isInStaffPlan: true,
  },
  receptiveCommunication: {
    type: 'longText',
    label: 'What they understand, and how to talk with them',
    isCoreField: true,
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
  yesNoSignals: {
    type: 'longText',
    label: 'How they show yes and no',
    isCoreField: true,
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
  painIndicators: {
    type: 'longText',
    label: 'How you can tell they hurt',
    isCoreField: true,
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
  illnessIndicators: {
    type: 'longText',
    label: 'Early signs they are getting sick',
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
  communicationSignals: {
    type: 'group',
    label: 'Their own words, sounds and gestures',
    rowLabel: 'item',
    fields: {
      observedSignal: { type: 'text', label: 'What you see or hear' },
      interpretation: { type: 'text', label: 'What it usually means' },
      expectedResponse: { type: 'longText', label: 'What to do' },
    },
    isInStaffPlan: true,
  },
  communicationAids: {
    type: 'group',
    label: 'Devices and tools they talk with',
    rowLabel: 'item',
    fields: {
      name: { type: 'text', label: 'Device or app' },
      usageInstructions: { type: 'longText', label: 'Where it is, and how to charge and use it' },
      fallbackMethod: { type: 'text', label: 'What to use if it breaks' },
      passcode: { type: 'text', label: 'Unlock code', isSensitive: true },
    },
    isInStaffPlan: true,
  },
  hearingVisionNotes: {
    type: 'longText',
    label: 'Hearing and eyesight',
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
} as const satisfies FieldDeclarations;
