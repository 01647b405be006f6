import type { AuditSentences } from '../audit/auditTypes';

export const STAFF_PLAN_AUDIT_SENTENCES = {} satisfies AuditSentences;
