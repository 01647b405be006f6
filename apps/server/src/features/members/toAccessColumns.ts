import { GRANTS, type Grant } from '@kinrelay/shared/members/grants';
import type { MemberAccess } from '@kinrelay/shared/members/memberSchemas';
import { ValidationError } from '../../http/errors';

type AccessColumns = Omit<MemberAccess, 'endsAt'> & { endsAt: Date | null };

/** Only assigning a staff plan changes the `staffPlan` grant, so it comes from `currentGrants`. */
export function toAccessColumns(
  { role, grants, canReadSensitive, endsAt }: MemberAccess,
  currentGrants: Grant[],
  now: Date
): AccessColumns {
  if (endsAt && new Date(endsAt) <= now) {
    throw new ValidationError('endsAt', 'This date has passed. Choose today or a later date.');
  }
  return {
    role,
    grants: GRANTS.filter((grant) =>
      (grant === 'staffPlan' ? currentGrants : grants).includes(grant)
    ),
    canReadSensitive,
    endsAt: endsAt ? new Date(endsAt) : null,
  };
}
