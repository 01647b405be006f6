import { and, eq, ne, sum } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import { careRecords } from '../records/tables';
import { documents } from './tables';

/** Sums the pending and clean originals in every record of the owner. */
export async function getUsedStorageBytes(database: Queryable, ownerId: string): Promise<number> {
  const { usedBytes } = await database
    .select({ usedBytes: sum(documents.sizeBytes) })
    .from(documents)
    .innerJoin(careRecords, eq(careRecords.id, documents.recordId))
    .where(and(eq(careRecords.ownerId, ownerId), ne(documents.scanState, 'rejected')))
    .then(getOnlyRow);
  return Number(usedBytes ?? 0);
}
