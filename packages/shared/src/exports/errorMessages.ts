import type { ErrorMessages } from '../common/errorTypes';

export const EXPORT_ERROR_MESSAGES = {} satisfies ErrorMessages;
