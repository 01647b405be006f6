import { createPersistedUserStore } from '@/store/createStores';

/** Maps a record id to the reason typed for an emergency request that has not been sent. */
export const useRequestDraftStore = createPersistedUserStore<Record<string, string>>(
  'emergencyRequestDrafts',
  {}
);

export function setRequestDraft(recordId: string, reason: string): void {
  useRequestDraftStore.setState({ [recordId]: reason });
}
