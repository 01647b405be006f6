import type { AuditSentences } from '../audit/auditTypes';

export const KEY_AUDIT_SENTENCES = {
  'record_key.created': ({ actorName }) => `${actorName} set up the key for protected numbers.`,
  'record_key.replaced': ({ actorName }) => `${actorName} started a new key for protected numbers.`,
  'record_key.delivered': ({ actorName, targetLabel }) =>
    `${actorName} prepared the key to protected numbers for ${targetLabel}.`,
  'key_pair.replaced': ({ actorName }) => `${actorName} replaced their lost personal key.`,
} satisfies AuditSentences;
