import type { AuditSentences } from '../audit/auditTypes';

export const MEMBER_AUDIT_SENTENCES = {
  'member.invited': ({ actorName, targetLabel }) => `${actorName} invited ${targetLabel}.`,
  'member.added': ({ actorName, targetLabel }) => `${actorName} added ${targetLabel}.`,
  'member.invitation_resent': ({ actorName, targetLabel }) =>
    `${actorName} sent the invitation to ${targetLabel} again.`,
  'member.invitation_superseded': ({ targetLabel }) =>
    `The invitation to ${targetLabel} was closed, because that person already has access.`,
  'member.accepted': ({ actorName }) => `${actorName} joined the circle.`,
  'member.declined': ({ actorName }) => `${actorName} declined the invitation.`,
  'member.left': ({ actorName }) => `${actorName} left the circle.`,
  'member.account_deleted': ({ targetLabel }) =>
    `${targetLabel} deleted their account and left the circle.`,
  'member.role_changed': ({ actorName, targetLabel }) => `${actorName} made ${targetLabel}.`,
  'member.access_changed': ({ actorName, targetLabel }) =>
    `${actorName} changed what is shared with ${targetLabel}.`,
  'member.revoked': ({ actorName, targetLabel }) =>
    `${actorName} removed ${targetLabel} from the circle.`,
  'member.expired': ({ targetLabel }) => `Access for ${targetLabel} reached its end date.`,
  'member.email_changed': ({ targetLabel }) => `${targetLabel} changed their e-mail address.`,
  'member.confirmed': ({ actorName }) => `${actorName} confirmed they are still ready to step in.`,
} satisfies AuditSentences;
