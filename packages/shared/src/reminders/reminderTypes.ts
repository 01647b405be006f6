export const REMINDER_TYPES = ['recert', 'refill', 'appointment', 'renewal'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

export const REMINDER_TYPE_LABELS: Record<ReminderType, string> = {
  recert: 'Re-certification',
  refill: 'Refill',
  appointment: 'Appointment',
  renewal: 'Renewal',
};

/** `days` repeats every `repeatDays` days. */
export const REMINDER_REPEATS = ['none', 'monthly', 'yearly', 'days'] as const;
export type ReminderRepeat = (typeof REMINDER_REPEATS)[number];
