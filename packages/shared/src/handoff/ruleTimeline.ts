import { addMilliseconds, DAY_MS, formatDateTime } from '../common/dates';
import type { CheckIn, HandoffRule } from './handoffSchemas';
import { CANCEL_WINDOW_MS, EMERGENCY_WINDOW_MS } from './responseWindow';
import {
  getAdvanceNoticeAt,
  getCheckInDueAt,
  getPendingAt,
  type CheckInPeriod,
  type CheckInTimes,
} from './ruleDeadlines';

/** A stored rule, or the values in an editor. With no date and no period it is an emergency rule. */
export type RuleSettings = Partial<
  Pick<HandoffRule, 'releaseAt' | 'intervalDays' | 'graceDays' | 'isDeniedByDefault' | 'decideBy'>
>;

export interface TimelineStep {
  label: string;
  at: Date;
}

interface TimelineInputs {
  now: Date;
  successorName: string;
  checkIn: Pick<CheckIn, 'lastAt' | 'pausedUntil'> | null;
}

function getPeriod({ intervalDays, graceDays }: RuleSettings): CheckInPeriod | null {
  return intervalDays ? { intervalDays, graceDays: graceDays ?? 0 } : null;
}

/** Returns the days from the last check-in to the release. */
function getWorstCaseDays({ intervalDays, graceDays }: CheckInPeriod): number {
  return intervalDays + graceDays + CANCEL_WINDOW_MS / DAY_MS;
}

/** Describes, for the owner, the longest wait for access when they never respond. */
export function describeWorstCase(rule: RuleSettings): string {
  const period = getPeriod(rule);
  if (period) {
    return `Up to ${getWorstCaseDays(period)} days after your last check-in.`;
  }
  if (rule.releaseAt) {
    return `On ${formatDateTime(rule.releaseAt)}.`;
  }
  return rule.isDeniedByDefault
    ? 'Only if you approve. With no reply, never.'
    : 'Up to 3 days after they ask.';
}

/** Describes, for the successor, when a rule gives them access. */
export function describeTrigger(rule: RuleSettings, ownerName: string): string {
  const period = getPeriod(rule);
  if (period) {
    return `If ${ownerName} does not check in for ${getWorstCaseDays(period)} days.`;
  }
  if (rule.releaseAt) {
    return describeWorstCase(rule);
  }
  return rule.isDeniedByDefault
    ? `If you ask, and ${ownerName} approves.`
    : `If you ask, and ${ownerName} approves or does not reply in 72 hours.`;
}

function getCheckInTimes({ now, checkIn }: TimelineInputs): CheckInTimes {
  return {
    lastAt: checkIn ? new Date(checkIn.lastAt) : now,
    pausedUntil: checkIn?.pausedUntil ? new Date(checkIn.pausedUntil) : null,
  };
}

/** Lists what happens, and when, if the owner does nothing from now on. */
export function getRuleTimeline(rule: RuleSettings, inputs: TimelineInputs): TimelineStep[] {
  const { now, successorName } = inputs;
  const releaseLabel = `${successorName} gets access`;
  const decideBy = rule.decideBy ? new Date(rule.decideBy) : null;

  const period = getPeriod(rule);
  if (period) {
    const checkIn = getCheckInTimes(inputs);
    const pendingAt = getPendingAt(checkIn, period);
    return [
      {
        label: 'Check-in due, then daily reminders',
        at: getCheckInDueAt(checkIn, period.intervalDays),
      },
      { label: 'Final notice: 48 hours to check in', at: pendingAt },
      { label: releaseLabel, at: decideBy ?? addMilliseconds(pendingAt, CANCEL_WINDOW_MS) },
    ];
  }
  if (rule.releaseAt) {
    const releaseAt = new Date(rule.releaseAt);
    const noticeAt = getAdvanceNoticeAt(releaseAt);
    const noticeSteps = noticeAt > now ? [{ label: 'You are reminded', at: noticeAt }] : [];
    return [...noticeSteps, { label: releaseLabel, at: releaseAt }];
  }

  const outcome = rule.isDeniedByDefault ? 'the request is denied' : releaseLabel;
  const requestSteps = decideBy
    ? []
    : [{ label: 'If they ask now, you are told at once', at: now }];
  return [
    ...requestSteps,
    {
      label: `With no reply, ${outcome}`,
      at: decideBy ?? addMilliseconds(now, EMERGENCY_WINDOW_MS),
    },
  ];
}
