import type { RouteTable } from '../RouteTable';

export type StaffPlanParamList = {
  StaffPlans: { recordId: string };
};

// PLACEHOLDER
export const STAFF_PLAN_ROUTES: RouteTable<StaffPlanParamList> = {};
