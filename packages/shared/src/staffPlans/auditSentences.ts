import type { AuditSentences } from '../audit/auditTypes';

export const STAFF_PLAN_AUDIT_SENTENCES = {
  'staff_plan.created': ({ actorName, targetLabel }) =>
    `${actorName} created the staff plan “${targetLabel}”.`,
  'staff_plan.updated': ({ actorName, targetLabel }) =>
    `${actorName} edited the staff plan “${targetLabel}”.`,
  'staff_plan.deleted': ({ actorName, targetLabel }) =>
    `${actorName} deleted the staff plan “${targetLabel}”.`,
  'staff_plan.assigned': ({ actorName, targetLabel }) =>
    `${actorName} shared a staff plan with ${targetLabel}.`,
  'staff_plan.unassigned': ({ actorName, targetLabel }) =>
    `${actorName} stopped sharing a staff plan with ${targetLabel}.`,
  'staff_plan.acknowledged': ({ actorName, targetLabel }) =>
    `${actorName} confirmed reading the staff plan “${targetLabel}”.`,
  'staff_plan.downloaded': ({ actorName, targetLabel }) =>
    `${actorName} downloaded the staff plan “${targetLabel}”.`,
  'shift_note.created': ({ actorName, targetLabel }) =>
    `${actorName} added a shift note to “${targetLabel}”.`,
  'shift_note.viewed': ({ actorName, targetLabel }) =>
    `${actorName} read the shift notes of “${targetLabel}”.`,
} satisfies AuditSentences;
