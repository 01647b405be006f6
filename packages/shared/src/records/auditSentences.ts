import type { AuditSentences } from '../audit/auditTypes';

export const RECORD_AUDIT_SENTENCES = {
  'record.created': ({ actorName }) => `${actorName} created the record.`,
  'record.viewed': ({ actorName }) => `${actorName} viewed the record.`,
  'record.viewed_offline': ({ actorName, targetLabel }) =>
    `${actorName} viewed the record offline on ${targetLabel}.`,
  'record.synced': ({ actorName }) => `${actorName}’s phone received the latest changes.`,
  'history.viewed': ({ actorName, targetLabel }) =>
    `${actorName} viewed the history of ${targetLabel}.`,
  'item.created': ({ actorName, targetLabel }) => `${actorName} added ${targetLabel}.`,
  'item.updated': ({ actorName, targetLabel }) => `${actorName} changed ${targetLabel}.`,
  'item.deleted': ({ actorName, targetLabel }) => `${actorName} deleted ${targetLabel}.`,
  'item.restored': ({ actorName, targetLabel }) => `${actorName} restored ${targetLabel}.`,
  'item.none_known_set': ({ actorName, targetLabel }) =>
    `${actorName} answered “None known” for ${targetLabel}.`,
  'item.none_known_cleared': ({ actorName, targetLabel }) =>
    `${actorName} removed the answer “None known” for ${targetLabel}.`,
} satisfies AuditSentences;
