import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { useUnreadCount } from '../hooks/useInbox';

const MAX_SHOWN_COUNT = 9;

export function InboxBellButton(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const unreadCount = useUnreadCount();
  return (
    <Touchable
      label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
      onPress={() => navigation.navigate('Inbox')}
      style={styles.button}
    >
      <Icon name="bell-outline" color="onSurface" size={26} />
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.secondary }]}>
          <AppText variant="caption" color="onPrimary" isCentered maxScale={1.2}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: SPACING.xxs,
    end: SPACING.xxs,
    minWidth: SPACING.md,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.card,
  },
});
