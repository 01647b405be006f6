import { addMilliseconds, DAY_MS } from '../common/dates';
import type { RecordSnapshot } from '../records/recordSchemas';
import { CONFIRMATION_INTERVAL_DAYS, INVITATION_VALIDITY_DAYS, type Member } from './memberSchemas';

export function getMemberName(member: Pick<Member, 'displayName' | 'email'>): string {
  return member.displayName || member.email;
}

export function getInvitationExpiry(invitedAt: Date | string): Date {
  return addMilliseconds(new Date(invitedAt), INVITATION_VALIDITY_DAYS * DAY_MS);
}

export function isInvitationExpired(invitedAt: Date | string, now: Date): boolean {
  return getInvitationExpiry(invitedAt) <= now;
}

export function isConfirmationDue(
  { role, confirmedAt }: Pick<Member, 'role' | 'confirmedAt'>,
  now: Date
): boolean {
  return (
    role === 'successor' &&
    confirmedAt !== null &&
    addMilliseconds(new Date(confirmedAt), CONFIRMATION_INTERVAL_DAYS * DAY_MS) <= now
  );
}

/** A successor's copy is wrapped in advance, because the owner may be gone at release. */
export function isEntitledToRecordKey(member: Pick<Member, 'role' | 'canReadSensitive'>): boolean {
  return member.role === 'successor' || member.canReadSensitive;
}

/** Returns the reader's own membership. The owner has none. */
export function findOwnMember({ members, permissions }: RecordSnapshot): Member | undefined {
  return members.find(({ id }) => id === permissions.memberId);
}
