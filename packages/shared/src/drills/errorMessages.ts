import type { ErrorMessages } from '../common/errorTypes';

export const DRILL_ERROR_MESSAGES = {} satisfies ErrorMessages;
