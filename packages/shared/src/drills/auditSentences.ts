import type { AuditSentences } from '../audit/auditTypes';

export const DRILL_AUDIT_SENTENCES = {} satisfies AuditSentences;
