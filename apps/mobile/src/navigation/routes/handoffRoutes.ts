import type { RouteTable } from '../RouteTable';

export type HandoffParamList = {
  Handoff: { recordId: string };
  CheckIn: undefined;
};

// PLACEHOLDER
export const HANDOFF_ROUTES: RouteTable<HandoffParamList> = {};
