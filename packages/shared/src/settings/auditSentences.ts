import type { AuditSentences } from '../audit/auditTypes';

export const SETTINGS_AUDIT_SENTENCES = {
  'archive.exported': ({ actorName }) => `${actorName} exported the whole record.`,
  'account_deletion.requested': ({ actorName }) =>
    `${actorName} asked to delete their account and this record.`,
  'account_deletion.cancelled': ({ actorName }) =>
    `${actorName} cancelled the deletion of their account.`,
} satisfies AuditSentences;
