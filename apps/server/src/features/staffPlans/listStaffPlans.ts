/* eslint-disable -- PLACEHOLDER */
import type { StaffPlan } from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import type { Dependencies } from '../../dependencies';
import type { RecordAccess } from '../records/resolveRecordAccess';

export async function listStaffPlans(
  dependencies: Dependencies,
  access: RecordAccess
): Promise<StaffPlan[]> {
  return [];
}
