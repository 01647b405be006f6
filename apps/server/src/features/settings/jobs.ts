import { HOUR_MS } from '@kinrelay/shared/common/dates';
import type { Job } from '../../jobs/Job';
import { deleteDueAccounts } from './deleteDueAccounts';

export const SETTINGS_JOBS: Job[] = [
  { name: 'delete_due_accounts', intervalMs: HOUR_MS, run: deleteDueAccounts },
];
