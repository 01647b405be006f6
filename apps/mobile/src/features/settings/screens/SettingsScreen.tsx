import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { SignOutButton } from '@/features/auth/components/SignOutButton';
import { useSessionStore } from '@/store/useSessionStore';
import packageManifest from '../../../../package.json';
import { DeletionNotice } from '../components/DeletionNotice';

export function SettingsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const user = useSessionStore((state) => state.user);
  return (
    <Screen title="Settings" isTabRoot>
      <DeletionNotice />
      {user && (
        <RowCard>
          <ListRow
            title={user.displayName}
            description={user.email}
            leading={<Avatar name={user.displayName} />}
            accessibilityLabel={`Profile, ${user.displayName}, ${user.email}`}
            onPress={() => navigate('Profile')}
          />
        </RowCard>
      )}
      <Group title="Account">
        <RowCard>
          <ListRow
            title="Sign-in and security"
            icon="shield-lock-outline"
            onPress={() => navigate('Security')}
          />
          <ListRow
            title="Plan and subscription"
            icon="star-four-points-outline"
            tone="secondary"
            onPress={() => navigate('Plan')}
          />
          <ListRow
            title="Theme and text size"
            icon="format-size"
            tone="tertiary"
            onPress={() => navigate('Appearance')}
          />
        </RowCard>
      </Group>
      <Group title="Your data">
        <RowCard>
          <ListRow
            title="Sync"
            icon="cloud-sync-outline"
            tone="info"
            onPress={() => navigate('SyncStatus')}
          />
          <ListRow
            title="Export data"
            icon="tray-arrow-down"
            tone="info"
            onPress={() => navigate('DataExport')}
          />
          <ListRow
            title="Delete account"
            icon="trash-can-outline"
            tone="error"
            onPress={() => navigate('DeleteAccount')}
          />
        </RowCard>
      </Group>
      <Group title="About">
        <RowCard>
          <ListRow title="Contact support" icon="lifebuoy" onPress={() => navigate('Support')} />
          <ListRow
            title="Version"
            icon="information-outline"
            tone="neutral"
            trailing={<AppText variant="secondary">{packageManifest.version}</AppText>}
          />
        </RowCard>
        <AppText variant="secondary">
          Kinrelay organizes information only. It gives no legal, financial, tax or medical advice
          and does not replace a will, guardianship order or trust.
        </AppText>
      </Group>
      <SignOutButton />
    </Screen>
  );
}
