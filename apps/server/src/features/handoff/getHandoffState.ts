/* eslint-disable -- PLACEHOLDER */
import type { HandoffState } from '@kinrelay/shared/handoff/handoffSchemas';
import type { Dependencies } from '../../dependencies';
import type { RecordAccess } from '../records/resolveRecordAccess';

export async function getHandoffState(
  dependencies: Dependencies,
  access: RecordAccess
): Promise<HandoffState> {
  return { rules: [], requests: [], transfers: [] };
}
