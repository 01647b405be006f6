import type { AuditSentences } from '../audit/auditTypes';

export const SETTINGS_AUDIT_SENTENCES = {} satisfies AuditSentences;
