import { filterRecordContent } from '@kinrelay/shared/members/filterRecordContent';
import { getReadiness } from '@kinrelay/shared/records/readiness';
import type { ItemList, RecordContent } from '@kinrelay/shared/records/recordContent';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { Dependencies } from '../../dependencies';
import { users } from '../auth/tables';
import { DOCUMENT_ROWS, listDocuments } from '../documents/listDocuments';
import { getHandoffState, HANDOFF_ROWS } from '../handoff/getHandoffState';
import { getRecordKeyState } from '../keys/getRecordKeyState';
import { ENTITLED_USER_ROWS } from '../keys/listEntitledUsers';
import { MEMBER_ROWS } from '../members/memberRows';
import { listReminders, REMINDER_ROWS } from '../reminders/listReminders';
import { decodeStaffPlans, STAFF_PLAN_ROWS } from '../staffPlans/listStaffPlans';
import { decodeRecordContent, ITEM_ROWS } from './getRecordContent';
import { decodeRecordHeader, HEADER_COLUMNS } from './getRecordHeader';
import { getRecordRow } from './getRecordRow';
import type { RecordAccess } from './resolveRecordAccess';
import { careRecords } from './tables';

/** One statement: a round trip costs more than any part, and all parts see the same commit. */
const getSnapshotQuery = definePreparedQuery((database) =>
  database
    .select({
      ...HEADER_COLUMNS,
      items: ITEM_ROWS,
      members: MEMBER_ROWS,
      documents: DOCUMENT_ROWS,
      reminders: REMINDER_ROWS,
      handoff: HANDOFF_ROWS,
      entitledUsers: ENTITLED_USER_ROWS,
      staffPlans: STAFF_PLAN_ROWS,
    })
    .from(careRecords)
    .innerJoin(users, eq(users.id, careRecords.ownerId))
    .where(eq(careRecords.id, sql.placeholder('recordId')))
    .prepare('select_record_snapshot')
);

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
  { database, keyRing, clock }: Dependencies,
  access: RecordAccess
): Promise<RecordSnapshot> {
  const { recordId, revision, permissions } = access;
  const rows = await getSnapshotQuery(database).execute({ recordId, now: clock.now() });
  const row = getRecordRow(rows, recordId);
  const { members } = row;
  const header = decodeRecordHeader(keyRing, row);
  const content = decodeRecordContent(keyRing, row.items);
  const visibleContent = filterRecordContent(permissions, content);

  return {
    // Read before the content, so a concurrent edit can only make the snapshot newer than it.
    revision,
    ...header,
    ...visibleContent,
    photoDocId: visibleContent.forms.identity ? header.photoDocId : null,
    badge: getReadiness({ ...content, photoDocId: header.photoDocId, members }).badge,
    updatedAt: getLatestUpdate(visibleContent, header.createdAt),
    permissions,
    members:
      permissions.role === 'owner'
        ? members
        : members.filter((member) => member.id === permissions.memberId),
    documents: listDocuments(keyRing, access, row.documents),
    reminders: listReminders(keyRing, access, row.reminders),
    handoff: getHandoffState(keyRing, access, row.handoff),
    recordKey: getRecordKeyState(access, row.entitledUsers),
    staffPlans: decodeStaffPlans(keyRing, access, row.staffPlans),
  };
}
