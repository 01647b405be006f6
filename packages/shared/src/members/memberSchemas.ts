import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas';
import { grantSchema } from './grants';

export const MEMBER_ROLES = ['contributor', 'viewer', 'successor'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export const MEMBER_STATES = ['invited', 'active', 'revoked'] as const;

export const memberSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string().nullable(),
  role: z.enum(MEMBER_ROLES),
  state: z.enum(MEMBER_STATES),
  grants: z.array(grantSchema),
  canReadSensitive: z.boolean(),
  endsAt: timestampSchema.nullable(),
  hasRecordKey: z.boolean(),
  /** When the member accepted, or last confirmed being willing and reachable. */
  confirmedAt: timestampSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;
