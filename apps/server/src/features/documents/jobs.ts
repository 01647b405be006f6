import { SECOND_MS } from '@kinrelay/shared/common/dates';
import type { Job } from '../../jobs/Job';
import { scanPendingDocuments } from './scanPendingDocuments';
import { deleteOrphanedFiles } from './storedFiles';

export const DOCUMENT_JOBS: Job[] = [
  { name: 'scan_pending_documents', intervalMs: SECOND_MS, run: scanPendingDocuments },
  { name: 'delete_orphaned_files', intervalMs: 5 * SECOND_MS, run: deleteOrphanedFiles },
];
