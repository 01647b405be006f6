import type { SessionSummary } from '@kinrelay/shared/auth/securitySchemas';
import { formatDate, formatDateTime } from '@kinrelay/shared/common/dates';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { StatusPill } from '@/components/ui/StatusPill';
import { revokeSession } from '@/services/api/endpoints/security';
import { queryClient } from '@/store/queryClient';
import { SecurityOverviewLoader } from '../components/SecurityOverviewLoader';
import { runWithReverification } from '../reverification';
import { SECURITY_OVERVIEW_QUERY } from '../securityQueries';

function SessionRow({
  id,
  deviceName,
  createdAt,
  lastUsedAt,
  isCurrent,
}: SessionSummary): ReactNode {
  async function handleRevoke(): Promise<void> {
    await runWithReverification(() => revokeSession(id));
    await queryClient.invalidateQueries(SECURITY_OVERVIEW_QUERY);
  }

  return (
    <ListRow
      icon="cellphone"
      tone="info"
      title={deviceName}
      description={`Signed in ${formatDateTime(createdAt)}`}
    >
      {isCurrent ? (
        <StatusPill label="This phone" tone="success" />
      ) : (
        <Stack gap="xs">
          <AppText variant="secondary">Last used {formatDate(lastUsedAt)}</AppText>
          <ConfirmButton
            label="Sign out"
            accessibilityLabel={`Sign out ${deviceName}`}
            variant="outlined"
            isCompact
            dialog={{
              title: `Sign out ${deviceName}?`,
              message:
                'The next time it connects, it erases its copy of your records, and any changes it has not sent.',
              confirmLabel: 'Sign out and erase',
            }}
            onConfirm={handleRevoke}
          />
        </Stack>
      )}
    </ListRow>
  );
}

export function DevicesScreen(): ReactNode {
  return (
    <Screen title="Signed-in phones">
      <AppText color="onSurfaceVariant">
        Sign out any phone that you have lost or do not know.
      </AppText>
      <SecurityOverviewLoader>
        {({ sessions }) => (
          <RowCard>
            {sessions.map((session) => (
              <SessionRow key={session.id} {...session} />
            ))}
          </RowCard>
        )}
      </SecurityOverviewLoader>
    </Screen>
  );
}
