import { filterRecordContent } from '@kinrelay/shared/members/filterRecordContent';
import { getReadiness } from '@kinrelay/shared/records/readiness';
import type { ItemList, RecordContent } from '@kinrelay/shared/records/recordContent';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { Dependencies } from '../../dependencies';
import { listDocuments } from '../documents/listDocuments';
import { getHandoffState } from '../handoff/getHandoffState';
import { getRecordKeyState } from '../keys/getRecordKeyState';
import { listMembers } from '../members/listMembers';
import { listReminders } from '../reminders/listReminders';
import { listStaffPlans } from '../staffPlans/listStaffPlans';
import { getRecordContent } from './getRecordContent';
import { getRecordHeader } from './getRecordHeader';
import type { RecordAccess } from './resolveRecordAccess';

function getLatestUpdate({ forms, lists }: RecordContent, createdAt: string): string {
  const items = [
    ...Object.values(forms),
    ...Object.values<ItemList>(lists).flatMap((list) => list.items),
  ];
  return items.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    createdAt
  );
}

/** Returns what `access` may read. It does not audit; the calling operation does. */
export async function getRecordSnapshot(
  dependencies: Dependencies,
  access: RecordAccess
): Promise<RecordSnapshot> {
  const { recordId, revision, permissions } = access;
  const [header, content, members, documents, reminders, handoff, recordKey, staffPlans] =
    await Promise.all([
      getRecordHeader(dependencies, recordId),
      getRecordContent(dependencies, recordId),
      listMembers(dependencies, recordId),
      listDocuments(dependencies, access),
      listReminders(dependencies, access),
      getHandoffState(dependencies, access),
      getRecordKeyState(dependencies, access),
      listStaffPlans(dependencies, access),
    ]);
  const visibleContent = filterRecordContent(permissions, content);

  return {
    ...header,
    ...visibleContent,
    photoDocId: visibleContent.forms.identity ? header.photoDocId : null,
    badge: getReadiness({ ...content, photoDocId: header.photoDocId, members }).badge,
    // Read before the content, so a concurrent edit can only make the snapshot newer than it.
    revision,
    updatedAt: getLatestUpdate(visibleContent, header.createdAt),
    permissions,
    members:
      permissions.role === 'owner'
        ? members
        : members.filter((member) => member.id === permissions.memberId),
    documents,
    reminders,
    handoff,
    recordKey,
    staffPlans,
  };
}
