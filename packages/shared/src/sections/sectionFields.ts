import { BEHAVIOR_FIELDS } from './fields/behaviorFields';
import { BENEFITS_FIELDS } from './fields/benefitsFields';
import { COMMUNICATION_FIELDS } from './fields/communicationFields';
import { DAY_PROGRAM_FIELDS } from './fields/dayProgramFields';
import { DIET_FIELDS } from './fields/dietFields';
import { EDUCATION_FIELDS } from './fields/educationFields';
import { FUTURE_FIELDS } from './fields/futureFields';
import { GUARDIANSHIP_FIELDS } from './fields/guardianshipFields';
import { LIVING_FIELDS } from './fields/livingFields';
import { ROUTINES_FIELDS } from './fields/routinesFields';
import { TRUST_FIELDS } from './fields/trustFields';

const COMMON_FIELDS = {
  isNotApplicable: {
    type: 'boolean',
    label: 'Does not apply',
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
} as const;

export const SECTION_FIELDS = {
  routines: { ...COMMON_FIELDS, ...ROUTINES_FIELDS },
  communication: { ...COMMON_FIELDS, ...COMMUNICATION_FIELDS },
  behavior: { ...COMMON_FIELDS, ...BEHAVIOR_FIELDS },
  diet: { ...COMMON_FIELDS, ...DIET_FIELDS },
  education: { ...COMMON_FIELDS, ...EDUCATION_FIELDS },
  dayProgram: { ...COMMON_FIELDS, ...DAY_PROGRAM_FIELDS },
  benefits: { ...COMMON_FIELDS, ...BENEFITS_FIELDS },
  guardianship: { ...COMMON_FIELDS, ...GUARDIANSHIP_FIELDS },
  trust: { ...COMMON_FIELDS, ...TRUST_FIELDS },
  living: { ...COMMON_FIELDS, ...LIVING_FIELDS },
  future: { ...COMMON_FIELDS, ...FUTURE_FIELDS },
} as const;
