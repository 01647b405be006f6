import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/common/dates';
import { evaluateEmergencyRequest } from '../../src/handoff/evaluateEmergencyRequest';
import { evaluateHandoffRule, getNextEvaluationAt } from '../../src/handoff/evaluateHandoffRule';
import { OWNER_NOTICES } from '../../src/handoff/notices/ownerNotices';
import { SUCCESSOR_NOTICES } from '../../src/handoff/notices/successorNotices';
import {
  createWindow,
  EMERGENCY_WINDOW_MS,
  getWindowEvaluationAt,
  NO_WINDOW,
} from '../../src/handoff/responseWindow';
import { getActionType, includesTick, isRecoveryTick, TICK_HOURS } from './arbitraries';

const ARMED_RULE = {
  state: 'armed',
  releaseAt: null,
  intervalDays: null,
  graceDays: null,
  ...NO_WINDOW,
};

function getTickTime(tick) {
  return new Date(tick * TICK_HOURS * HOUR_MS);
}

/** Stands in for the server's rows and operations. Every timed decision is the product's own. */
export class InMemoryHandoff {
  now = getTickTime(0);
  checkIn = { lastAt: this.now, pausedUntil: null };
  availability = { apiHeartbeatAt: this.now, recoveredAt: null };
  request = null;
  isMemberActive = true;
  notices = [];

  constructor(history, outages) {
    const { intervalDays, graceDays, releaseTick } = history;
    Object.assign(this, { history, outages });
    this.checkInRule = { ...ARMED_RULE, trigger: 'missed_checkin', intervalDays, graceDays };
    this.emergencyRule = { ...ARMED_RULE, trigger: 'emergency' };
    const scheduledRule = {
      ...ARMED_RULE,
      trigger: 'scheduled',
      releaseAt: getTickTime(releaseTick),
    };
    this.rules = [this.checkInRule, this.emergencyRule, scheduledRule];
  }

  get isReleased() {
    return this.isMemberActive && this.rules.some(({ state }) => state === 'released');
  }

  recordEvent(event) {
    for (const [recipient, templates] of Object.entries({
      owner: OWNER_NOTICES,
      successor: SUCCESSOR_NOTICES,
    })) {
      if (templates[event]) {
        this.notices.push(`${recipient}:${event.replace('.', '_')}`);
      }
    }
  }

  rearmPendingRule() {
    const isPending = this.checkInRule.state === 'pending';
    Object.assign(this.checkInRule, isPending && { state: 'armed', ...NO_WINDOW });
    return isPending;
  }

  applyAction(type) {
    if (type === 'checkIn' || type === 'pause') {
      this.checkIn.lastAt = this.now;
      Object.assign(
        this.checkIn,
        type === 'pause' && { pausedUntil: addMilliseconds(this.now, 10 * DAY_MS) }
      );
      this.recordEvent(this.rearmPendingRule() ? 'handoff_rule.rearmed' : null);
    } else if (type === 'request' && this.isMemberActive && !this.isReleased && !this.request) {
      this.request = createWindow(this.now, EMERGENCY_WINDOW_MS);
      this.recordEvent('emergency_request.created');
    } else if ((type === 'approve' || type === 'deny') && this.request) {
      this.request = null;
      this.emergencyRule.state = type === 'approve' ? 'released' : 'armed';
      this.recordEvent(
        type === 'approve' ? 'emergency_request.approved' : 'emergency_request.denied'
      );
    } else if (type === 'endAccess' && this.isReleased) {
      this.checkIn.lastAt = this.now;
      for (const rule of this.rules) {
        rule.state = rule.releaseAt && rule.releaseAt <= this.now ? 'cancelled' : 'armed';
      }
      this.recordEvent('handoff.access_ended');
    } else if (type === 'revoke') {
      this.isMemberActive = false;
    }
  }

  /** The job reads only due rows, so a `nextEvaluationAt` that is too late fails the test. */
  isDue(row, nextEvaluationAt) {
    const hasSettled = row.warnedAt && !row.ownerNotifiedAt && row.warningSettledAt;
    const hadOutage = row.ownerNotifiedAt && this.availability.recoveredAt > row.ownerNotifiedAt;
    return (nextEvaluationAt && nextEvaluationAt <= this.now) || hasSettled || hadOutage;
  }

  runHandoffJob() {
    const { now, checkIn, request, isMemberActive } = this;
    const inputs = {
      ...this.availability,
      now,
      checkIn,
      isMemberActive,
      isDeniedByDefault: this.history.isDeniedByDefault,
    };
    if (request && this.isDue(request, getWindowEvaluationAt(request))) {
      const { state, window, event } = evaluateEmergencyRequest(request, {
        ...inputs,
        warningSettledAt: request.warningSettledAt,
      });
      this.request = state === 'open' ? window : null;
      this.emergencyRule.state = state === 'auto_released' ? 'released' : 'armed';
      this.recordEvent(event);
    }
    for (const rule of this.rules) {
      const ruleInputs = {
        ...inputs,
        isSuspended: !isMemberActive || this.isReleased,
        warningSettledAt: rule.warningSettledAt,
      };
      if (this.isDue(rule, getNextEvaluationAt(rule, ruleInputs))) {
        const { changes, event } = evaluateHandoffRule(rule, ruleInputs);
        Object.assign(rule, changes, changes.state === 'pending' && { warningSettledAt: null });
        this.recordEvent(event);
      }
    }
  }

  /** Returns the observation for `tick`. */
  runTick(tick) {
    const { history, outages, availability } = this;
    const isUp = (periods) => !includesTick(periods, tick);
    Object.assign(this, { now: getTickTime(tick), notices: [] });
    availability.apiHeartbeatAt = isUp(outages.api) ? this.now : availability.apiHeartbeatAt;
    if (isRecoveryTick(outages, tick)) {
      availability.recoveredAt = this.now;
    }

    this.applyAction(getActionType(history, outages, tick));
    if (isUp(outages.worker)) {
      this.runHandoffJob();
      for (const row of [this.request, this.checkInRule].filter(Boolean)) {
        row.warningSettledAt ??= isUp(history.mailFailures) ? this.now : null;
      }
    }
    if (this.isReleased || !this.isMemberActive) {
      this.request = null;
      this.rearmPendingRule();
    }
    return {
      isReleased: this.isReleased,
      isPending: this.checkInRule.state === 'pending',
      isRequestOpen: this.request !== null,
      notices: this.notices,
    };
  }
}
