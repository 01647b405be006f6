import { formatDate } from '@kinrelay/shared/common/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { useSessionStore } from '@/store/useSessionStore';
import { SecurityBanners } from '../components/SecurityBanners';
import { SecurityOverviewLoader } from '../components/SecurityOverviewLoader';

export function SecurityScreen(): ReactNode {
  const { navigate } = useNavigation();
  const user = useSessionStore((state) => state.user);
  return (
    <Screen title="Sign-in and security">
      <SecurityBanners />
      <SecurityOverviewLoader>
        {({ passkeys, sessions, recoveryKeyCreatedAt }) => (
          <>
            <Group title="How you sign in">
              <RowCard>
                <ListRow
                  icon="email-outline"
                  title="Sign-in address"
                  description={user?.email}
                  onPress={() => navigate('SignInAddress')}
                />
                <ListRow
                  icon="fingerprint"
                  title="Passkeys"
                  description={
                    passkeys.length > 0
                      ? `${passkeys.length} added`
                      : 'None yet. The fastest way in.'
                  }
                  onPress={() => navigate('Passkeys')}
                />
                <ListRow
                  icon="email-multiple-outline"
                  title="Second address"
                  description={user?.secondEmail ?? 'None yet. It also gets urgent notices.'}
                  onPress={() => navigate('SecondAddress')}
                />
              </RowCard>
            </Group>
            <Group title="If you lose a phone">
              <RowCard>
                <ListRow
                  icon="key-outline"
                  tone="warning"
                  title="New recovery key"
                  description={
                    recoveryKeyCreatedAt
                      ? `Yours was made on ${formatDate(recoveryKeyCreatedAt)}`
                      : undefined
                  }
                  onPress={() => navigate('NewRecoveryKey')}
                />
                <ListRow
                  icon="cellphone"
                  tone="info"
                  title="Signed-in phones"
                  description={
                    sessions.length === 1 ? 'Only this phone' : `${sessions.length} phones`
                  }
                  onPress={() => navigate('Devices')}
                />
              </RowCard>
            </Group>
          </>
        )}
      </SecurityOverviewLoader>
    </Screen>
  );
}
