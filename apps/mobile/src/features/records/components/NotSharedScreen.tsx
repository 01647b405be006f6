import { NOT_SHARED_TEXT } from '@kinrelay/shared/records/formatFields';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

interface NotSharedScreenProps {
  title: string;
  ownerName: string;
}

export function NotSharedScreen({ title, ownerName }: NotSharedScreenProps): ReactNode {
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-outline"
        title={NOT_SHARED_TEXT}
        message={`${ownerName} decides who can open this. Ask them if you need it.`}
      />
    </Screen>
  );
}
