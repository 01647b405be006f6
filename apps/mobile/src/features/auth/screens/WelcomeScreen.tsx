import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/theme/metrics';

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <>
          <Button label="Get started" onPress={() => navigation.navigate('SignIn')} />
          <AppText variant="secondary" isCentered>
            New, invited or signing back in: start here.
          </AppText>
        </>
      }
    >
      <View style={styles.hero}>
        <Logo size={96} />
        <View>
          <AppText variant="display" isHeading isCentered>
            Kinrelay
          </AppText>
          <AppText variant="label" color="primary" isCentered>
            Care continuity vault
          </AppText>
        </View>
        <AppText color="onSurfaceVariant" isCentered>
          Everything you know about their care, ready for the day someone else needs it.
        </AppText>
      </View>
      <RowCard>
        <ListRow
          icon="folder-heart-outline"
          title="One current record"
          description="Medications, routines, papers and contacts, even offline."
        />
        <ListRow
          icon="account-switch-outline"
          tone="secondary"
          title="A hand-off you control"
          description="Choose who steps in, and when."
        />
        <ListRow
          icon="shield-lock-outline"
          tone="info"
          title="Private to your circle"
          description="Encrypted, and you are told of every view."
        />
      </RowCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
});
