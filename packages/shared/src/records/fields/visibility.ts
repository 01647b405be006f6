/** Flags of a field that both the emergency sheet and staff plans show. */
export const ON_SHEET_AND_STAFF_PLAN = { isOnEmergencySheet: true, isInStaffPlan: true } as const;
