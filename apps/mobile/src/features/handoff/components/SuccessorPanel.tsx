import { getSuccessorHandoff } from '@kinrelay/shared/handoff/successorHandoff';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { OwnershipClaimCard } from './OwnershipClaimCard';
import { SuccessorPreview } from './SuccessorPreview';

interface SuccessorPanelProps {
  record: RecordSnapshot;
}

/** What a successor sees on the record overview, before and after release. */
export function SuccessorPanel({ record }: SuccessorPanelProps): ReactNode {
  const navigation = useNavigation();
  const handoff = getSuccessorHandoff(record.handoff, record.permissions.memberId);
  if (!record.permissions.isReleased) {
    return <SuccessorPreview record={record} handoff={handoff} />;
  }
  return (
    <>
      <Card>
        <CardHeading
          icon="hand-heart-outline"
          tone="primary"
          title="You can read the whole record"
          message={`${record.ownerName} prepared it for you. Begin with what matters today.`}
        />
        <Button
          label="Start here"
          onPress={() => navigation.navigate('StartHere', { recordId: record.id })}
        />
      </Card>
      {handoff.transfer && <OwnershipClaimCard record={record} transfer={handoff.transfer} />}
    </>
  );
}
