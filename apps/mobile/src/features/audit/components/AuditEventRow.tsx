import type { AuditEvent } from '@kinrelay/shared/audit/auditSchemas';
import moment from 'moment';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Stack } from '@/components/ui/Stack';
import { getServices } from '@/services/Services';
import { SPACING } from '@/theme/metrics';

const TILE_BY_KIND = {
  read: { icon: 'eye-outline', tone: 'info' },
  edit: { icon: 'pencil-outline', tone: 'primary' },
  circle: { icon: 'account-group-outline', tone: 'tertiary' },
  handoff: { icon: 'hand-heart-outline', tone: 'secondary' },
} as const;

interface AuditEventRowProps {
  event: AuditEvent;
}

export function AuditEventRow({ event }: AuditEventRowProps): ReactNode {
  const now = getServices().clock.now();
  const time = moment(event.at);
  const isEarlierToday = time.isSame(now, 'day') && time.isBefore(now);
  return (
    <View accessible style={styles.row}>
      <IconTile {...TILE_BY_KIND[event.kind]} />
      <Stack gap="xxs" isFlexible>
        <AppText>{event.sentence}</AppText>
        <AppText variant="caption">
          {time.format('h:mm A')}
          {isEarlierToday && ` · ${time.from(now)}`}
        </AppText>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
