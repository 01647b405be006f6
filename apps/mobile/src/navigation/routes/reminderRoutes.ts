import type { RouteTable } from '../RouteTable';

export type ReminderParamList = {
  RecordReminders: { recordId: string };
};

// PLACEHOLDER
export const REMINDER_ROUTES: RouteTable<ReminderParamList> = {};
