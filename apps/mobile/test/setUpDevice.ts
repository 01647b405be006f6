import { cleanup } from '@testing-library/react-native';
import { apiClient } from '@/services/api/apiClient';
import { waitForPendingWrites } from '@/services/encryptedStorage/encryptedStorage';
import { startApp } from '@/startApp';
import { resetUserStores } from '@/store/createStores';
import { queryClient } from '@/store/queryClient';
import { createFakeServices } from './createFakeServices';
import { FakeApi } from './fakes/FakeApi';

/**
 * Call at the top level of a test file. Before each test, the returned object gets new fake
 * services and a new `api`, and the app starts signed out with empty stores.
 */
export function setUpDevice() {
  const device = {};

  beforeEach(async () => {
    Object.assign(device, createFakeServices(), { api: new FakeApi() });
    apiClient.defaults.adapter = device.api.handleRequest;
    await startApp(device);
  });

  afterEach(async () => {
    cleanup();
    resetUserStores();
    queryClient.clear();
    await waitForPendingWrites();
  });

  return device;
}
