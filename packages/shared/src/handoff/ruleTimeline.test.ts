import { expect, it } from 'vitest';
import { buildCheckIn, buildCheckInRule, buildHandoffRule } from '../../test/handoffBuilders';
import { describeWorstCase, getRuleTimeline } from './ruleTimeline';

const INPUTS = {
  now: new Date('2027-03-03T12:00:00Z'),
  successorName: 'Sofia',
  checkIn: buildCheckIn(),
};

function listDates(steps) {
  return steps.map(({ at }) => at.toISOString().slice(0, 10));
}

it.each([
  [buildCheckInRule(), 'Up to 11 days after your last check-in.'],
  [buildCheckInRule({ intervalDays: 1, graceDays: 0 }), 'Up to 3 days after your last check-in.'],
  [buildHandoffRule(), 'Up to 3 days after they ask.'],
  [buildHandoffRule({ isDeniedByDefault: true }), 'Only if you approve. With no reply, never.'],
])('describes worst case %#', (rule, expectedText) => {
  expect(describeWorstCase(rule)).toBe(expectedText);
});

it('dates a check-in rule from the last check-in', () => {
  const steps = getRuleTimeline(buildCheckInRule(), INPUTS);

  expect(listDates(steps)).toEqual(['2027-03-08', '2027-03-10', '2027-03-12']);
});

it('dates a check-in rule from the end of a longer pause', () => {
  const checkIn = buildCheckIn({ pausedUntil: '2027-03-20T12:00:00.000Z' });

  const steps = getRuleTimeline(buildCheckInRule(), { ...INPUTS, checkIn });

  expect(listDates(steps)).toEqual(['2027-03-20', '2027-03-22', '2027-03-24']);
});

it("ends a pending rule at the server's extended deadline", () => {
  const rule = buildCheckInRule({ state: 'pending', decideBy: '2027-03-14T12:00:00.000Z' });

  const steps = getRuleTimeline(rule, INPUTS);

  expect(listDates(steps).at(-1)).toBe('2027-03-14');
});

it('lists the reminder 7 days before a scheduled date', () => {
  const steps = getRuleTimeline({ releaseAt: '2027-04-10T12:00:00.000Z' }, INPUTS);

  expect(listDates(steps)).toEqual(['2027-04-03', '2027-04-10']);
});
