import type { ErrorMessages } from '../common/errorTypes';

export const STAFF_PLAN_ERROR_MESSAGES = {} satisfies ErrorMessages;
