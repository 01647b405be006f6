import type { AuditSentences } from '../audit/auditTypes';

export const REMINDER_AUDIT_SENTENCES = {} satisfies AuditSentences;
