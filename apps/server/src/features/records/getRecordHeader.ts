import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { QueryContext } from '../../database/runInTransaction';
import { NotFoundError } from '../../http/errors';
import { users } from '../auth/tables';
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

const getHeaderQuery = definePreparedQuery((database) =>
  database
    .select({ record: careRecords, ownerName: users.displayName })
    .from(careRecords)
    .innerJoin(users, eq(users.id, careRecords.ownerId))
    .where(eq(careRecords.id, sql.placeholder('recordId')))
    .prepare('select_record_header')
);

export async function getRecordHeader(
  { database, keyRing }: QueryContext,
  recordId: string
): Promise<RecordHeader> {
  const [row] = await getHeaderQuery(database).execute({ recordId });
  if (!row) {
    throw new NotFoundError('record_not_found', `recordId ${recordId} was deleted`);
  }
  const { record, ownerName } = row;
  const { name, timeZone } = keyRing.decrypt(record);
  return {
    id: recordId,
    name: String(name),
    timeZone: String(timeZone),
    ownerId: record.ownerId,
    ownerName,
    photoDocId: record.photoDocId,
    createdAt: record.createdAt.toISOString(),
    reviewedAt: record.reviewedAt?.toISOString() ?? null,
  };
}
