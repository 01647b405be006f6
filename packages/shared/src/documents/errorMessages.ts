import type { ErrorMessages } from '../common/errorTypes';

export const DOCUMENT_ERROR_MESSAGES = {} satisfies ErrorMessages;
