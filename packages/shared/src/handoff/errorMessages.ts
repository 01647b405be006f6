import type { ErrorMessages } from '../common/errorTypes';

export const HANDOFF_ERROR_MESSAGES = {
  successor_not_found: 'This person is no longer a successor for this record.',
  successor_already_released: 'Access to the whole record has already been given.',
  successor_not_released: 'Access to the whole record has not been given, or has already ended.',
  request_already_open: 'You already have a request that is waiting for a reply.',
  request_not_open: 'This request is no longer waiting for a reply.',
  transfer_not_allowed: 'The owner has not allowed you to take ownership of this record.',
  transfer_already_claimed: 'A request to take ownership of this record is already waiting.',
  transfer_not_claimed: 'No request to take ownership is waiting.',
  claimant_deletion_pending:
    'Your account is due to be deleted. Cancel that in Settings before you take ownership.',
  handoff_daily_limit_reached: ({ limit }) =>
    `This can be done ${limit} times in 24 hours. Please try again later.`,
} satisfies ErrorMessages;
