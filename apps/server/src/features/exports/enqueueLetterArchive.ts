import { randomUUID } from 'node:crypto';
import type { TransactionContext } from '../../database/runInTransaction';
import { getPrintableRecord } from './getPrintableRecord';
import { letterArchives } from './tables';

/**
 * Captures the record so that a job stores its letter of intent in the vault. Call it before
 * `ownerId` changes, because the letter names the owner as its author.
 */
export async function enqueueLetterArchive(
  context: TransactionContext,
  recordId: string
): Promise<void> {
  const record = await getPrintableRecord(context, recordId);
  const id = randomUUID();
  await context.database.insert(letterArchives).values({
    id,
    recordId,
    content: context.keyRing.encrypt(id, record),
    createdAt: context.now,
  });
}
