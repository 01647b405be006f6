import type { Permissions } from '../members/permissions';
import type { StaffPlan, StaffPlanAssignment } from './staffPlanSchemas';

export function findOwnAssignment(
  { memberId }: Permissions,
  plan: StaffPlan
): StaffPlanAssignment | undefined {
  return plan.assignments.find((assignment) => assignment.memberId === memberId);
}

/** Release is read-only, so a released successor writes notes only when assigned. */
export function canAddShiftNote(permissions: Permissions, plan: StaffPlan): boolean {
  return permissions.role === 'owner' || findOwnAssignment(permissions, plan) !== undefined;
}
