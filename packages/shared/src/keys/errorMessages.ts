import type { ErrorMessages } from '../common/errorTypes';

export const KEY_ERROR_MESSAGES = {} satisfies ErrorMessages;
