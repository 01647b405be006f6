import type { MemberRole } from '@kinrelay/shared/members/memberSchemas';
import { CircleScreen } from '@/features/members/screens/CircleScreen';
import { EditMemberScreen } from '@/features/members/screens/EditMemberScreen';
import { InviteMemberScreen } from '@/features/members/screens/InviteMemberScreen';
import { MemberPreviewScreen } from '@/features/members/screens/MemberPreviewScreen';
import type { RouteTable } from '../RouteTable';

export type MemberParamList = {
  Circle: { recordId: string };
  InviteMember: { recordId: string; role?: MemberRole };
  EditMember: { recordId: string; memberId: string };
  /** Takes the params of the screen whose draft it shows. */
  MemberPreview: { recordId: string; memberId?: string; role?: MemberRole };
};

export const MEMBER_ROUTES: RouteTable<MemberParamList> = {
  Circle: { component: CircleScreen, path: 'records/:recordId/circle' },
  InviteMember: { component: InviteMemberScreen, path: 'records/:recordId/circle/invite' },
  EditMember: { component: EditMemberScreen, path: 'records/:recordId/circle/members/:memberId' },
  MemberPreview: { component: MemberPreviewScreen, path: 'records/:recordId/circle/preview' },
};
