import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { refreshUser } from '@/store/useSessionStore';

export function SessionLoadingScreen(): ReactNode {
  const { mutate: loadUser, error } = useMutation({ mutationFn: refreshUser });
  useEffect(() => loadUser(), [loadUser]);
  return <Screen>{error ? <ErrorNotice error={error} onRetry={loadUser} /> : <Skeleton />}</Screen>;
}
