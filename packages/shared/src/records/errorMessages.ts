import type { ErrorMessages } from '../common/errorTypes';

export const RECORD_ERROR_MESSAGES = {
  record_not_found: 'This record is no longer shared with you.',
  access_denied: 'You do not have permission to do this. The record’s owner can change that.',
  id_already_used: 'This could not be saved. Please add it again.',
} satisfies ErrorMessages;
