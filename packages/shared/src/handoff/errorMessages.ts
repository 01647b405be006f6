import type { ErrorMessages } from '../common/errorTypes';

export const HANDOFF_ERROR_MESSAGES = {} satisfies ErrorMessages;
