import { canReadEmergencySheet } from '@kinrelay/shared/exports/emergencySheet';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { ForbiddenError } from '../../http/errors';
import { auditRecordRead } from '../audit/auditRecordRead';
import { getRecordSnapshot } from '../records/getRecordSnapshot';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { renderEmergencySheetPdf } from './renderPdfs';
import { createSheetFingerprint, saveSheetPrint } from './sheetPrints';

export async function downloadEmergencySheet(
  dependencies: Dependencies,
  access: RecordAccess
): Promise<Buffer> {
  if (!canReadEmergencySheet(access.permissions)) {
    throw new ForbiddenError(
      'access_denied',
      'The caller can read no field of the emergency sheet'
    );
  }
  // Read before the snapshot, so a concurrent edit can cause a needless prompt but never hide one.
  const fingerprint = await createSheetFingerprint(dependencies, access.recordId);
  const snapshot = await getRecordSnapshot(dependencies, access);
  const content = await renderEmergencySheetPdf(dependencies, snapshot);

  await runInTransaction(dependencies, async (context) => {
    await auditRecordRead(context, access, {
      action: 'emergency_sheet.downloaded',
      target: access.recordId,
      verbPhrase: 'downloaded the emergency sheet from',
    });
    await saveSheetPrint(context, access, fingerprint);
  });
  return content;
}
