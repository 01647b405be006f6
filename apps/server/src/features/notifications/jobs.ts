import { SECOND_MS } from '@kinrelay/shared/common/dates';
import type { Job } from '../../jobs/Job';
import { sendDueEmails } from './sendDueEmails';

export const NOTIFICATION_JOBS: Job[] = [
  { name: 'send_due_emails', intervalMs: SECOND_MS, run: sendDueEmails },
];
