import type { AuditSentences } from '../audit/auditTypes';

export const KEY_AUDIT_SENTENCES = {} satisfies AuditSentences;
