import type { AuditSentences } from './auditTypes';

export const AUDIT_LOG_AUDIT_SENTENCES = {
  'audit_log.viewed': ({ actorName }) => `${actorName} viewed the activity log.`,
  'audit_log.exported': ({ actorName }) => `${actorName} exported the activity log.`,
} satisfies AuditSentences;
