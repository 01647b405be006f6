import type { AuditSentences } from '../audit/auditTypes';

export const DRILL_AUDIT_SENTENCES = {
  'drill.started': ({ actorName, targetLabel }) =>
    `${actorName} started a drill for ${targetLabel}.`,
  'drill.viewed': ({ actorName }) => `${actorName} opened the drill’s five items.`,
  'drill.completed': ({ actorName }) => `${actorName} completed the drill.`,
} satisfies AuditSentences;
