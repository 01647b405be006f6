import { DOCUMENT_AUDIT_SENTENCES } from '../documents/auditSentences';
import { DRILL_AUDIT_SENTENCES } from '../drills/auditSentences';
import { EXPORT_AUDIT_SENTENCES } from '../exports/auditSentences';
import { HANDOFF_AUDIT_SENTENCES } from '../handoff/auditSentences';
import { KEY_AUDIT_SENTENCES } from '../keys/auditSentences';
import { MEMBER_AUDIT_SENTENCES } from '../members/auditSentences';
import { RECORD_AUDIT_SENTENCES } from '../records/auditSentences';
import { REMINDER_AUDIT_SENTENCES } from '../reminders/auditSentences';
import { SETTINGS_AUDIT_SENTENCES } from '../settings/auditSentences';
import { STAFF_PLAN_AUDIT_SENTENCES } from '../staffPlans/auditSentences';
import type { AuditKind } from './auditSchemas';
import { AUDIT_LOG_AUDIT_SENTENCES } from './auditSentences';

export const AUDIT_SENTENCES = {
  ...AUDIT_LOG_AUDIT_SENTENCES,
  ...DOCUMENT_AUDIT_SENTENCES,
  ...DRILL_AUDIT_SENTENCES,
  ...EXPORT_AUDIT_SENTENCES,
  ...HANDOFF_AUDIT_SENTENCES,
  ...KEY_AUDIT_SENTENCES,
  ...MEMBER_AUDIT_SENTENCES,
  ...RECORD_AUDIT_SENTENCES,
  ...REMINDER_AUDIT_SENTENCES,
  ...SETTINGS_AUDIT_SENTENCES,
  ...STAFF_PLAN_AUDIT_SENTENCES,
};

export type AuditAction = keyof typeof AUDIT_SENTENCES;

/** An action is `<subject>.<verb>`. These verbs mark a read, whichever feature declares it. */
const READ_ACTION_PATTERN = /[._](viewed|synced|downloaded|exported)/;

export function getAuditKind(action: AuditAction): AuditKind {
  if (READ_ACTION_PATTERN.test(action)) {
    return 'read';
  }
  if (action in MEMBER_AUDIT_SENTENCES || action in KEY_AUDIT_SENTENCES) {
    return 'circle';
  }
  if (action in HANDOFF_AUDIT_SENTENCES || action in DRILL_AUDIT_SENTENCES) {
    return 'handoff';
  }
  return 'edit';
}
