import type { ErrorMessages } from '../common/errorTypes';

export const RECORD_ERROR_MESSAGES = {
  record_not_found: 'This record is no longer shared with you.',
  record_has_members:
    'Other people rely on this record. Remove everyone from its circle first, so that they are told.',
  access_denied: 'You do not have permission to do this. The record’s owner can change that.',
  id_already_used: 'This could not be saved. Please add it again.',
  access_ended: 'This is no longer shared with you, so your change could not be sent.',
  edit_conflict: 'Someone else changed this too. Choose what to keep.',
  sensitive_value_protected:
    'This would change or remove a protected number that is not shared with you. Ask the record’s owner.',
  list_not_empty: 'This list has entries, so it cannot be marked “None known”.',
  item_limit_reached: ({ limit }) => `This list holds up to ${limit} entries. Delete one first.`,
} satisfies ErrorMessages;
