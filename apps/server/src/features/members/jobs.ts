import type { Job } from '../../jobs/Job';

// PLACEHOLDER
export const MEMBER_JOBS: Job[] = [];
