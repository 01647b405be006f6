import type { ErrorMessages } from '../common/errorTypes';

export const REMINDER_ERROR_MESSAGES = {
  reminder_not_found: 'This reminder has been removed.',
  reminder_changed: ({ currentSummary }) =>
    `Someone else changed this reminder first, so it is now ${currentSummary}. Open it to make your change again.`,
  reminder_link_not_found:
    'What this reminder is linked to is no longer in the record. Choose another link.',
  reminder_is_derived: 'This reminder follows a date in the record. Change or remove it there.',
  reminder_limit_reached:
    'This record cannot hold more reminders. Delete some finished ones first.',
} satisfies ErrorMessages;
