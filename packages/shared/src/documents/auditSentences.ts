import type { AuditSentences } from '../audit/auditTypes';

export const DOCUMENT_AUDIT_SENTENCES = {} satisfies AuditSentences;
