/* eslint-disable -- PLACEHOLDER */
import type { RecordKeyState } from '@kinrelay/shared/keys/keySchemas';
import type { Dependencies } from '../../dependencies';
import type { RecordAccess } from '../records/resolveRecordAccess';

export async function getRecordKeyState(
  dependencies: Dependencies,
  access: RecordAccess
): Promise<RecordKeyState> {
  return { keyVersion: 0, wrappedKey: null };
}
