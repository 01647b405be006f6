import { getMemberName } from '@kinrelay/shared/members/memberStatus';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

interface RecordStatus {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** Returns the pill under a record's name: the badge, or what stands in its place for this user. */
export function getRecordStatus({ permissions, badge, members }: RecordSnapshot): RecordStatus {
  if (permissions.isReleased) {
    return { label: 'Handed off to you', tone: 'secondary', icon: 'hand-heart-outline' };
  }
  if (permissions.role === 'successor') {
    return { label: 'You are a successor', tone: 'tertiary', icon: 'account-key-outline' };
  }
  if (badge) {
    return { label: 'Emergency-ready', tone: 'success', icon: 'shield-check-outline' };
  }
  const successors = members.filter(({ role }) => role === 'successor');
  const invitee = successors.find(({ state }) => state === 'invited');
  if (invitee && !successors.some(({ state }) => state === 'active')) {
    return {
      label: `Waiting for ${getMemberName(invitee)}`,
      tone: 'info',
      icon: 'clock-outline',
    };
  }
  return { label: 'Setup not finished', tone: 'warning', icon: 'progress-pencil' };
}
