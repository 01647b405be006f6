import type { AuditSentences } from '../audit/auditTypes';

/** `targetLabel` is the successor's name. */
export const HANDOFF_AUDIT_SENTENCES = {
  'check_in.confirmed': ({ actorName }) => `${actorName} checked in.`,
  'check_in.paused': ({ actorName }) => `${actorName} paused check-ins.`,
  'check_in.resumed': ({ actorName }) => `${actorName} resumed check-ins.`,
  'handoff_rule.armed': ({ actorName, targetLabel }) =>
    `${actorName} set a hand-off rule for ${targetLabel}.`,
  'handoff_rule.cancelled': ({ actorName, targetLabel }) =>
    `${actorName} turned off a hand-off rule for ${targetLabel}.`,
  'handoff_rule.expired': ({ targetLabel }) =>
    `The hand-off date for ${targetLabel} passed while it was on hold, so it was turned off.`,
  'handoff_rule.advance_notice': ({ targetLabel }) =>
    `The owner was reminded that the hand-off date for ${targetLabel} is near.`,
  'handoff_rule.pending': ({ targetLabel }) =>
    `A missed check-in started the 48-hour countdown to give ${targetLabel} access.`,
  'handoff_rule.rearmed': ({ actorName, targetLabel }) =>
    `${actorName} stopped the countdown to give ${targetLabel} access.`,
  'handoff_rule.released': ({ targetLabel }) =>
    `A hand-off rule gave ${targetLabel} access to the whole record.`,
  'handoff.interrupted': ({ targetLabel }) =>
    `After an outage, the owner was told again about the hand-off to ${targetLabel}.`,
  'handoff.tested': ({ actorName, targetLabel }) =>
    `${actorName} tested the hand-off to ${targetLabel}.`,
  'handoff.access_ended': ({ actorName, targetLabel }) =>
    `${actorName} ended ${targetLabel}’s access to the whole record.`,
  'emergency_request.created': ({ actorName }) => `${actorName} asked for emergency access.`,
  'emergency_request.restarted': ({ targetLabel }) =>
    `${targetLabel}’s emergency request was passed to the new owner.`,
  'emergency_request.approved': ({ actorName, targetLabel }) =>
    `${actorName} approved emergency access for ${targetLabel}.`,
  'emergency_request.denied': ({ actorName, targetLabel }) =>
    `${actorName} denied emergency access for ${targetLabel}.`,
  'emergency_request.auto_released': ({ targetLabel }) =>
    `${targetLabel} got emergency access after 72 hours with no reply.`,
  'emergency_request.auto_denied': ({ targetLabel }) =>
    `${targetLabel}’s emergency request was denied after 72 hours with no reply.`,
  'emergency_request.cancelled': ({ targetLabel }) =>
    `${targetLabel}’s emergency request was withdrawn.`,
  'ownership_transfer.allowed': ({ actorName, targetLabel }) =>
    `${actorName} allowed ${targetLabel} to take ownership after a hand-off.`,
  'ownership_transfer.disallowed': ({ actorName, targetLabel }) =>
    `${actorName} no longer allows ${targetLabel} to take ownership.`,
  'ownership_transfer.claimed': ({ actorName }) => `${actorName} asked to take ownership.`,
  'ownership_transfer.cancelled': ({ actorName, targetLabel }) =>
    `${actorName} stopped the transfer of ownership to ${targetLabel}.`,
  'ownership_transfer.completed': ({ targetLabel }) =>
    `${targetLabel} became the owner of the record.`,
} satisfies AuditSentences;

export type HandoffEvent = keyof typeof HANDOFF_AUDIT_SENTENCES;
