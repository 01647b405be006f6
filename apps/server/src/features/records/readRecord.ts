import { hash } from 'node:crypto';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { isViewAudited } from '@kinrelay/shared/sync/isViewAudited';
import type { Dependencies } from '../../dependencies';
import { auditSnapshotRead } from '../sync/auditSnapshotRead';
import { getRecordSnapshot } from './getRecordSnapshot';
import type { RecordAccess } from './resolveRecordAccess';

interface RecordRead {
  etag: string;
  /** `null` when the caller's copy is current. */
  snapshot: RecordSnapshot | null;
}

/** The ETag covers the permissions too, because a lapse changes them with no new revision. */
export async function readRecord(
  dependencies: Dependencies,
  access: RecordAccess,
  ifNoneMatch = ''
): Promise<RecordRead> {
  const { revision, permissions } = access;
  const permissionsHash = hash('sha256', JSON.stringify(permissions), 'base64url');
  const etag = `"${revision}.${permissionsHash}"`;
  // A compressing proxy adds the prefix `W/`, and the header may list several tags.
  if (ifNoneMatch.includes(etag)) {
    return { etag, snapshot: null };
  }

  const snapshot = await getRecordSnapshot(dependencies, access);
  if (isViewAudited(permissions)) {
    const hasCachedCopy = ifNoneMatch.includes(permissionsHash);
    await auditSnapshotRead(dependencies, access, { permissionsHash, hasCachedCopy });
  }
  return { etag, snapshot };
}
