import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';

interface LapsedPlanNoticeProps {
  record: RecordSnapshot;
}

/** Renders nothing while the plan is active. */
export function LapsedPlanNotice({ record: { permissions } }: LapsedPlanNoticeProps): ReactNode {
  const navigation = useNavigation();
  if (!permissions.isPlanLapsed) {
    return null;
  }
  const renewAction = { label: 'Renew to edit', onPress: (): void => navigation.navigate('Plan') };
  return (
    <Notice
      tone="warning"
      icon="lock-outline"
      title="Read-only"
      message="The plan for this record has ended. Nothing has been deleted, and hand-off and reminders keep working."
      action={permissions.role === 'owner' ? renewAction : undefined}
    />
  );
}
