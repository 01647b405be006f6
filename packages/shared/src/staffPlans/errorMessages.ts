import type { ErrorMessages } from '../common/errorTypes';
import { MAX_STAFF_PLAN_COUNT } from './staffPlanSchemas';

export const STAFF_PLAN_ERROR_MESSAGES = {
  staff_plan_not_found: 'This staff plan was deleted or is no longer shared with you.',
  staff_plan_limit_reached: `A record can hold ${MAX_STAFF_PLAN_COUNT} staff plans. Delete one to add another.`,
  staff_plan_version_conflict:
    'This plan was just changed on another phone. Your draft is kept. Save again to replace those changes.',
  staff_plan_fingerprint_stale:
    'The plan changed while you were reading it. Read it again, then confirm.',
} satisfies ErrorMessages;
