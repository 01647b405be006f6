import type { ErrorMessages } from '../common/errorTypes';

export const AUTH_ERROR_MESSAGES = {
  session_invalid: 'Please sign in again to keep going.',
  mfa_enrolment_required: 'Set up your second sign-in step first.',
  reverification_required: 'Confirm that it is you to continue.',
} satisfies ErrorMessages;
