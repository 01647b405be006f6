import type { AuditSentences } from '../audit/auditTypes';

export const RECORD_AUDIT_SENTENCES = {
  'record.created': ({ actorName }) => `${actorName} created the record.`,
  'record.viewed': ({ actorName }) => `${actorName} viewed the record.`,
} satisfies AuditSentences;
