import type { SheetPrintState } from '@kinrelay/shared/exports/exportSchemas';
import {
  createFingerprint,
  listDocumentParts,
  type Fingerprint,
} from '@kinrelay/shared/exports/fingerprints';
import { eq } from 'drizzle-orm';
import type { QueryContext, TransactionContext } from '../../database/runInTransaction';
import { getPrintableRecord } from './getPrintableRecord';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { sheetPrints } from './tables';

export async function createSheetFingerprint(
  context: QueryContext,
  recordId: string
): Promise<Fingerprint> {
  const content = await getPrintableRecord(context, recordId);
  return createFingerprint(listDocumentParts(content, 'emergencySheet'));
}

/** A member's download counts as a first print, but does not replace the owner's paper copy. */
export async function saveSheetPrint(
  { database, keyRing, now }: TransactionContext,
  { recordId, revision, permissions }: RecordAccess,
  fingerprint: Fingerprint
): Promise<void> {
  const values = {
    id: recordId,
    content: keyRing.encrypt(recordId, fingerprint),
    printedAt: now,
    checkedRevision: revision,
  };
  const insert = database.insert(sheetPrints).values(values);
  if (permissions.role === 'owner') {
    await insert.onConflictDoUpdate({ target: sheetPrints.id, set: values });
  } else {
    await insert.onConflictDoNothing();
  }
}

export async function getSheetPrintState(
  { database, keyRing }: QueryContext,
  recordId: string
): Promise<SheetPrintState> {
  const [print] = await database.select().from(sheetPrints).where(eq(sheetPrints.id, recordId));
  return {
    lastPrint: print
      ? { printedAt: print.printedAt.toISOString(), fingerprint: keyRing.decrypt(print) }
      : null,
  };
}

export async function deleteSheetPrint(
  { database }: QueryContext,
  recordId: string
): Promise<void> {
  await database.delete(sheetPrints).where(eq(sheetPrints.id, recordId));
}
