import type { MemberRole } from '@kinrelay/shared/members/memberSchemas';
import type { RouteTable } from '../RouteTable';

export type MemberParamList = {
  Circle: { recordId: string };
  InviteMember: { recordId: string; role?: MemberRole };
};

// PLACEHOLDER
export const MEMBER_ROUTES: RouteTable<MemberParamList> = {};
