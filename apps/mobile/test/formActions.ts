import { act, fireEvent, screen } from '@testing-library/react-native';
import { waitForPendingWrites } from '@/services/encryptedStorage/encryptedStorage';
import { getServices } from '@/services/Services';

/** Presses a control and waits for the writes that it starts. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(waitForPendingWrites);
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Replaces the state of the persisted `store` with its file, as a kill and a restart do. */
export async function reloadStoreFromDisk(store) {
  const { fileCache } = getServices();
  const path = `state/${store.persist.getOptions().name}`;
  await waitForPendingWrites();
  const fileText = await fileCache.readText(path);
  store.setState(store.getInitialState());
  await waitForPendingWrites();
  await fileCache.writeText(path, fileText);
  await store.persist.rehydrate();
}
