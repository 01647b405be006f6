import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';

const BENEFITS = [
  'Six short steps, essentials first',
  'Stop at any time and pick up later',
  'You choose who sees it, and when',
];

interface FirstRecordCardProps {
  /** The button that starts a record. */
  children: ReactNode;
}

export function FirstRecordCard({ children }: FirstRecordCardProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.hero }]}>
      <IconTile icon="hand-heart-outline" size={56} />
      <Stack gap="xs">
        <AppText variant="pageTitle" color="onHero" isHeading>
          Create your first care record
        </AppText>
        <AppText color="onHero">
          Write down what only you know, so someone you trust can step in if you cannot.
        </AppText>
      </Stack>
      <Stack gap="xs">
        {BENEFITS.map((benefit) => (
          <Row key={benefit} gap="xs">
            <Icon name="check" color="onHero" size={18} />
            <AppText variant="secondary" color="onHero">
              {benefit}
            </AppText>
          </Row>
        ))}
      </Stack>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.card },
});
