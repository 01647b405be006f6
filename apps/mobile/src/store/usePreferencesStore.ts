import { createPersistedStore } from './createStores';

interface PreferencesState {
  theme: 'light' | 'dark' | 'system';
  textScale: number;
}

export const usePreferencesStore = createPersistedStore<PreferencesState>('preferences', {
  theme: 'system',
  textScale: 1,
});
