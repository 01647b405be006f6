import moment from 'moment-timezone';
import { getCalendarDate } from '../common/dates';
import type { Grant } from './grants';
import {
  inviteMemberRequestSchema,
  type InviteMemberRequest,
  type Member,
  type MemberRole,
} from './memberSchemas';
import { buildScopeGrants, getScopeAccess } from './scopeAccess';

/** The member form's values. `null` means that the owner has not chosen. */
export interface MemberDraft {
  email: string;
  role: MemberRole | null;
  /** Scope grants only. */
  grants: Grant[];
  canOpenEmergencySheet: boolean | null;
  canReadSensitive: boolean;
  /** The last day of access, in the record's time zone. */
  endsOn: string | null;
}

/** Maps a request field, or `canOpenEmergencySheet`, to the text that is shown beside it. */
export type MemberDraftErrors = Partial<Record<string, string>>;

export function createEmptyDraft(role: MemberRole | null): MemberDraft {
  return {
    email: '',
    role,
    grants: [],
    canOpenEmergencySheet: null,
    canReadSensitive: false,
    endsOn: null,
  };
}

export function createDraftFromMember(member: Member, timeZone: string): MemberDraft {
  const { email, role, grants, canReadSensitive, endsAt } = member;
  return {
    email,
    role,
    grants: buildScopeGrants((scope) => getScopeAccess(grants, scope)),
    canOpenEmergencySheet: grants.includes('emergencySheet'),
    canReadSensitive,
    endsOn: endsAt && getCalendarDate(new Date(endsAt), timeZone),
  };
}

export function listDraftGrants({ grants, canOpenEmergencySheet }: MemberDraft): Grant[] {
  return canOpenEmergencySheet ? [...grants, 'emergencySheet'] : grants;
}

/** `request` is `null` while `errors` has an entry. */
export function parseMemberDraft(
  draft: MemberDraft,
  timeZone: string
): { request: InviteMemberRequest | null; errors: MemberDraftErrors } {
  const { data, error } = inviteMemberRequestSchema.safeParse({
    ...draft,
    grants: listDraftGrants(draft),
    endsAt: draft.endsOn && moment.tz(draft.endsOn, timeZone).endOf('day').toISOString(),
  });
  const errors: MemberDraftErrors = Object.fromEntries(
    error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? []
  );
  if (draft.canOpenEmergencySheet === null) {
    return {
      request: null,
      errors: {
        ...errors,
        canOpenEmergencySheet: 'Choose whether they may open the emergency sheet.',
      },
    };
  }
  return { request: data ?? null, errors };
}
