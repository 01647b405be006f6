/* eslint-disable -- PLACEHOLDER */
import type { VaultDocument } from '@kinrelay/shared/documents/documentSchemas';
import type { Dependencies } from '../../dependencies';
import type { RecordAccess } from '../records/resolveRecordAccess';

export async function listDocuments(
  dependencies: Dependencies,
  access: RecordAccess
): Promise<VaultDocument[]> {
  return [];
}
