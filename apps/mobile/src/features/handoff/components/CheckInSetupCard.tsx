import type { SuccessorSummary } from '@kinrelay/shared/handoff/successorHandoff';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';

interface CheckInSetupCardProps {
  successor: SuccessorSummary;
}

export function CheckInSetupCard({ successor }: CheckInSetupCardProps): ReactNode {
  const navigation = useNavigation();
  const { recordId, memberId, name } = successor;
  return (
    <Card>
      <CardHeading
        icon="timer-off-outline"
        tone="neutral"
        title="Check-ins are off"
        message={`With check-ins, ${name} is told if you stop answering, even if nobody knows that something is wrong.`}
      />
      <Button
        label="Set up check-ins"
        onPress={() =>
          navigation.navigate('HandoffRule', { recordId, memberId, trigger: 'missed_checkin' })
        }
      />
    </Card>
  );
}
