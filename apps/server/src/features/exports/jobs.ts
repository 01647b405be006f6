import { HOUR_MS, MINUTE_MS } from '@kinrelay/shared/common/dates';
import type { Job } from '../../jobs/Job';
import { promptAcknowledgements } from '../staffPlans/promptAcknowledgements';
import { promptReprints } from './promptReprints';
import { promptReviews } from './promptReviews';
import { storeLetterArchives } from './storeLetterArchives';

export const EXPORT_JOBS: Job[] = [
  { name: 'store_letter_archives', intervalMs: MINUTE_MS, run: storeLetterArchives },
  { name: 'prompt_reprints', intervalMs: MINUTE_MS, run: promptReprints },
  { name: 'prompt_acknowledgements', intervalMs: MINUTE_MS, run: promptAcknowledgements },
  { name: 'prompt_reviews', intervalMs: HOUR_MS, run: promptReviews },
];
