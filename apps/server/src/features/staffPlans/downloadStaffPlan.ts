import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { auditRecordRead } from '../audit/auditRecordRead';
import { renderStaffPlanPdf } from '../exports/renderPdfs';
import { getRecordSnapshot } from '../records/getRecordSnapshot';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { getStaffPlan } from './listStaffPlans';

export async function downloadStaffPlan(
  dependencies: Dependencies,
  access: RecordAccess,
  planId: string
): Promise<Buffer> {
  const { fields } = await getStaffPlan(dependencies, access, planId);
  const snapshot = await getRecordSnapshot(dependencies, access);
  const content = await renderStaffPlanPdf(dependencies, snapshot, fields);
  await runInTransaction(dependencies, (context) =>
    auditRecordRead(context, access, {
      action: 'staff_plan.downloaded',
      target: planId,
      targetLabel: fields.title,
      verbPhrase: 'downloaded a staff plan from',
    })
  );
  return content;
}
