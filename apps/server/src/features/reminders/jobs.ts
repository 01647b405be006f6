import { MINUTE_MS } from '@kinrelay/shared/common/dates';
import type { Job } from '../../jobs/Job';
import { sendReminderNotices } from './sendReminderNotices';

export const REMINDER_JOBS: Job[] = [
  { name: 'send_reminder_notices', intervalMs: MINUTE_MS, run: sendReminderNotices },
];
