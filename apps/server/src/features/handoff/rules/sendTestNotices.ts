import type { Dependencies } from '../../../dependencies';
import type { RecordAccess } from '../../records/resolveRecordAccess';
import { assertBelowDailyLimit } from '../assertBelowDailyLimit';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { runSuccessorTransaction } from '../runSuccessorTransaction';

/** Sends notices marked as a test to the owner and the successor. No rule or check-in changes. */
export async function sendTestNotices(
  dependencies: Dependencies,
  access: RecordAccess,
  memberId: string
): Promise<void> {
  await runSuccessorTransaction(dependencies, access, memberId, async (context, successor) => {
    await assertBelowDailyLimit(context, successor, 'handoff.tested');
    await recordHandoffEvent(context, successor, { event: 'handoff.tested', actor: access.caller });
  });
}
