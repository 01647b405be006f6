import type { Dependencies } from '../../../dependencies';
import type { RecordAccess } from '../../records/resolveRecordAccess';
import { recordCheckIn } from '../checkIns/recordCheckIn';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { assertReleased } from '../releaseAssertions';
import { runSuccessorTransaction } from '../runSuccessorTransaction';
import { cancelOpenClaim } from '../transfers/cancelOpenClaim';
import { listRules, updateRule } from './ruleRows';

/** Undoes a release: cancels a rule whose date has passed, re-arms the others, and checks in. */
export async function endAccess(
  dependencies: Dependencies,
  access: RecordAccess,
  memberId: string
): Promise<void> {
  await runSuccessorTransaction(dependencies, access, memberId, async (context, successor) => {
    assertReleased(successor);
    const actor = access.caller;
    for (const rule of await listRules(context, successor)) {
      const state = rule.releaseAt && rule.releaseAt <= context.now ? 'cancelled' : 'armed';
      await updateRule(context, { ...successor, isReleased: false }, rule, { state });
    }
    await cancelOpenClaim(context, successor, actor);
    await recordCheckIn(context, access.ownerId, actor);
    await recordHandoffEvent(context, successor, { event: 'handoff.access_ended', actor });
  });
}
