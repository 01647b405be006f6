import type { AuditSentences, AuditSubjects } from '../audit/auditTypes';

function createSentence(verb: string): (subjects: AuditSubjects) => string {
  return ({ actorName, targetLabel }) => `${actorName} ${verb} the reminder “${targetLabel}”.`;
}

export const REMINDER_AUDIT_SENTENCES = {
  'reminder.created': createSentence('added'),
  'reminder.updated': createSentence('changed'),
  'reminder.completed': createSentence('completed'),
  'reminder.reopened': createSentence('reopened'),
  'reminder.deleted': createSentence('deleted'),
} satisfies AuditSentences;
