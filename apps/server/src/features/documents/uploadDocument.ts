import { MAX_DOCUMENTS_PER_RECORD } from '@kinrelay/shared/documents/documentSchemas';
import type { EditResponse } from '@kinrelay/shared/sync/editRequest';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { BadRequestError, ConflictError, PaymentRequiredError } from '../../http/errors';
import type { Caller } from '../auth/authenticateSession';
import { lockSubscription } from '../billing/lockSubscription';
import { markRecordChanged } from '../records/markRecordChanged';
import {
  assertPlanActive,
  resolveRecordAccess,
  type RecordAccess,
} from '../records/resolveRecordAccess';
import { detectFileType } from './detectFileType';
import { assertCanWriteDocument } from './documentAccess';
import { findDocumentRecordId } from './documentQueries';
import { getUsedStorageBytes } from './getUsedStorageBytes';
import { insertDocument } from './insertDocument';
import type { Upload } from './readUploadRequest';
import { withStoredFile } from './storedFiles';
import { documents } from './tables';

async function isReplayedUpload(
  database: Queryable,
  { id, recordId }: Upload['metadata']
): Promise<boolean> {
  const existingRecordId = await findDocumentRecordId(database, id);
  if (existingRecordId && existingRecordId !== recordId) {
    throw new ConflictError('id_already_used', `id ${id} belongs to another record`);
  }
  return existingRecordId === recordId;
}

async function assertWithinLimits(
  database: Queryable,
  { recordId, ownerId, permissions }: RecordAccess,
  { sizeBytes, quotaBytes }: { sizeBytes: number; quotaBytes: number }
): Promise<void> {
  const usedBytes = await getUsedStorageBytes(database, ownerId);
  const remainingBytes = Math.max(0, quotaBytes - usedBytes);
  if (sizeBytes > remainingBytes) {
    throw new PaymentRequiredError(
      'storage_limit_reached',
      `sizeBytes ${sizeBytes} exceeds remainingBytes ${remainingBytes}`,
      { usedBytes, remainingBytes, isOwner: permissions.role === 'owner' }
    );
  }
  const documentCount = await database.$count(documents, eq(documents.recordId, recordId));
  if (documentCount >= MAX_DOCUMENTS_PER_RECORD) {
    throw new ConflictError(
      'document_limit_reached',
      `documentCount has reached MAX_DOCUMENTS_PER_RECORD ${MAX_DOCUMENTS_PER_RECORD}`
    );
  }
}

/** Stores a pending document. Repeating the request with the same `id` is a no-op. */
export async function uploadDocument(
  dependencies: Dependencies,
  caller: Caller,
  { metadata, sample, content }: Upload
): Promise<EditResponse> {
  // Read before the access, so that `access.revision` includes the replayed upload.
  const isReplayed = await isReplayedUpload(dependencies.database, metadata);
  const access = await resolveRecordAccess(dependencies, caller, metadata.recordId);
  if (isReplayed) {
    return { revision: access.revision };
  }
  assertCanWriteDocument(access, metadata);
  assertPlanActive(access);
  const fileType = await detectFileType(sample, metadata.fileName);
  if (metadata.isPhoto && !fileType.mime.startsWith('image/')) {
    throw new BadRequestError('photo_unreadable', `mime "${fileType.mime}" is not an image type`);
  }

  return withStoredFile(dependencies, content, async (file) => {
    // The transfer can take minutes, during which the caller may have been revoked.
    assertCanWriteDocument(
      await resolveRecordAccess(dependencies, caller, access.recordId),
      metadata
    );
    return runInTransaction(dependencies, async (context) => {
      const { limits } = await lockSubscription(context, access.ownerId);
      const revision = await markRecordChanged(context, access.recordId);
      if (await isReplayedUpload(context.database, metadata)) {
        return { revision };
      }
      await assertWithinLimits(context.database, access, {
        sizeBytes: file.sizeBytes,
        quotaBytes: limits.storageBytes,
      });
      await insertDocument(context, {
        ...metadata,
        ...fileType,
        file,
        scanState: 'pending',
        uploader: caller,
      });
      return { revision };
    });
  });
}
