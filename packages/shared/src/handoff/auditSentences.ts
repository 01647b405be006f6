import type { AuditSentences } from '../audit/auditTypes';

export const HANDOFF_AUDIT_SENTENCES = {} satisfies AuditSentences;
