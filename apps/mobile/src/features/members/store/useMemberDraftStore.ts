import type { MemberDraft } from '@kinrelay/shared/members/memberDraft';
import { createPersistedUserStore } from '@/store/createStores';

/** Unsent invitations and unsaved access changes, so that leaving a form loses nothing. */
export const useMemberDraftStore = createPersistedUserStore<{
  draftByKey: Record<string, MemberDraft | undefined>;
}>('memberDrafts', { draftByKey: {} });

/** `undefined` removes the draft. */
export function setMemberDraft(draftKey: string, draft: MemberDraft | undefined): void {
  useMemberDraftStore.setState(({ draftByKey }) => ({
    draftByKey: { ...draftByKey, [draftKey]: draft },
  }));
}
