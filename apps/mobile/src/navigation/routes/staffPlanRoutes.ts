import { AssignStaffPlanScreen } from '@/features/staffPlans/screens/AssignStaffPlanScreen';
import { ShiftNotesScreen } from '@/features/staffPlans/screens/ShiftNotesScreen';
import { StaffPlanEditorScreen } from '@/features/staffPlans/screens/StaffPlanEditorScreen';
import { StaffPlanScreen } from '@/features/staffPlans/screens/StaffPlanScreen';
import { StaffPlansScreen } from '@/features/staffPlans/screens/StaffPlansScreen';
import type { StaffPlanKey } from '@/services/api/endpoints/staffPlans';
import type { RouteTable } from '../RouteTable';

export type StaffPlanParamList = {
  StaffPlans: { recordId: string };
  StaffPlan: StaffPlanKey;
  StaffPlanEditor: StaffPlanKey;
  AssignStaffPlan: StaffPlanKey;
  ShiftNotes: StaffPlanKey;
};

const PLAN_PATH = 'records/:recordId/staff-plans/:planId';

export const STAFF_PLAN_ROUTES: RouteTable<StaffPlanParamList> = {
  StaffPlans: { component: StaffPlansScreen, path: 'records/:recordId/staff-plans' },
  StaffPlan: { component: StaffPlanScreen, path: PLAN_PATH },
  StaffPlanEditor: { component: StaffPlanEditorScreen, path: `${PLAN_PATH}/edit` },
  AssignStaffPlan: { component: AssignStaffPlanScreen, path: `${PLAN_PATH}/assign` },
  ShiftNotes: { component: ShiftNotesScreen, path: `${PLAN_PATH}/notes` },
};
