import type { HandoffTrigger } from '@kinrelay/shared/handoff/handoffSchemas';
import { CheckInScreen } from '@/features/handoff/screens/CheckInScreen';
import { HandoffRuleScreen } from '@/features/handoff/screens/HandoffRuleScreen';
import { HandoffScreen } from '@/features/handoff/screens/HandoffScreen';
import type { RouteTable } from '../RouteTable';

export type HandoffParamList = {
  Handoff: { recordId: string };
  HandoffRule: { recordId: string; memberId: string; trigger: HandoffTrigger };
  CheckIn: undefined;
};

export const HANDOFF_ROUTES: RouteTable<HandoffParamList> = {
  Handoff: { component: HandoffScreen, path: 'records/:recordId/handoff' },
  HandoffRule: {
    component: HandoffRuleScreen,
    path: 'records/:recordId/handoff/:memberId/:trigger',
  },
  CheckIn: { component: CheckInScreen, path: 'check-in' },
};
