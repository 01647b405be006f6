import {
  DRILL_ITEM_LABELS,
  DRILL_ITEMS,
  DRILL_PREVIEW_MINUTES,
} from '@kinrelay/shared/drills/drillSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { startDrill } from '@/services/api/endpoints/drills';
import { refreshDrills } from '../hooks/useDrills';

interface StartDrillCardProps {
  record: RecordSnapshot;
}

export function StartDrillCard({ record }: StartDrillCardProps): ReactNode {
  const navigation = useNavigation();
  const successors = record.members.filter(
    ({ role, state }) => role === 'successor' && state === 'active'
  );
  const start = useMutation({
    mutationFn: (memberId: string) => startDrill(record.id, memberId),
    onSuccess: refreshDrills,
  });

  return (
    <Card>
      <CardHeading icon="clipboard-check-outline" tone="tertiary" title="Rehearse once a year" />
      <AppText color="onSurfaceVariant">
        Your successor gets {DRILL_PREVIEW_MINUTES} minutes with these five items and nothing else.
        You see what they could not find.
      </AppText>
      <Stack gap="xs">
        {DRILL_ITEMS.map((item) => (
          <Row key={item} gap="xs">
            <Icon name="magnify" color="tertiary" size={20} />
            <AppText>{DRILL_ITEM_LABELS[item]}</AppText>
          </Row>
        ))}
      </Stack>
      <ErrorNotice error={start.error} />
      {successors.map((successor) => (
        <Button
          key={successor.id}
          label={`Start a drill with ${successor.displayName}`}
          variant={successors.length > 1 ? 'tonal' : 'filled'}
          isLoading={start.isPending && start.variables === successor.id}
          onPress={() => start.mutate(successor.id)}
        />
      ))}
      {successors.length === 0 && (
        <Notice
          tone="info"
          message="A drill needs a successor who has accepted their invitation."
          action={{
            label: 'Open the circle',
            onPress: () => navigation.navigate('Circle', { recordId: record.id }),
          }}
        />
      )}
    </Card>
  );
}
