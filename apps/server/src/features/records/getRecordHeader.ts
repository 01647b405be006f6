import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { QueryContext } from '../../database/runInTransaction';
import type { KeyRing } from '../../services/encryption/KeyRing';
import { users } from '../auth/tables';
import { getRecordRow } from './getRecordRow';
import { careRecords } from './tables';

/** The facts about a record that are not health details. */
export interface RecordHeader {
  id: string;
  name: string;
  timeZone: string;
  ownerId: string;
  ownerName: string;
  photoDocId: string | null;
  createdAt: string;
  reviewedAt: string | null;
}

export const HEADER_COLUMNS = { record: careRecords, ownerName: users.displayName };

const getHeaderQuery = definePreparedQuery((database) =>
  database
    .select(HEADER_COLUMNS)
    .from(careRecords)
    .innerJoin(users, eq(users.id, careRecords.ownerId))
    .where(eq(careRecords.id, sql.placeholder('recordId')))
    .prepare('select_record_header')
);

export function decodeRecordHeader(
  keyRing: KeyRing,
  { record, ownerName }: { record: typeof careRecords.$inferSelect; ownerName: string }
): RecordHeader {
  const { name, timeZone } = keyRing.decrypt(record);
  return {
    id: record.id,
    name: String(name),
    timeZone: String(timeZone),
    ownerId: record.ownerId,
    ownerName,
    photoDocId: record.photoDocId,
    createdAt: record.createdAt.toISOString(),
    reviewedAt: record.reviewedAt?.toISOString() ?? null,
  };
}

export async function getRecordHeader(
  { database, keyRing }: QueryContext,
  recordId: string
): Promise<RecordHeader> {
  const rows = await getHeaderQuery(database).execute({ recordId });
  return decodeRecordHeader(keyRing, getRecordRow(rows, recordId));
}
