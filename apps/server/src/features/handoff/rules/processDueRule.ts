import { evaluateHandoffRule } from '@kinrelay/shared/handoff/evaluateHandoffRule';
import type { WindowInputs } from '@kinrelay/shared/handoff/responseWindow';
import type { TransactionContext } from '../../../database/runInTransaction';
import { markRecordChanged } from '../../records/markRecordChanged';
import type { Successor } from '../getSuccessor';
import { recordHandoffEvent } from '../recordHandoffEvent';
import { releaseRule } from './releaseRule';
import { getRuleInputs, listRules, updateRule } from './ruleRows';

export async function processDueRule(
  context: TransactionContext,
  successor: Successor,
  ruleId: string,
  inputs: WindowInputs
): Promise<void> {
  const rule = (await listRules(context, successor)).find(({ id }) => id === ruleId);
  if (!rule) {
    return;
  }
  const { changes, event } = evaluateHandoffRule(rule, {
    ...inputs,
    ...getRuleInputs(successor, context.now),
  });
  // Without an event, the snapshot changes only when the window starts.
  if (event || (changes.ownerNotifiedAt && !rule.ownerNotifiedAt)) {
    await markRecordChanged(context, successor.recordId);
  }

  const deadline = changes.decideBy ?? rule.releaseAt;
  const noticeId =
    event && (await recordHandoffEvent(context, successor, { event, actor: null, deadline }));
  if (changes.state === 'released') {
    await releaseRule(context, successor, rule);
  } else {
    const warningId = changes.state === 'pending' ? noticeId : rule.warningId;
    await updateRule(context, successor, rule, { ...changes, warningId });
  }
}
