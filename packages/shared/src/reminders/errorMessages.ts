import type { ErrorMessages } from '../common/errorTypes';

export const REMINDER_ERROR_MESSAGES = {} satisfies ErrorMessages;
