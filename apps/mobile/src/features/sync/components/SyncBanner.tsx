import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { useSyncAlert } from '../hooks/useSyncAlert';

/** Shows the current sync alert under every header. `SyncRuntime` announces it, once. */
export function SyncBanner(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const alert = useSyncAlert();
  if (!alert) {
    return null;
  }
  const { tone, icon, title, route } = alert;
  return (
    <Touchable
      label={title}
      onPress={() => navigation.navigate(route)}
      style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} color={tone} size={20} />
      <AppText variant="label" style={styles.title}>
        {title}
      </AppText>
      <Icon name="chevron-right" color={tone} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: SPACING.xxs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
