import type { AuditSentences } from '../audit/auditTypes';

export const EXPORT_AUDIT_SENTENCES = {} satisfies AuditSentences;
