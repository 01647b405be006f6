export const SUCCESSOR_MEMBER_ID = '00000000-0000-4000-8000-bbbbbbbbbbbb';

export function buildHandoffState(overrides = {}) {
  return { rules: [], requests: [], transfers: [], ...overrides };
}

/** Builds the armed emergency rule that every successor starts with. */
export function buildHandoffRule(overrides = {}) {
  return {
    id: '00000000-0000-4000-8000-ccccccccccc1',
    memberId: SUCCESSOR_MEMBER_ID,
    trigger: 'emergency',
    state: 'armed',
    releaseAt: null,
    intervalDays: null,
    graceDays: null,
    isDeniedByDefault: false,
    decideBy: null,
    releasedAt: null,
    ...overrides,
  };
}

export function buildCheckInRule(overrides = {}) {
  return buildHandoffRule({
    id: '00000000-0000-4000-8000-ccccccccccc2',
    trigger: 'missed_checkin',
    intervalDays: 7,
    graceDays: 2,
    ...overrides,
  });
}

export function buildEmergencyRequest(overrides = {}) {
  return {
    id: '00000000-0000-4000-8000-dddddddddddd',
    memberId: SUCCESSOR_MEMBER_ID,
    reason: 'Mom is in the hospital and Daniel is with me.',
    createdAt: '2027-03-01T12:00:00.000Z',
    state: 'open',
    decideBy: '2027-03-04T12:00:00.000Z',
    ...overrides,
  };
}

export function buildCheckIn(overrides = {}) {
  return {
    lastAt: '2027-03-01T12:00:00.000Z',
    nextDueAt: '2027-03-08T12:00:00.000Z',
    missedCount: 0,
    pausedUntil: null,
    ...overrides,
  };
}
