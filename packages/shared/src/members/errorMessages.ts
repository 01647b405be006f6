import type { ErrorMessages } from '../common/errorTypes';

export const MEMBER_ERROR_MESSAGES = {} satisfies ErrorMessages;
