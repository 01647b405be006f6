import type { ErrorMessages } from '../common/errorTypes';

export const AUTH_ERROR_MESSAGES = {
  session_invalid: 'Please sign in again to keep going.',
  mfa_enrolment_required: 'Set up your second sign-in step first.',
  reverification_required: 'Confirm that it is you to continue.',
  already_enrolled: 'Your sign-in is already set up. Close Kinrelay and open it again.',
  sign_in_expired: 'This sign-in took too long. Go back and start again.',
  code_incorrect: ({ remainingAttemptCount }) =>
    remainingAttemptCount === 0
      ? 'That code is not right, and it has no tries left. Send a new code.'
      : `That code is not right. You have ${remainingAttemptCount} more ${remainingAttemptCount === 1 ? 'try' : 'tries'}.`,
  code_expired: 'That code no longer works. Send a new code.',
  code_send_limit_reached: 'We have sent too many codes to this address. Try again in an hour.',
  code_attempt_limit_reached: ({ windowHours }) =>
    `Too many wrong codes. Try again ${windowHours === 1 ? 'in an hour' : 'tomorrow'}, or use another way to confirm that it is you.`,
  mail_refused: 'That address cannot receive e-mail. Check the spelling.',
  mail_unavailable: 'We could not send the e-mail just now. Please try again in a moment.',
  same_mailbox: 'Your two addresses must be different mailboxes. This one reaches the same inbox.',
  email_taken: 'Another Kinrelay account already signs in with this address.',
  second_email_missing: 'This account has no second e-mail address.',
  second_factor_required: 'Your account needs a passkey or a second e-mail address. Add one first.',
  recovery_key_malformed: 'A recovery key has 32 letters and numbers. Check that none is missing.',
  recovery_key_incorrect: 'That is not the recovery key for this account. Check each character.',
  public_key_mismatch: 'Your personal key was replaced on another phone. Restore it here first.',
  passkey_invalid: 'That passkey did not work for this account. Try again, or use another way.',
  passkey_exists: 'You already have a passkey on this phone.',
  passkey_not_found: 'This phone has no Kinrelay passkey. Use another way.',
  passkey_unavailable: 'This phone could not use a passkey. Try again, or use another way.',
  passkey_limit_reached: 'You have the most passkeys allowed. Remove one first.',
  private_key_not_restored:
    'That did not unlock your personal key. Some passkeys cannot. Use your recovery key.',
  reset_not_found: 'This reset is no longer waiting for you.',
} satisfies ErrorMessages;
