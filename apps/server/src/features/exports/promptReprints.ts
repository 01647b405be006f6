import { isDeepStrictEqual } from 'node:util';
import { and, eq, lt } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { processEachRow } from '../../jobs/processEachRow';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getRecordHeader } from '../records/getRecordHeader';
import { careRecords } from '../records/tables';
import { createSheetFingerprint } from './sheetPrints';
import { sheetPrints } from './tables';

async function compareSheetPrint(
  context: TransactionContext,
  { id: recordId, revision }: { id: string; revision: number }
): Promise<void> {
  const { database, keyRing } = context;
  const [print] = await database
    .update(sheetPrints)
    .set({ checkedRevision: revision })
    .where(and(eq(sheetPrints.id, recordId), lt(sheetPrints.checkedRevision, revision)))
    .returning();
  if (
    !print ||
    isDeepStrictEqual(keyRing.decrypt(print), await createSheetFingerprint(context, recordId))
  ) {
    return;
  }

  await database
    .update(sheetPrints)
    .set({ checkedRevision: null })
    .where(eq(sheetPrints.id, recordId));
  const { name, ownerId } = await getRecordHeader(context, recordId);
  await enqueueNotification(context, {
    recipient: { userId: ownerId },
    recordId,
    category: 'change',
    kind: 'emergency_sheet_outdated',
    title: `Print ${name}’s emergency sheet again`,
    paragraphs: [
      'Something on it has changed since it was printed. Replace every paper copy, and any that you sent to someone.',
    ],
    linkPath: `records/${recordId}/emergency-sheet`,
  });
}

/** Notifies an owner once per print, after something on the sheet has changed. */
export async function promptReprints(dependencies: Dependencies): Promise<void> {
  const changedRecords = await dependencies.database
    .select({ id: careRecords.id, revision: careRecords.revision })
    .from(sheetPrints)
    .innerJoin(careRecords, eq(careRecords.id, sheetPrints.id))
    .where(lt(sheetPrints.checkedRevision, careRecords.revision));
  await processEachRow(dependencies, changedRecords, compareSheetPrint);
}
