import { waitForPendingWrites } from '@/services/encryptedStorage/encryptedStorage';
import { startApp } from '@/startApp';
import { resetUserStores } from '@/store/createStores';

/** Empties the memory and keeps the files as they are. */
export async function killApp(device) {
  await waitForPendingWrites();
  const files = new Map(device.fileCache.files);
  resetUserStores();
  await waitForPendingWrites();
  device.fileCache.files = files;
}

export async function restartApp(device) {
  await killApp(device);
  await startApp(device);
}
