import type { ErrorMessages } from '../common/errorTypes';

export const BILLING_ERROR_MESSAGES = {
  plan_lapsed: 'The plan for this record has ended, so it is read-only. Nothing has been deleted.',
  record_limit_reached: 'The Family plan holds up to 5 care records.',
  member_limit_reached: 'The Family plan holds up to 10 circle members.',
  guardian_plan_required: 'This is part of the Guardian plan.',
  receipt_invalid: 'This purchase could not be confirmed with the App Store.',
  receipt_expired: 'That subscription has ended. Choose a plan to start again.',
  receipt_refunded: 'That purchase was refunded, so it no longer includes a plan.',
  receipt_wrong_account:
    'That purchase belongs to another Kinrelay account. Sign in to that account to use it.',
  store_unavailable: 'The App Store cannot be reached right now. Please try again.',
} satisfies ErrorMessages;
