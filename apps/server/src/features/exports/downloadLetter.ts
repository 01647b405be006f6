import { canReadLetter } from '@kinrelay/shared/exports/letterOfIntent';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { ForbiddenError } from '../../http/errors';
import { auditRecordRead } from '../audit/auditRecordRead';
import { getRecordSnapshot } from '../records/getRecordSnapshot';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { renderLetterPdf } from './renderPdfs';

export async function downloadLetter(
  dependencies: Dependencies,
  access: RecordAccess
): Promise<Buffer> {
  if (!canReadLetter(access.permissions)) {
    throw new ForbiddenError('access_denied', 'The caller has no read grant for any scope');
  }
  const content = await renderLetterPdf(
    dependencies,
    await getRecordSnapshot(dependencies, access)
  );
  await runInTransaction(dependencies, (context) =>
    auditRecordRead(context, access, {
      action: 'letter.downloaded',
      target: access.recordId,
      verbPhrase: 'downloaded the letter of intent from',
    })
  );
  return content;
}
