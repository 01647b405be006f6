import { getActionType, includesTick, isRecoveryTick, TICK_COUNT, TICK_HOURS } from './arbitraries';

/** The product's rules in whole hours. It imports no logic and no constant from `src/`. */
class ReferenceModel {
  hour = 0;
  lastCheckInHour = 0;
  pauseEndHour = 0;
  isReleased = false;
  isRevoked = false;
  isScheduleCancelled = false;
  checkInTimer = null;
  requestTimer = null;
  notices = [];

  constructor(history) {
    this.history = history;
    this.releaseHour = history.releaseTick * TICK_HOURS;
  }

  requireNotices(kind, recipients = ['owner', 'successor']) {
    this.notices.push(...recipients.map((recipient) => `${recipient}:${kind}`));
  }

  createTimer(durationHours) {
    return {
      durationHours,
      warningHour: this.hour,
      endHour: null,
      extensionCount: 0,
      hadOutage: false,
    };
  }

  releaseRecord(kind) {
    Object.assign(this, { isReleased: true, checkInTimer: null, requestTimer: null });
    this.requireNotices(kind);
  }

  applyAction(type) {
    if (type === 'checkIn' || type === 'pause') {
      this.requireNotices('handoff_rule_rearmed', this.checkInTimer ? ['successor'] : []);
      this.pauseEndHour = type === 'pause' ? this.hour + 240 : this.pauseEndHour;
      Object.assign(this, { lastCheckInHour: this.hour, checkInTimer: null });
    } else if (type === 'request' && !this.requestTimer && !this.isReleased && !this.isRevoked) {
      this.requestTimer = this.createTimer(72);
      this.requireNotices('emergency_request_created', ['owner']);
    } else if (type === 'approve' && this.requestTimer) {
      this.releaseRecord('emergency_request_approved');
    } else if (type === 'deny' && this.requestTimer) {
      this.requestTimer = null;
      this.requireNotices('emergency_request_denied');
    } else if (type === 'endAccess' && this.isReleased) {
      this.isScheduleCancelled = this.hour >= this.releaseHour;
      Object.assign(this, { isReleased: false, lastCheckInHour: this.hour });
      this.requireNotices('handoff_access_ended', ['successor']);
    } else if (type === 'revoke') {
      Object.assign(this, {
        isRevoked: true,
        isReleased: false,
        checkInTimer: null,
        requestTimer: null,
      });
    }
  }

  recordRecovery() {
    for (const timer of [this.checkInTimer, this.requestTimer].filter(Boolean)) {
      timer.hadOutage = timer.endHour !== null;
    }
  }

  /** Returns whether the owner's time is up. */
  advanceTimer(timer, { isApiUp, isMailUp }) {
    if (timer.endHour === null) {
      const hasStarted = isMailUp || this.hour - timer.warningHour >= 72;
      timer.endHour = hasStarted ? this.hour + timer.durationHours : null;
      return false;
    }
    if (timer.extensionCount === 3) {
      return this.hour >= timer.endHour;
    }
    if (timer.hadOutage) {
      timer.hadOutage = false;
      timer.extensionCount += timer.endHour - this.hour < 24 ? 1 : 0;
      timer.endHour = Math.max(timer.endHour, this.hour + 24);
      this.requireNotices('handoff_interrupted');
    }
    return isApiUp && this.hour >= timer.endHour;
  }

  runJobs(services) {
    const { intervalDays, graceDays, isDeniedByDefault } = this.history;
    if (this.requestTimer && this.advanceTimer(this.requestTimer, services)) {
      this.requestTimer = null;
      if (isDeniedByDefault) {
        this.requireNotices('emergency_request_auto_denied');
      } else {
        this.releaseRecord('emergency_request_auto_released');
      }
    }
    if (this.isReleased || this.isRevoked) {
      return;
    }
    if (!this.isScheduleCancelled && this.hour >= this.releaseHour) {
      this.releaseRecord('handoff_rule_released');
      return;
    }

    const dueHour = Math.max(this.lastCheckInHour + intervalDays * 24, this.pauseEndHour);
    if (!this.checkInTimer && this.hour >= dueHour + graceDays * 24) {
      this.checkInTimer = this.createTimer(48);
      this.requireNotices('handoff_rule_pending');
    }
    if (this.checkInTimer && this.advanceTimer(this.checkInTimer, services)) {
      this.releaseRecord('handoff_rule_released');
    }
  }
}

/**
 * `observations[tick]` is `{ isReleased, isPending, isRequestOpen, notices }` at the end of that
 * tick. Describes the first early, missed or unnotified transition, or returns `null`.
 */
export function findViolation(history, outages, observations) {
  const model = new ReferenceModel(history);
  for (let tick = 1; tick <= TICK_COUNT; tick += 1) {
    Object.assign(model, { hour: tick * TICK_HOURS, notices: [] });
    const isUp = (periods) => !includesTick(periods, tick);
    if (isRecoveryTick(outages, tick)) {
      model.recordRecovery();
    }
    model.applyAction(getActionType(history, outages, tick));
    if (isUp(outages.worker)) {
      model.runJobs({ isApiUp: isUp(outages.api), isMailUp: isUp(history.mailFailures) });
    }

    const observed = observations[tick];
    const expected = {
      isReleased: model.isReleased,
      isPending: model.checkInTimer !== null,
      isRequestOpen: model.requestTimer !== null,
    };
    const wrongField = Object.keys(expected).find((field) => observed[field] !== expected[field]);
    if (wrongField) {
      return `tick ${tick}: expected ${wrongField} to be ${expected[wrongField]}`;
    }
    const missingNotice = model.notices.find((notice) => !observed.notices.includes(notice));
    if (missingNotice) {
      return `tick ${tick}: expected the notice "${missingNotice}"`;
    }
  }
  return null;
}
