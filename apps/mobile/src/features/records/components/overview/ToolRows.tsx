import { formatDate } from '@kinrelay/shared/common/dates';
import { canReadWholeRecord } from '@kinrelay/shared/members/permissions';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';

interface ToolRowsProps {
  record: RecordSnapshot;
}

export function ToolRows({ record }: ToolRowsProps): ReactNode {
  const navigation = useNavigation();
  const { permissions, staffPlans, reviewedAt } = record;
  const isOwner = permissions.role === 'owner';
  const tools = [
    {
      routeName: 'LetterOfIntent',
      title: 'Letter of intent',
      description: 'The whole record, ready to print',
      icon: 'email-open-heart-outline',
      isVisible: canReadWholeRecord(permissions),
    },
    {
      routeName: 'StaffPlans',
      title: 'Staff plans',
      description: 'Shift guides for paid workers',
      icon: 'clipboard-text-outline',
      isVisible: isOwner || staffPlans.length > 0,
    },
    {
      routeName: 'EssentialsReview',
      title: 'Review the essentials',
      description: reviewedAt
        ? `Last done ${formatDate(reviewedAt)}`
        : 'Check that they are still right',
      icon: 'text-box-check-outline',
      isVisible: isOwner,
    },
    {
      routeName: 'Drill',
      title: 'Yearly drill',
      description: isOwner
        ? 'Rehearse with your successor'
        : 'Practice finding what you would need',
      icon: 'clipboard-check-outline',
      isVisible: isOwner || permissions.role === 'successor',
    },
    {
      routeName: 'AuditLog',
      title: 'Activity log',
      description: 'Who saw or changed what',
      icon: 'history',
      isVisible: canReadWholeRecord(permissions),
    },
    {
      routeName: 'Circle',
      title: 'Your access',
      description: 'What you can see, and how to leave',
      icon: 'account-key-outline',
      isVisible: !isOwner,
    },
  ] as const;
  const visibleTools = tools.filter(({ isVisible }) => isVisible);

  return (
    <Group title={isOwner ? 'Share and check' : 'More'}>
      <RowCard>
        {visibleTools.map(({ routeName, isVisible, ...rowProps }) => (
          <ListRow
            key={routeName}
            {...rowProps}
            tone="info"
            onPress={() => navigation.navigate(routeName, { recordId: record.id })}
          />
        ))}
      </RowCard>
    </Group>
  );
}
