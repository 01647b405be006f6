import type { ArmRuleRequest } from '@kinrelay/shared/handoff/handoffSchemas';
import { getAdvanceNoticeAt, getReleaseAtError } from '@kinrelay/shared/handoff/ruleDeadlines';
import { getOnlyRow } from '../../../database/getOnlyRow';
import type { Dependencies } from '../../../dependencies';
import { ValidationError } from '../../../http/errors';
import type { RecordAccess } from '../../records/resolveRecordAccess';
import { recordCheckIn } from '../checkIns/recordCheckIn';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { assertNotReleased } from '../releaseAssertions';
import { runSuccessorTransaction } from '../runSuccessorTransaction';
import { handoffRules } from '../tables';
import { updateRule } from './ruleRows';

/** Creates or replaces a scheduled or check-in rule. It counts as a check-in. */
export async function armRule(
  dependencies: Dependencies,
  access: RecordAccess,
  memberId: string,
  request: ArmRuleRequest
): Promise<void> {
  await runSuccessorTransaction(dependencies, access, memberId, async (context, successor) => {
    assertNotReleased(successor);
    const releaseAt = request.trigger === 'scheduled' ? new Date(request.releaseAt) : null;
    const releaseAtError = releaseAt && getReleaseAtError(releaseAt, context.now);
    if (releaseAtError) {
      throw new ValidationError('releaseAt', releaseAtError);
    }

    const isAdvanceNoticeSent = releaseAt !== null && getAdvanceNoticeAt(releaseAt) <= context.now;
    const settings = { ...request, releaseAt, isAdvanceNoticeSent };
    const rule = await context.database
      .insert(handoffRules)
      .values({ ...settings, memberId, state: 'armed' })
      .onConflictDoUpdate({ target: [handoffRules.memberId, handoffRules.trigger], set: settings })
      .returning()
      .then(getOnlyRow);
    // The check-in re-arms a pending rule, and notifies the successor of that.
    if (rule.state !== 'pending') {
      await updateRule(context, successor, rule, { state: 'armed' });
    }
    await recordCheckIn(context, access.ownerId, access.caller);

    await recordHandoffEvent(context, successor, {
      event: 'handoff_rule.armed',
      actor: access.caller,
    });
    if (isAdvanceNoticeSent) {
      await recordHandoffEvent(context, successor, {
        event: 'handoff_rule.advance_notice',
        actor: null,
        deadline: releaseAt,
      });
    }
  });
}
