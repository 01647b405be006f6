import fc from 'fast-check';

/** In each tick the user acts, if the API is up, and then the jobs run, if the worker is up. */
export const TICK_HOURS = 6;
export const TICK_COUNT = 100;

const tickArbitrary = fc.integer({ min: 1, max: TICK_COUNT });

const periodsArbitrary = fc.array(
  fc.record({ startTick: tickArbitrary, tickCount: fc.integer({ min: 1, max: 16 }) }),
  { maxLength: 3 }
);

/** Short outages in a row, which exhaust a window's extensions. */
const repeatedPeriodsArbitrary = tickArbitrary.map((firstTick) =>
  Array.from({ length: 10 }, (_, index) => ({ startTick: firstTick + index * 3, tickCount: 2 }))
);

export const outagesArbitrary = fc.record({
  api: fc.oneof(periodsArbitrary, repeatedPeriodsArbitrary),
  worker: periodsArbitrary,
});

const actionTypeArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom('checkIn', 'request', 'endAccess'), weight: 16 },
  { arbitrary: fc.constantFrom('approve', 'deny', 'pause'), weight: 6 },
  { arbitrary: fc.constant('revoke'), weight: 1 }
);

/** One successor with all three rules, armed at tick 0. A `pause` lasts 10 days. */
export const historyArbitrary = fc.record({
  intervalDays: fc.integer({ min: 1, max: 10 }),
  graceDays: fc.integer({ min: 0, max: 3 }),
  releaseTick: fc.integer({ min: 1, max: 3 * TICK_COUNT }),
  isDeniedByDefault: fc.boolean(),
  mailFailures: periodsArbitrary,
  actions: fc.array(fc.record({ tick: tickArbitrary, type: actionTypeArbitrary }), {
    maxLength: 14,
    size: 'max',
  }),
});

export function includesTick(periods, tick) {
  return periods.some(
    ({ startTick, tickCount }) => tick >= startTick && tick < startTick + tickCount
  );
}

/** An action that is attempted while the API is down is lost. */
export function getActionType(history, outages, tick) {
  return includesTick(outages.api, tick)
    ? undefined
    : history.actions.find((action) => action.tick === tick)?.type;
}

export function isRecoveryTick({ api, worker }, tick) {
  return [api, worker].some(
    (periods) => includesTick(periods, tick - 1) && !includesTick(periods, tick)
  );
}
