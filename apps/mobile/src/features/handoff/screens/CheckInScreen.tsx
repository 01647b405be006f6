import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { SPACING } from '@/theme/metrics';
import { getCheckInDisplay, type CheckInDisplay } from '../checkInDisplay';
import { SuccessorBanners } from '../components/SuccessorBanners';
import { useCheckInMutation } from '../hooks/useCheckInMutation';
import { useCheckInQuery } from '../hooks/useCheckInQuery';
import { useCheckInStatus } from '../hooks/useCheckInStatus';

const UNKNOWN_DISPLAY: CheckInDisplay = {
  icon: 'hand-wave-outline',
  tone: 'primary',
  title: 'Are you there?',
  message: 'One tap tells Kinrelay that you are well.',
};

const NO_RULE_DISPLAY: CheckInDisplay = {
  icon: 'timer-off-outline',
  tone: 'neutral',
  title: 'No check-in is needed',
  message: 'You can set up check-ins under Hand-off in a record that you own.',
};

export function CheckInScreen(): ReactNode {
  const navigation = useNavigation();
  const status = useCheckInStatus();
  const checkInQuery = useCheckInQuery();
  const checkIn = useCheckInMutation();

  // On a new phone the store is empty, so only the server's answer shows that no rule exists.
  const hasNoRule = !status && checkInQuery.isSuccess && !checkInQuery.isFetching;
  const emptyDisplay = hasNoRule ? NO_RULE_DISPLAY : UNKNOWN_DISPLAY;
  const { icon, tone, title, message } = status ? getCheckInDisplay(status) : emptyDisplay;
  const isOverdue = status?.state === 'due' || status?.state === 'pending';
  const isComplete = hasNoRule || (checkIn.isSuccess && !isOverdue);
  useAnnouncement(isComplete ? title : undefined);

  return (
    <Screen
      title="Check-in"
      footer={
        <>
          <ErrorNotice error={checkIn.error} />
          {isComplete ? (
            <Button label="Done" variant="tonal" onPress={navigation.goBack} />
          ) : (
            <Button
              label="I’m here"
              icon="hand-wave-outline"
              isLoading={checkIn.isPending}
              onPress={checkIn.mutate}
            />
          )}
        </>
      }
    >
      <View style={styles.status}>
        <IconTile icon={icon} tone={tone} size={96} />
        <AppText variant="pageTitle" isHeading isCentered>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {message}
        </AppText>
      </View>
      <SuccessorBanners />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
