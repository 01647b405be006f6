import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { openEncryptedStorage } from './services/encryptedStorage/encryptedStorage';
import { installServices, type Services } from './services/Services';
import { hydrateStores } from './store/createStores';
import { loadRecordCache } from './store/loadRecordCache';
import { useConnectivityStore } from './store/useConnectivityStore';
import { restoreSession } from './store/useSessionStore';

/** Loads everything that the first screen needs from the device. It never waits for the network. */
export async function startApp(services: Services): Promise<void> {
  installServices(services);
  await openEncryptedStorage();
  await hydrateStores();
  await restoreSession();
  await loadRecordCache();

  services.connectivity.subscribe((isOnline) => {
    useConnectivityStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
