import type { AuditSentences } from '../audit/auditTypes';

export const EXPORT_AUDIT_SENTENCES = {
  'emergency_sheet.downloaded': ({ actorName }) => `${actorName} downloaded the emergency sheet.`,
  'letter.downloaded': ({ actorName }) => `${actorName} downloaded the letter of intent.`,
  'record.reviewed': ({ actorName }) =>
    `${actorName} confirmed that the essentials are up to date.`,
} satisfies AuditSentences;
