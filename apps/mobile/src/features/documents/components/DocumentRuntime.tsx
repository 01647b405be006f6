import type { ReactNode } from 'react';
import { useConnectivityStore } from '@/store/useConnectivityStore';
import { useSessionStore } from '@/store/useSessionStore';
import { useDocumentCacheSync } from '../hooks/useDocumentCacheSync';
import { useUploadSending } from '../hooks/useUploadSending';

export function DocumentRuntime(): ReactNode {
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  useUploadSending(isOnline && isSignedIn);
  useDocumentCacheSync(isOnline && isSignedIn);
  return null;
}
