import { describe, expect, it } from 'vitest';
import { buildList, buildRecordSnapshot } from '../../test/buildRecordSnapshot';
import {
  buildCheckInRule,
  buildHandoffRule,
  SUCCESSOR_MEMBER_ID,
} from '../../test/handoffBuilders';
import { getRecordWarnings } from './warnings';

const NOW = new Date('2027-03-01T12:00:00Z');
const SUCCESSOR = {
  id: SUCCESSOR_MEMBER_ID,
  displayName: 'Sofia',
  role: 'successor',
  state: 'active',
  hasRecordKey: true,
  confirmedAt: '2026-03-01T12:00:01Z',
};
const DENYING_RULE = buildHandoffRule({ isDeniedByDefault: true });

function listWarningKinds(overrides) {
  const record = buildRecordSnapshot({
    members: [SUCCESSOR],
    handoff: { rules: [buildHandoffRule()] },
    lists: { protocols: { items: [], isNoneKnown: true } },
    reviewedAt: '2026-09-02T12:00:01Z',
    ...overrides,
  });
  return getRecordWarnings(record, NOW).map(({ kind }) => kind);
}

describe('getRecordWarnings', () => {
  it('returns nothing one second before the review and the confirmation are due', () => {
    expect(listWarningKinds({})).toEqual([]);
  });

  it.each([
    [
      'noAutomaticRelease',
      { handoff: { rules: [DENYING_RULE, buildCheckInRule({ state: 'cancelled' })] } },
    ],
    ['successorWithoutKey', { members: [{ ...SUCCESSOR, hasRecordKey: false }] }],
    ['successorUnconfirmed', { members: [{ ...SUCCESSOR, confirmedAt: '2026-03-01T12:00:00Z' }] }],
    ['protocolsUnanswered', { lists: { protocols: buildList() } }],
    ['reviewOverdue', { reviewedAt: '2026-09-02T12:00:00Z' }],
  ])('returns %s', (expectedKind, overrides) => {
    expect(listWarningKinds(overrides)).toEqual([expectedKind]);
  });

  it('accepts a check-in rule beside an emergency rule that denies by default', () => {
    expect(listWarningKinds({ handoff: { rules: [DENYING_RULE, buildCheckInRule()] } })).toEqual(
      []
    );
  });

  it('ignores the rule of a successor who has not accepted', () => {
    const members = [SUCCESSOR, { ...SUCCESSOR, id: 'invitee', state: 'invited' }];
    const rules = [DENYING_RULE, buildHandoffRule({ memberId: 'invitee' })];

    expect(listWarningKinds({ members, handoff: { rules } })).toEqual(['noAutomaticRelease']);
  });

  it('counts from creation for a record that was never reviewed', () => {
    expect(listWarningKinds({ reviewedAt: null, createdAt: '2026-01-01T00:00:00Z' })).toEqual([
      'reviewOverdue',
    ]);
  });
});
