import type { Member } from '@kinrelay/shared/members/memberSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RowCard } from '@/components/ui/RowCard';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  record: RecordSnapshot;
  members: Member[];
}

export function MemberList({ record, members }: MemberListProps): ReactNode {
  const navigation = useNavigation();
  return (
    <RowCard>
      {members.map((member) => (
        <MemberRow
          key={member.id}
          record={record}
          member={member}
          onPress={() =>
            navigation.navigate('EditMember', { recordId: record.id, memberId: member.id })
          }
        />
      ))}
    </RowCard>
  );
}
