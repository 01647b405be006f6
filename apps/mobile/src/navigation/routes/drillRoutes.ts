import { DrillScreen } from '@/features/drills/screens/DrillScreen';
import type { RouteTable } from '@/navigation/RouteTable';

export type DrillParamList = { Drill: { recordId: string } };

export const DRILL_ROUTES: RouteTable<DrillParamList> = {
  Drill: { component: DrillScreen, path: 'records/:recordId/drill' },
};
