import type { Job } from '../../jobs/Job';

// PLACEHOLDER
export const SETTINGS_JOBS: Job[] = [];
