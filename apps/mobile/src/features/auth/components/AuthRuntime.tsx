import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSessionStore } from '@/store/useSessionStore';
import { refreshSession } from '../sessionActions';
import { ReverificationDialog } from './ReverificationDialog';

export function AuthRuntime(): ReactNode {
  const { status, user } = useSessionStore();
  // Runs at start, on focus and reconnection, and when the session ends, to learn of a revocation.
  useQuery({ queryKey: ['session', status], queryFn: () => refreshSession().then(() => null) });
  return user && <ReverificationDialog user={user} />;
}
