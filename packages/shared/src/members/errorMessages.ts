import type { ErrorMessages } from '../common/errorTypes';

export const MEMBER_ERROR_MESSAGES = {
  cannot_invite_self:
    'This is your own address. Enter the address of the person you want to invite.',
  member_already_invited:
    'You have already invited this address. You can send the invitation again from the circle.',
  member_already_active: 'This person is already in the circle.',
  member_not_found: 'This person is no longer in the circle.',
  invitation_not_found: 'This invitation was withdrawn, or was sent to a different address.',
  invitation_expired:
    'This invitation has expired. Ask the person who invited you to send it again.',
  invitation_accepted: 'You have already accepted this invitation.',
  invitation_recently_sent: 'This invitation was sent a moment ago. Give it a minute to arrive.',
  invitation_limit_reached: 'You have sent a lot of invitations today. Please try again tomorrow.',
  key_proof_invalid: 'Your personal key could not be checked. Please try again.',
} satisfies ErrorMessages;
