import type { AuditSentences } from '../audit/auditTypes';

export const MEMBER_AUDIT_SENTENCES = {} satisfies AuditSentences;
