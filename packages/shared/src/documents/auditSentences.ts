import type { AuditSentences } from '../audit/auditTypes';

export const DOCUMENT_AUDIT_SENTENCES = {
  'document.uploaded': ({ actorName, targetLabel }) => `${actorName} added “${targetLabel}”.`,
  'document.rejected': ({ targetLabel }) =>
    `“${targetLabel}” did not pass its check and was removed.`,
  'document.downloaded': ({ actorName, targetLabel }) =>
    `${actorName} downloaded “${targetLabel}”.`,
  'document.updated': ({ actorName, targetLabel }) =>
    `${actorName} changed the details of “${targetLabel}”.`,
  'document.deleted': ({ actorName, targetLabel }) => `${actorName} deleted “${targetLabel}”.`,
} satisfies AuditSentences;
