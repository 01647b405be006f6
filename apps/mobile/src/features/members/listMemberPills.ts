import { formatDate, getCalendarDate } from '@kinrelay/shared/common/dates';
import type { Member } from '@kinrelay/shared/members/memberSchemas';
import {
  isConfirmationDue,
  isEntitledToRecordKey,
  isInvitationExpired,
} from '@kinrelay/shared/members/memberStatus';
import { ROLE_LABELS } from '@kinrelay/shared/members/roles';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { Tone } from '@/theme/colors';

const ROLE_TONES = { successor: 'tertiary', contributor: 'primary', viewer: 'info' } as const;

interface MemberPill {
  label: string;
  tone: Tone;
}

export function isMemberReleased(record: RecordSnapshot, member: Member): boolean {
  return record.handoff.rules.some(
    ({ memberId, state }) => memberId === member.id && state === 'released'
  );
}

export function listMemberPills(record: RecordSnapshot, member: Member, now: Date): MemberPill[] {
  const pills: MemberPill[] = [{ label: ROLE_LABELS[member.role], tone: ROLE_TONES[member.role] }];

  if (member.state === 'invited') {
    pills.push(
      isInvitationExpired(member.invitedAt, now)
        ? { label: 'Invitation expired', tone: 'warning' }
        : { label: 'Waiting for them to accept', tone: 'neutral' }
    );
  } else if (isEntitledToRecordKey(member) && !member.hasRecordKey) {
    pills.push({ label: 'No key yet', tone: 'warning' });
  }
  if (isMemberReleased(record, member)) {
    pills.push({ label: 'Handed off', tone: 'secondary' });
  } else if (isConfirmationDue(member, now)) {
    pills.push({ label: 'Confirmation due', tone: 'warning' });
  }
  if (member.endsAt) {
    const lastDay = getCalendarDate(new Date(member.endsAt), record.timeZone);
    pills.push({ label: `Until ${formatDate(lastDay)}`, tone: 'neutral' });
  }
  return pills;
}
