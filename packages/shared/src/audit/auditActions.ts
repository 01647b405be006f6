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

export const AUDIT_SENTENCES = {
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
