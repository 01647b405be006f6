import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';
import {
  readEncryptedJson,
  removeEncryptedJson,
  writeEncryptedJson,
} from '@/services/encryptedStorage/encryptedStorage';

type Store<State> = UseBoundStore<StoreApi<State>>;

const STORE_FORMAT_VERSION = 1;

const hydrateCallbacks: (() => Promise<void>)[] = [];
const resetCallbacks: (() => void)[] = [];
const rewriteCallbackByName = new Map<string, () => void>();

/** Names the stored values whose latest write failed, as on a full disk. */
export const useStorageErrorStore = create<{ failedNames: string[] }>(() => ({ failedNames: [] }));

export function clearStorageError(name: string): void {
  useStorageErrorStore.setState(({ failedNames }) => ({
    failedNames: failedNames.filter((failedName) => failedName !== name),
  }));
}

/** Records the result of `write` in `useStorageErrorStore`. Never rejects. */
export function trackStorageWrite(name: string, write: Promise<void>): Promise<void> {
  return write.then(
    () => clearStorageError(name),
    () =>
      useStorageErrorStore.setState(({ failedNames }) => ({
        failedNames: [...new Set([...failedNames, name])],
      }))
  );
}

function createEncryptedStorage<State>(): PersistStorage<State> {
  return {
    getItem: readEncryptedJson,
    setItem: (name, value) => trackStorageWrite(name, writeEncryptedJson(name, value)),
    removeItem: removeEncryptedJson,
  };
}

/** State that is kept encrypted on disk and survives sign-out. It must be JSON. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State
): Store<State> {
  let hydrationError: unknown;
  const store = create<State>()(
    persist(() => initialState, {
      name,
      version: STORE_FORMAT_VERSION,
      storage: createEncryptedStorage(),
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        hydrationError = error;
      },
    })
  );
  rewriteCallbackByName.set(name, () => store.setState({}));
  hydrateCallbacks.push(async () => {
    await store.persist.rehydrate();
    // zustand swallows a read error, and the next write would then replace the stored state.
    if (hydrationError) {
      throw hydrationError;
    }
  });
  return store;
}

/** State that is kept encrypted on disk and reset at sign-out. It must be JSON. */
export function createPersistedUserStore<State extends object>(
  name: string,
  initialState: State
): Store<State> {
  const store = createPersistedStore(name, initialState);
  resetCallbacks.push(() => store.setState(initialState, true));
  return store;
}

/** State that is kept in memory and reset at sign-out. */
export function createUserStore<State extends object>(initialState: State): Store<State> {
  const store = create<State>(() => initialState);
  resetCallbacks.push(() => store.setState(initialState, true));
  return store;
}

export async function hydrateStores(): Promise<void> {
  await Promise.all(hydrateCallbacks.map((hydrateStore) => hydrateStore()));
}

export function rewriteUnsavedStores(): void {
  useStorageErrorStore
    .getState()
    .failedNames.forEach((name) => rewriteCallbackByName.get(name)?.());
}

export function resetUserStores(): void {
  resetCallbacks.forEach((resetStore) => resetStore());
}
