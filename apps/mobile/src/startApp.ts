import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { clearUserData } from './features/auth/signOut';
import { removeUnqueuedUploadFiles } from './features/documents/store/uploadQueue';
import { openEncryptedStorage } from './services/encryptedStorage/encryptedStorage';
import { removeExportFiles } from './services/exportFiles';
import { installServices, type Services } from './services/Services';
import { hydrateStores } from './store/createStores';
import { loadRecordCache } from './store/recordCache';
import { useConnectivityStore } from './store/useConnectivityStore';
import { restoreSession, useSessionStore } from './store/useSessionStore';

/** Removes what a killed process left behind. Never rejects, so that the app still starts. */
async function removeOrphanedData({ fileCache }: Services): Promise<void> {
  const { status, user } = useSessionStore.getState();
  await Promise.allSettled(
    status === 'signedOut' && !user
      ? [clearUserData()]
      : [removeExportFiles(), removeUnqueuedUploadFiles(), fileCache.removeTemporaryFiles()]
  );
}

/** Loads everything that the first screen needs from the device. It never waits for the network. */
export async function startApp(services: Services): Promise<void> {
  installServices(services);
  await openEncryptedStorage();
  await hydrateStores();
  await restoreSession();
  await loadRecordCache();
  await removeOrphanedData(services);

  services.connectivity.subscribe((isOnline) => {
    useConnectivityStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
