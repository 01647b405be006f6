import { eq } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { careRecords } from '../records/tables';

/** A check-in affects every record of its owner, so it locks them all, in one order. */
export async function lockOwnedRecords(
  { database }: TransactionContext,
  ownerId: string
): Promise<void> {
  await database
    .select({ id: careRecords.id })
    .from(careRecords)
    .where(eq(careRecords.ownerId, ownerId))
    .orderBy(careRecords.id)
    .for('no key update');
}
