import { canReadDocument } from '../documents/documentPermissions';
import type { RecordSnapshot } from '../records/recordSchemas';
import { filterRecordContent } from './filterRecordContent';
import { listDraftGrants, type MemberDraft } from './memberDraft';
import type { Member } from './memberSchemas';
import type { Permissions } from './permissions';

/** Filters the content and documents of the owner's `record` as the server would for `draft`. */
export function buildMemberPreview(
  record: RecordSnapshot,
  draft: MemberDraft,
  member?: Member
): RecordSnapshot {
  const staffPlanGrants = member?.grants.filter((grant) => grant === 'staffPlan') ?? [];
  const permissions: Permissions = {
    ...record.permissions,
    role: draft.role ?? 'viewer',
    grants: [...listDraftGrants(draft), ...staffPlanGrants],
    canReadSensitive: draft.canReadSensitive,
  };
  return {
    ...record,
    ...filterRecordContent(permissions, record),
    permissions,
    documents: record.documents.filter((document) => canReadDocument(permissions, document)),
  };
}
