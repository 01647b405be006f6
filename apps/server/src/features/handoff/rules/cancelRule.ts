import type { OptionalTrigger } from '@kinrelay/shared/handoff/handoffSchemas';
import type { Dependencies } from '../../../dependencies';
import type { RecordAccess } from '../../records/resolveRecordAccess';
import { updateNextDueAt } from '../checkIns/updateNextDueAt';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { assertNotReleased } from '../releaseAssertions';
import { runSuccessorTransaction } from '../runSuccessorTransaction';
import { findRule, updateRule } from './ruleRows';

/** Turns a rule off. A repeated request is a no-op; a release is undone only by `endAccess`. */
export async function cancelRule(
  dependencies: Dependencies,
  access: RecordAccess,
  memberId: string,
  trigger: OptionalTrigger
): Promise<void> {
  await runSuccessorTransaction(dependencies, access, memberId, async (context, successor) => {
    assertNotReleased(successor);
    const rule = await findRule(context, successor, trigger);
    if (!rule) {
      return;
    }

    await updateRule(context, successor, rule, { state: 'cancelled' });
    await updateNextDueAt(context, access.ownerId);
    const actor = access.caller;
    if (rule.state === 'pending') {
      await recordHandoffEvent(context, successor, { event: 'handoff_rule.rearmed', actor });
    }
    await recordHandoffEvent(context, successor, { event: 'handoff_rule.cancelled', actor });
  });
}
