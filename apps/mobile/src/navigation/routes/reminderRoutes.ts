import { RecordRemindersScreen } from '@/features/reminders/screens/RecordRemindersScreen';
import { ReminderEditorScreen } from '@/features/reminders/screens/ReminderEditorScreen';
import type { RouteTable } from '../RouteTable';

export type ReminderParamList = {
  RecordReminders: { recordId: string };
  /** Adds a reminder when `reminderId` is absent. */
  ReminderEditor: { recordId: string; reminderId?: string };
};

export const REMINDER_ROUTES: RouteTable<ReminderParamList> = {
  RecordReminders: { component: RecordRemindersScreen, path: 'records/:recordId/reminders' },
  ReminderEditor: {
    component: ReminderEditorScreen,
    path: 'records/:recordId/reminder/:reminderId?',
  },
};
