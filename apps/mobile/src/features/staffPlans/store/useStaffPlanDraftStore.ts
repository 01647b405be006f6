import type {
  AddShiftNoteRequest,
  SaveStaffPlanRequest,
} from '@kinrelay/shared/staffPlans/staffPlanSchemas';
import { createPersistedUserStore } from '@/store/createStores';

export interface PlanDraft extends SaveStaffPlanRequest {
  recordId: string;
}

interface StaffPlanDraftState {
  planDraftByPlanId: Record<string, PlanDraft | undefined>;
  noteDraftByPlanId: Record<string, AddShiftNoteRequest | undefined>;
}

/** Every keystroke is kept here until the server has confirmed it. */
export const useStaffPlanDraftStore = createPersistedUserStore<StaffPlanDraftState>(
  'staffPlanDrafts',
  {
    planDraftByPlanId: {},
    noteDraftByPlanId: {},
  }
);

/** `undefined` discards the draft. */
export function setPlanDraft(planId: string, draft: PlanDraft | undefined): void {
  useStaffPlanDraftStore.setState((state) => ({
    planDraftByPlanId: { ...state.planDraftByPlanId, [planId]: draft },
  }));
}

/** `undefined` discards the draft. */
export function setNoteDraft(planId: string, draft: AddShiftNoteRequest | undefined): void {
  useStaffPlanDraftStore.setState((state) => ({
    noteDraftByPlanId: { ...state.noteDraftByPlanId, [planId]: draft },
  }));
}

export function useStaffPlanDraftCount(): number {
  return useStaffPlanDraftStore(
    ({ planDraftByPlanId, noteDraftByPlanId }) =>
      [...Object.values(planDraftByPlanId), ...Object.values(noteDraftByPlanId)].filter(Boolean)
        .length
  );
}
