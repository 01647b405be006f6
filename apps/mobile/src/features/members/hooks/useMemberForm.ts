import { CodedError } from '@kinrelay/shared/common/CodedError';
import { getErrorMessage } from '@kinrelay/shared/common/errorMessages';
import { parseMemberDraft, type MemberDraftErrors } from '@kinrelay/shared/members/memberDraft';
import type { InviteMemberRequest } from '@kinrelay/shared/members/memberSchemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { inviteMember, updateMember } from '@/services/api/endpoints/members';
import { syncRecord } from '@/store/syncRecords';
import { useMemberDraft, type DraftTarget, type MemberDraftState } from './useMemberDraft';

export interface MemberFormState extends MemberDraftState {
  target: DraftTarget;
  fieldErrors: MemberDraftErrors;
  /** The first problem. It is shown at the button, because its field may be scrolled out of view. */
  errorMessage: string | undefined;
  isSubmitting: boolean;
  submitForm: () => void;
}

function getServerErrors(error: unknown): MemberDraftErrors {
  const field = error instanceof CodedError ? error.details.field : undefined;
  return error ? { [String(field ?? 'form')]: getErrorMessage(error) } : {};
}

/** Invites someone, or updates `target.member` when there is one. */
export function useMemberForm(target: DraftTarget, onSaved?: () => void): MemberFormState {
  const { record, member } = target;
  const draftState = useMemberDraft(target);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const submission = useMutation({
    mutationFn: async ({ email, ...access }: InviteMemberRequest) => {
      await (member
        ? updateMember(record.id, member.id, access)
        : inviteMember(record.id, { email, ...access }));
      await syncRecord(record.id);
      setHasSubmitted(false);
      draftState.discardDraft();
    },
  });

  const { request, errors } = parseMemberDraft(draftState.draft, record.timeZone);
  const fieldErrors = { ...(hasSubmitted && errors), ...getServerErrors(submission.error) };
  return {
    ...draftState,
    target,
    fieldErrors,
    errorMessage: Object.values(fieldErrors)[0],
    isSubmitting: submission.isPending,
    changeDraft: (changes) => {
      if (submission.isError) {
        submission.reset();
      }
      draftState.changeDraft(changes);
    },
    submitForm: () => {
      setHasSubmitted(true);
      if (request) {
        submission.mutate(request, { onSuccess: () => onSaved?.() });
      }
    },
  };
}
