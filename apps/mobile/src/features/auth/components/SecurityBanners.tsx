import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useSessionStore } from '@/store/useSessionStore';
import { FACTOR_RESETS_QUERY } from '../securityQueries';
import { ResetCard } from './ResetCard';

/** A missing private key, and each reset that this user may cancel or approve. */
export function SecurityBanners(): ReactNode {
  const navigation = useNavigation();
  const isKeyMissing = useSessionStore(
    ({ user, hasPrivateKey }) => Boolean(user?.publicKey) && !hasPrivateKey
  );
  const { data: resets } = useQuery(FACTOR_RESETS_QUERY);
  return (
    <>
      {resets?.map((reset) => (
        <ResetCard key={reset.id} reset={reset} />
      ))}
      {isKeyMissing && (
        <Notice
          tone="warning"
          icon="key-outline"
          title="This phone needs your personal key"
          message="Care details open as usual. Only protected numbers, such as the Medicaid number, are locked."
          action={{ label: 'Restore my key', onPress: () => navigation.navigate('RestoreKey') }}
        />
      )}
    </>
  );
}
