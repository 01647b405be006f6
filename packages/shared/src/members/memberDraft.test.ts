import { describe, expect, it } from 'vitest';
import { buildMember } from '../../test/memberBuilders';
import { createDraftFromMember, createEmptyDraft, parseMemberDraft } from './memberDraft';
import { describeGrants } from './scopeAccess';

const TIME_ZONE = 'America/Chicago';

describe('parseMemberDraft', () => {
  it('names every unanswered question of an empty draft', () => {
    expect(parseMemberDraft(createEmptyDraft(null), TIME_ZONE)).toEqual({
      request: null,
      errors: {
        email: 'Enter an e-mail address like name@example.com.',
        role: 'Choose a role.',
        canOpenEmergencySheet: 'Choose whether they may open the emergency sheet.',
      },
    });
  });

  it('ends access at the end of the last day in the record’s time zone', () => {
    const draft = { ...createDraftFromMember(buildMember(), TIME_ZONE), endsOn: '2027-03-14' };

    expect(parseMemberDraft(draft, TIME_ZONE).request.endsAt).toBe('2027-03-15T04:59:59.999Z');
  });

  it('returns the access of an unchanged member', () => {
    const access = {
      role: 'contributor',
      grants: ['allergies:read', 'diet:write', 'emergencySheet'],
      canReadSensitive: true,
      endsAt: '2027-03-15T04:59:59.999Z',
    };
    const draft = createDraftFromMember(buildMember(access), TIME_ZONE);

    expect(parseMemberDraft(draft, TIME_ZONE).request).toEqual({
      ...access,
      email: 'sofia@example.org',
    });
  });
});

describe('describeGrants', () => {
  it.each([
    [[], 'Can see only the name'],
    [['allergies:read', 'safety:write'], 'Can edit Safety · Can read Allergies'],
    [
      ['diet:read', 'trust:read', 'living:read', 'staffPlan'],
      'Can read 3 parts · Has a staff plan',
    ],
  ])('describes %j', (grants, expected) => {
    expect(describeGrants(grants)).toBe(expected);
  });
});
