import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas';
import type { RecordScope } from '../records/scopes';
import { grantSchema } from './grants';
import { MEMBER_ROLES } from './memberSchemas';

/** What one user may do with one record, as the server resolved it. */
export const permissionsSchema = z.object({
  role: z.enum(['owner', ...MEMBER_ROLES]),
  /** `null` for the owner. */
  memberId: idSchema.nullable(),
  isReleased: z.boolean(),
  /** Effective grants: ownership and release are already expanded. */
  grants: z.array(grantSchema),
  canReadSensitive: z.boolean(),
  endsAt: timestampSchema.nullable(),
  isPlanLapsed: z.boolean(),
});
export type Permissions = z.infer<typeof permissionsSchema>;

export function canReadScope(permissions: Permissions, scope: RecordScope): boolean {
  return permissions.grants.includes(`${scope}:read`) || hasWriteGrant(permissions, scope);
}

export function hasWriteGrant(permissions: Permissions, scope: RecordScope): boolean {
  return permissions.grants.includes(`${scope}:write`);
}

export function canEditScope(permissions: Permissions, scope: RecordScope): boolean {
  return hasWriteGrant(permissions, scope) && !permissions.isPlanLapsed;
}

export function canReadWholeRecord(permissions: Permissions): boolean {
  return permissions.role === 'owner' || permissions.isReleased;
}
