import { addMilliseconds, DAY_MS } from '../common/dates';
import type { HandoffEvent } from './auditSentences';
import type { HandoffRule } from './handoffSchemas';
import {
  CANCEL_WINDOW_MS,
  createWindow,
  evaluateWindow,
  getWindow,
  getWindowEvaluationAt,
  NO_WINDOW,
  type OptionalWindow,
  type WindowInputs,
} from './responseWindow';
import { getAdvanceNoticeAt, getPendingAt, type CheckInTimes } from './ruleDeadlines';

/** A suspended rule is still polled, so that it resumes even if nothing reschedules it. */
const SUSPENDED_POLL_INTERVAL_MS = DAY_MS;

export interface StoredRule
  extends OptionalWindow, Pick<HandoffRule, 'trigger' | 'state' | 'intervalDays' | 'graceDays'> {
  releaseAt: Date | null;
  isAdvanceNoticeSent: boolean;
}

export interface RuleInputs {
  now: Date;
  checkIn: CheckInTimes | null;
  /** The member is not active or is already released, or the owner's account awaits deletion. */
  isSuspended: boolean;
}

export interface RuleEvaluation {
  changes: Partial<StoredRule>;
  /** To be audited and notified in the transaction that stores `changes`. */
  event: HandoffEvent | null;
}

const NO_CHANGE: RuleEvaluation = { changes: {}, event: null };

/** Returns `null` for an emergency rule, which only a request can release. */
function getArmedRuleDueAt(rule: StoredRule, checkIn: CheckInTimes | null): Date | null {
  const { releaseAt, intervalDays, graceDays } = rule;
  if (releaseAt) {
    return rule.isAdvanceNoticeSent ? releaseAt : getAdvanceNoticeAt(releaseAt);
  }
  return checkIn && intervalDays !== null && graceDays !== null
    ? getPendingAt(checkIn, { intervalDays, graceDays })
    : null;
}

function evaluateArmedRule(rule: StoredRule, inputs: RuleInputs): RuleEvaluation {
  const { now, checkIn, isSuspended } = inputs;
  const dueAt = getArmedRuleDueAt(rule, checkIn);
  if (isSuspended || !dueAt || now < dueAt) {
    return NO_CHANGE;
  }
  if (!rule.releaseAt) {
    const window = createWindow(now, CANCEL_WINDOW_MS);
    return { changes: { state: 'pending', ...window }, event: 'handoff_rule.pending' };
  }
  return now >= rule.releaseAt
    ? { changes: { state: 'released' }, event: 'handoff_rule.released' }
    : { changes: { isAdvanceNoticeSent: true }, event: 'handoff_rule.advance_notice' };
}

function evaluatePendingRule(rule: StoredRule, inputs: RuleInputs & WindowInputs): RuleEvaluation {
  if (inputs.isSuspended) {
    return { changes: { state: 'armed', ...NO_WINDOW }, event: 'handoff_rule.rearmed' };
  }
  const { window, status } = evaluateWindow(getWindow(rule), CANCEL_WINDOW_MS, inputs);
  if (status === 'expired') {
    return { changes: { state: 'released', ...NO_WINDOW }, event: 'handoff_rule.released' };
  }
  return { changes: window, event: status === 'interrupted' ? 'handoff.interrupted' : null };
}

export function evaluateHandoffRule(
  rule: StoredRule,
  inputs: RuleInputs & WindowInputs
): RuleEvaluation {
  if (rule.state === 'armed') {
    return evaluateArmedRule(rule, inputs);
  }
  return rule.state === 'pending' ? evaluatePendingRule(rule, inputs) : NO_CHANGE;
}

/** Returns when time alone next changes `rule`, or `null` if it never does. */
export function getNextEvaluationAt(rule: StoredRule, inputs: RuleInputs): Date | null {
  if (rule.state === 'pending') {
    return getWindowEvaluationAt(getWindow(rule));
  }
  const dueAt = rule.state === 'armed' ? getArmedRuleDueAt(rule, inputs.checkIn) : null;
  return dueAt && inputs.isSuspended && dueAt <= inputs.now
    ? addMilliseconds(inputs.now, SUSPENDED_POLL_INTERVAL_MS)
    : dueAt;
}
