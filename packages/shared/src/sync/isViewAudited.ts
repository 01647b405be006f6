import type { Permissions } from '../members/permissions';

/** A member with no grant sees only the name, which is not a view of the record. */
export function isViewAudited({ role, grants }: Permissions): boolean {
  return role !== 'owner' && grants.length > 0;
}
