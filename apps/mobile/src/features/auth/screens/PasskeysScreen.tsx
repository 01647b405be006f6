import type { PasskeySummary } from '@kinrelay/shared/auth/securitySchemas';
import { formatDate } from '@kinrelay/shared/common/dates';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { deletePasskey } from '@/services/api/endpoints/security';
import { useSessionStore } from '@/store/useSessionStore';
import { SecurityOverviewLoader } from '../components/SecurityOverviewLoader';
import { addPasskey, applySecurityChange } from '../securityActions';

function PasskeyRow({ id, deviceName, createdAt, hasPrivateKey }: PasskeySummary): ReactNode {
  return (
    <ListRow icon="fingerprint" title={`Made on ${deviceName}`} description={formatDate(createdAt)}>
      <Stack gap="xs">
        <AppText variant="secondary">
          {hasPrivateKey
            ? 'Also unlocks protected numbers on a new phone.'
            : 'On a new phone, protected numbers also need your recovery key.'}
        </AppText>
        <ConfirmButton
          label="Remove"
          accessibilityLabel={`Remove the passkey made on ${deviceName}`}
          variant="outlined"
          isCompact
          dialog={{
            title: 'Remove this passkey?',
            message: `The passkey made on ${deviceName} will no longer sign you in, on any phone.`,
            confirmLabel: 'Remove passkey',
          }}
          onConfirm={() => applySecurityChange(() => deletePasskey(id))}
        />
      </Stack>
    </ListRow>
  );
}

export function PasskeysScreen(): ReactNode {
  const user = useSessionStore((state) => state.user);
  const creation = useMutation({ mutationFn: addPasskey });
  return (
    <Screen
      title="Passkeys"
      footer={
        user && (
          <>
            <ErrorNotice error={creation.error} />
            <Button
              label="Add a passkey"
              icon="plus"
              isLoading={creation.isPending}
              onPress={() => creation.mutate(user)}
            />
          </>
        )
      }
    >
      <SecurityOverviewLoader>
        {({ passkeys }) =>
          passkeys.length > 0 ? (
            <RowCard>
              {passkeys.map((passkey) => (
                <PasskeyRow key={passkey.id} {...passkey} />
              ))}
            </RowCard>
          ) : (
            <EmptyState
              icon="fingerprint"
              title="No passkeys yet"
              message="A passkey signs you in with your face, fingerprint or screen lock. There is no code to wait for."
            />
          )
        }
      </SecurityOverviewLoader>
    </Screen>
  );
}
