import type { RouteTable } from '../RouteTable';

export type DrillParamList = {
  Drill: { recordId: string };
};

// PLACEHOLDER
export const DRILL_ROUTES: RouteTable<DrillParamList> = {};
