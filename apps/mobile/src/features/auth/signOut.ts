import { setSessionToken } from '@/services/api/apiClient';
import { postSignOut } from '@/services/api/endpoints/auth';
import { waitForPendingWrites } from '@/services/encryptedStorage/encryptedStorage';
import { USER_FILES_DIRECTORY } from '@/services/fileCache/cachePaths';
import { getServices } from '@/services/Services';
import { resetUserStores } from '@/store/createStores';
import { queryClient } from '@/store/queryClient';
import { clearRecordCache } from '@/store/recordCache';
import { settleReverification } from './reverification';

/** Removes everything that belongs to the user from this phone. One failure stops no other step. */
export async function clearUserData(): Promise<void> {
  const { credentialStore, fileCache, localNotifications } = getServices();
  setSessionToken(null);
  settleReverification(false);
  resetUserStores();
  queryClient.clear();
  await Promise.all([
    credentialStore.removeCredential('sessionToken'),
    credentialStore.removeCredential('privateKey'),
    clearRecordCache(),
    fileCache.removePath(USER_FILES_DIRECTORY),
    fileCache.removeTemporaryFiles(),
    localNotifications.cancelAllNotifications(),
    waitForPendingWrites(),
  ]);
}

/** Also works offline: the server then keeps a session whose token no phone holds. */
export async function signOut(): Promise<void> {
  await postSignOut().catch(() => undefined);
  await clearUserData();
}
