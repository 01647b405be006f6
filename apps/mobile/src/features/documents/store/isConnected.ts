import { useConnectivityStore } from '@/store/useConnectivityStore';
import { useSessionStore } from '@/store/useSessionStore';

/** Whether the phone is online with a session that has not expired. */
export function isConnected(): boolean {
  return (
    useConnectivityStore.getState().isOnline && useSessionStore.getState().status === 'signedIn'
  );
}
