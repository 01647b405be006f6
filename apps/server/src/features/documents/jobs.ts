import type { Job } from '../../jobs/Job';

// PLACEHOLDER
export const DOCUMENT_JOBS: Job[] = [];
