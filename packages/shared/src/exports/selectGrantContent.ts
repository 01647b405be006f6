import { filterRecordContent } from '../members/filterRecordContent';
import type { Grant } from '../members/grants';
import type { Permissions } from '../members/permissions';
import type { RecordContent } from '../records/recordContent';

export type DocumentGrant = Extract<Grant, 'emergencySheet' | 'staffPlan'>;

/** Returns the permissions of a reader who holds `grants` and cannot read sensitive fields. */
export function createReaderPermissions(grants: Grant[]): Permissions {
  return {
    role: 'viewer',
    memberId: null,
    isReleased: false,
    grants,
    canReadSensitive: false,
    endsAt: null,
    isPlanLapsed: false,
  };
}

/** Applies the server's own filter, so that a document shows exactly what its grant reveals. */
export function selectGrantContent<Source extends RecordContent>(
  source: Source,
  grant: DocumentGrant
): Source {
  return { ...source, ...filterRecordContent(createReaderPermissions([grant]), source) };
}
