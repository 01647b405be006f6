import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/useAppTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { useAnnouncement } from './useAnnouncement';

const ICON_BY_TONE = {
  error: 'alert-circle-outline',
  warning: 'alert-outline',
  secondary: 'bell-ring-outline',
  success: 'check-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
} as const;

interface NoticeProps {
  tone: keyof typeof ICON_BY_TONE;
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  /** Defaults to true for errors and successes. Set it for any other result of an action. */
  isAnnounced?: boolean;
}

/** An inline banner. */
export function Notice({
  tone,
  title,
  message,
  icon = ICON_BY_TONE[tone],
  action,
  onDismiss,
  isAnnounced = tone === 'error' || tone === 'success',
}: NoticeProps): ReactNode {
  const { colors } = useAppTheme();
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} color={tone} size={20} />
      <Stack gap="xs" isFlexible>
        <View>
          {title ? <AppText variant="label">{title}</AppText> : null}
          <AppText variant="secondary" color="onSurface">
            {message}
          </AppText>
        </View>
        {action && <Button {...action} variant="outlined" tone={tone} isCompact />}
      </Stack>
      {onDismiss && <IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
