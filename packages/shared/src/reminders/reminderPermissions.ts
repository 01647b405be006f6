import {
  canReadScope,
  canReadWholeRecord,
  hasWriteGrant,
  type Permissions,
} from '../members/permissions';
import { RECORD_SCOPES, type RecordScope } from '../records/scopes';

export interface ReminderClassification {
  scope: RecordScope | null;
  /** The reminder is linked to a document that needs `canReadSensitive`. */
  isSensitive?: boolean;
}

export function canReadReminder(
  permissions: Permissions,
  { scope, isSensitive }: ReminderClassification
): boolean {
  if (isSensitive && !permissions.canReadSensitive) {
    return false;
  }
  return scope ? canReadScope(permissions, scope) : canReadWholeRecord(permissions);
}

/** Ignores the plan, which the caller checks where a lapse matters. */
export function canWriteReminder(
  permissions: Permissions,
  reminder: ReminderClassification
): boolean {
  return (
    canReadReminder(permissions, reminder) &&
    (reminder.scope ? hasWriteGrant(permissions, reminder.scope) : permissions.role === 'owner')
  );
}

export function canCompleteReminder(
  permissions: Permissions,
  reminder: ReminderClassification
): boolean {
  return permissions.isReleased || canWriteReminder(permissions, reminder);
}

export function canCreateReminders(permissions: Permissions): boolean {
  return RECORD_SCOPES.some((scope) => hasWriteGrant(permissions, scope));
}
