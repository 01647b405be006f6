import { findOwnMember } from '@kinrelay/shared/members/memberStatus';
import { ROLE_EXPLANATIONS } from '@kinrelay/shared/members/roles';
import { describeGrants } from '@kinrelay/shared/members/scopeAccess';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { LeaveCircleButton } from './LeaveCircleButton';
import { MemberRow } from './MemberRow';

interface OwnAccessProps {
  record: RecordSnapshot;
}

/** The circle as a member sees it: only their own membership. */
export function OwnAccess({ record }: OwnAccessProps): ReactNode {
  const member = findOwnMember(record);
  return (
    <Screen title="Your access">
      {member && (
        <>
          <RowCard>
            <MemberRow
              record={record}
              member={member}
              description={describeGrants(record.permissions.grants)}
            />
          </RowCard>
          <AppText color="onSurfaceVariant">
            {ROLE_EXPLANATIONS[member.role]} {record.ownerName} decides what is shared, and is told
            when you open it.
          </AppText>
        </>
      )}
      <LeaveCircleButton record={record} label="Leave this circle" />
    </Screen>
  );
}
