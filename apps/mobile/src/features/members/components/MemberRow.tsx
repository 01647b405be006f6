import type { Member } from '@kinrelay/shared/members/memberSchemas';
import { getMemberName } from '@kinrelay/shared/members/memberStatus';
import { describeGrants } from '@kinrelay/shared/members/scopeAccess';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import { useCurrentTime } from '@/features/reminders/hooks/useCurrentTime';
import { useMemberDraft } from '../hooks/useMemberDraft';
import { isMemberReleased, listMemberPills } from '../listMemberPills';

interface MemberRowProps {
  record: RecordSnapshot;
  member: Member;
  /** Defaults to a summary of what the member can read. */
  description?: string;
  onPress?: () => void;
}

export function MemberRow({
  record,
  member,
  description = isMemberReleased(record, member)
    ? 'Can read the whole record'
    : describeGrants(member.grants),
  onPress,
}: MemberRowProps): ReactNode {
  const { hasUnsavedChanges } = useMemberDraft({ record, member });
  const name = getMemberName(member);
  const pills = listMemberPills(record, member, useCurrentTime());
  if (hasUnsavedChanges) {
    pills.push({ label: 'Changes not saved', tone: 'warning' });
  }
  return (
    <ListRow
      title={name}
      description={description}
      leading={
        member.state === 'invited' ? (
          <IconTile icon="email-outline" tone="neutral" size={48} />
        ) : (
          <Avatar name={name} />
        )
      }
      accessibilityLabel={[name, ...pills.map(({ label }) => label), description].join(', ')}
      onPress={onPress}
    >
      <Row gap="xxs" isWrapping>
        {pills.map((pill) => (
          <StatusPill key={pill.label} {...pill} />
        ))}
      </Row>
    </ListRow>
  );
}
