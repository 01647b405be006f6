import { hasErrorCode } from '@kinrelay/shared/common/CodedError';
import type { RecordSnapshot } from '@kinrelay/shared/records/recordSchemas';
import {
  staffPlanFieldsSchema,
  type StaffPlanFields,
} from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { saveStaffPlan } from '@/services/api/endpoints/staffPlans';
import { syncRecord } from '@/store/syncRecords';
import {
  setPlanDraft,
  useStaffPlanDraftStore,
  type PlanDraft,
} from '../store/useStaffPlanDraftStore';

const EMPTY_FIELDS: StaffPlanFields = { title: '', schedule: '', tasks: [], restrictions: '' };

interface StaffPlanForm {
  fields: StaffPlanFields;
  /** Keyed by path, such as `tasks.0.description`. Empty until the first attempt to save. */
  fieldErrors: Record<string, string | undefined>;
  hasDraft: boolean;
  isSaving: boolean;
  saveError: Error | null;
  updateFields(changes: Partial<StaffPlanFields>): void;
  submitForm(): void;
}

export function useStaffPlanForm(
  record: RecordSnapshot,
  planId: string,
  onSaved: () => void
): StaffPlanForm {
  const recordId = record.id;
  const plan = record.staffPlans.find(({ id }) => id === planId);
  const storedDraft = useStaffPlanDraftStore((state) => state.planDraftByPlanId[planId]);
  const draft = storedDraft ?? {
    recordId,
    fields: plan?.fields ?? EMPTY_FIELDS,
    baseVersion: plan?.version ?? 0,
  };
  const [isSubmitted, setIsSubmitted] = useState(false);
  const issues = staffPlanFieldsSchema.safeParse(draft.fields).error?.issues ?? [];

  const mutation = useMutation({
    mutationFn: ({ fields, baseVersion }: PlanDraft) =>
      saveStaffPlan({ recordId, planId }, { fields, baseVersion }),
    onSuccess: async (_result, sentDraft) => {
      await syncRecord(recordId);
      // Text that was typed during the request stays a draft.
      if (useStaffPlanDraftStore.getState().planDraftByPlanId[planId] === sentDraft) {
        setPlanDraft(planId, undefined);
      }
    },
    onError: (error) => {
      // The message has warned about the other edit, so a second attempt replaces it.
      if (hasErrorCode(error, 'staff_plan_version_conflict')) {
        setPlanDraft(planId, { ...draft, baseVersion: Number(error.details.version) });
      }
    },
  });

  return {
    fields: draft.fields,
    fieldErrors: Object.fromEntries(
      isSubmitted ? issues.map(({ path, message }) => [path.join('.'), message]) : []
    ),
    hasDraft: storedDraft !== undefined,
    isSaving: mutation.isPending,
    saveError: mutation.error,
    updateFields: (changes) =>
      setPlanDraft(planId, { ...draft, fields: { ...draft.fields, ...changes } }),
    submitForm: () => {
      setIsSubmitted(true);
      if (issues.length === 0) {
        mutation.mutate(draft, { onSuccess: onSaved });
      }
    },
  };
}
