import type { RecordContent } from '@kinrelay/shared/records/recordContent';
import type { QueryContext } from '../../database/runInTransaction';
import { getRecordContent } from '../records/getRecordContent';
import { getRecordHeader, type RecordHeader } from '../records/getRecordHeader';

export type PrintableRecord = RecordHeader & RecordContent;

/** Returns everything that a document can show, with no reader's grants applied. */
export async function getPrintableRecord(
  context: QueryContext,
  recordId: string
): Promise<PrintableRecord> {
  const header = await getRecordHeader(context, recordId);
  return { ...header, ...(await getRecordContent(context, recordId)) };
}
