import type { ErrorMessages } from '../common/errorTypes';

export const SETTINGS_ERROR_MESSAGES = {
  support_unreachable:
    'Your message could not be sent. It is saved here, so please try again soon.',
} satisfies ErrorMessages;
