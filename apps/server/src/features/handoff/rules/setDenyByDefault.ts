import type { Dependencies } from '../../../dependencies';
import type { RecordAccess } from '../../records/resolveRecordAccess';
import { recordCheckIn } from '../checkIns/recordCheckIn';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { runSuccessorTransaction } from '../runSuccessorTransaction';
import { getEmergencyRule, updateRule } from './ruleRows';

/** Sets the outcome of an unanswered request, including an open one. It counts as a check-in. */
export async function setDenyByDefault(
  dependencies: Dependencies,
  access: RecordAccess,
  memberId: string,
  isDeniedByDefault: boolean
): Promise<void> {
  await runSuccessorTransaction(dependencies, access, memberId, async (context, successor) => {
    const rule = await getEmergencyRule(context, successor);
    await updateRule(context, successor, rule, { isDeniedByDefault });
    await recordCheckIn(context, access.ownerId, access.caller);
    await recordHandoffEvent(context, successor, {
      event: 'handoff_rule.armed',
      actor: access.caller,
    });
  });
}
