import type { ErrorMessages } from '../common/errorTypes';

export const SETTINGS_ERROR_MESSAGES = {} satisfies ErrorMessages;
