import { SECOND_MS } from '@kinrelay/shared/common/dates';
import type { Job } from '../../jobs/Job';
import { sendCheckInReminders } from './checkIns/sendCheckInReminders';
import { processDueHandoffs } from './processDueHandoffs';

export const HANDOFF_JOBS: Job[] = [
  // The interval plus one pass must stay under the 60 seconds allowed for a due transition.
  { name: 'process_due_handoffs', intervalMs: 5 * SECOND_MS, run: processDueHandoffs },
  { name: 'send_check_in_reminders', intervalMs: 30 * SECOND_MS, run: sendCheckInReminders },
];
