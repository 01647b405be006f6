import { formatDate } from '@kinrelay/shared/common/dates';
import { DRILL_ITEM_LABELS, DRILL_ITEMS, type Drill } from '@kinrelay/shared/drills/drillSchemas';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';

const STATE_LABELS = { waiting: 'Waiting for them', opened: 'Opened', missed: 'Not opened' };

interface DrillResultCardProps {
  drill: Drill;
}

export function DrillResultCard({ drill }: DrillResultCardProps): ReactNode {
  const missingItems = DRILL_ITEMS.filter((item) => !drill.foundItems.includes(item));
  return (
    <Card>
      <CardHeading
        leading={<Avatar name={drill.successorName} />}
        title={drill.successorName}
        message={formatDate(drill.startedAt)}
      >
        {drill.state === 'completed' ? (
          <StatusPill
            label={`Found ${drill.confirmedItems} of ${DRILL_ITEMS.length}`}
            tone={missingItems.length > 0 ? 'warning' : 'success'}
          />
        ) : (
          <StatusPill label={STATE_LABELS[drill.state]} tone="neutral" />
        )}
      </CardHeading>
      {drill.state === 'completed' &&
        missingItems.map((item) => (
          <Row key={item} gap="xs">
            <Icon name="alert-outline" color="warning" size={20} />
            <AppText>Not found: {DRILL_ITEM_LABELS[item].toLowerCase()}</AppText>
          </Row>
        ))}
    </Card>
  );
}
