import type { ErrorMessages } from '../common/errorTypes';

export const BILLING_ERROR_MESSAGES = {
  plan_lapsed: 'The plan for this record has ended, so it is read-only. Nothing has been deleted.',
  record_limit_reached: 'The Family plan holds up to 5 care records.',
  member_limit_reached: 'The Family plan holds up to 10 circle members.',
  guardian_plan_required: 'This is part of the Guardian plan.',
} satisfies ErrorMessages;
