export const REMINDER_TYPES = ['recert', 'refill', 'appointment', 'renewal'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];
