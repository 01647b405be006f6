import type { ErrorMessages } from '../common/errorTypes';

export const KEY_ERROR_MESSAGES = {
  record_key_exists: 'This record already has a key.',
  record_key_not_held: 'You no longer hold the key to this record’s protected numbers.',
  key_recipient_not_found: 'This person no longer needs the key.',
  key_confirmation_required: 'This person has a new personal key. Confirm that it is really them.',
  public_key_changed: 'The personal key changed a moment ago. Please try again.',
  private_key_unavailable: 'Your personal key is not on this phone. Restore it and try again.',
} satisfies ErrorMessages;
