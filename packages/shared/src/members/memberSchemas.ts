import { z } from 'zod';
import { emailSchema, idSchema, timestampSchema } from '../common/schemas';
import { GRANTS, grantSchema } from './grants';

export const INVITATION_VALIDITY_DAYS = 14;
export const CONFIRMATION_INTERVAL_DAYS = 182;

export const MEMBER_ROLES = ['contributor', 'viewer', 'successor'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export const MEMBER_STATES = ['invited', 'active', 'revoked'] as const;

export const memberSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** `null` until the invitation is accepted. */
  displayName: z.string().nullable(),
  role: z.enum(MEMBER_ROLES),
  state: z.enum(MEMBER_STATES),
  grants: z.array(grantSchema),
  canReadSensitive: z.boolean(),
  endsAt: timestampSchema.nullable(),
  hasRecordKey: z.boolean(),
  /** When the invitation was last sent. */
  invitedAt: timestampSchema,
  /** When the member accepted, or last confirmed being willing and reachable. */
  confirmedAt: timestampSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

/** What the owner chooses for a member. The server ignores `staffPlan` among `grants`. */
export const memberAccessSchema = z
  .object({
    role: z.enum(MEMBER_ROLES, 'Choose a role.'),
    grants: z.array(grantSchema).max(GRANTS.length).default([]),
    canReadSensitive: z.boolean().default(false),
    endsAt: timestampSchema.nullable().default(null),
  })
  .refine(
    ({ role, grants }) => role !== 'viewer' || !grants.some((grant) => grant.endsWith(':write')),
    { path: ['grants'], message: 'A viewer cannot edit. Make them a contributor instead.' }
  );
export type MemberAccess = z.infer<typeof memberAccessSchema>;

export const inviteMemberRequestSchema = memberAccessSchema.safeExtend({ email: emailSchema });
export type InviteMemberRequest = z.infer<typeof inviteMemberRequestSchema>;

/** An invitation as its recipient sees it. `id` is the id of the membership. */
export const invitationSchema = z.object({
  id: idSchema,
  recordName: z.string(),
  ownerName: z.string(),
  role: z.enum(MEMBER_ROLES),
  isExpired: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const keyChallengeResponseSchema = z.object({ challenge: z.string() });

export const confirmSuccessorRequestSchema = z.object({ secret: z.string().max(100) });
