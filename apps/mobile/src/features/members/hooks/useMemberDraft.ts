import {
  createDraftFromMember,
  createEmptyDraft,
  type MemberDraft,
} from '@kinrelay/shared/members/memberDraft';
import type { Member, MemberRole } from '@kinrelay/shared/members/memberSchemas';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import { setMemberDraft, useMemberDraftStore } from '../store/useMemberDraftStore';

/** Identifies a form. Each has its own draft. */
export interface DraftTarget {
  record: RecordSnapshot;
  /** Omitted for an invitation. */
  member?: Member;
  /** The role that an invitation starts with. */
  initialRole?: MemberRole;
  /** The wizard shows fewer fields, so it must not send choices that were made in the full form. */
  isInWizard?: boolean;
}

export interface MemberDraftState {
  draft: MemberDraft;
  hasUnsavedChanges: boolean;
  changeDraft: (changes: Partial<MemberDraft>) => void;
  discardDraft: () => void;
}

export function useMemberDraft({
  record,
  member,
  initialRole,
  isInWizard,
}: DraftTarget): MemberDraftState {
  const draftKey = [record.id, member?.id, initialRole, isInWizard].join(':');
  const storedDraft = useMemberDraftStore((state) => state.draftByKey[draftKey]);
  const draft =
    storedDraft ??
    (member
      ? createDraftFromMember(member, record.timeZone)
      : createEmptyDraft(initialRole ?? null));
  return {
    draft,
    hasUnsavedChanges: storedDraft !== undefined,
    changeDraft: (changes) => setMemberDraft(draftKey, { ...draft, ...changes }),
    discardDraft: () => setMemberDraft(draftKey, undefined),
  };
}
