import { formatZonedDateTime } from '@kinrelay/shared/common/dates';
import type { HandoffEvent } from '@kinrelay/shared/handoff/auditSentences';
import { CIRCLE_NOTICES } from '@kinrelay/shared/handoff/notices/circleNotices';
import type { HandoffNotice, NoticeTemplate } from '@kinrelay/shared/handoff/notices/noticeTypes';
import { OWNER_NOTICES } from '@kinrelay/shared/handoff/notices/ownerNotices';
import { SUCCESSOR_NOTICES } from '@kinrelay/shared/handoff/notices/successorNotices';
import { ne } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import type { Caller } from '../auth/authenticateSession';
import { listActiveMemberUsers } from '../members/listActiveMemberUsers';
import { members } from '../members/tables';
import { enqueueNotification } from '../notifications/enqueueNotification';
import type { Recipient, Successor } from './getSuccessor';

interface HandoffEventInput {
  event: HandoffEvent;
  /** `null` for the job. */
  actor: Caller | null;
  deadline?: Date | null;
  isDeniedByDefault?: boolean;
}

function getLinkPath(screen: HandoffNotice['screen'], recordId: string): string {
  return {
    home: 'home',
    checkIn: 'check-in',
    record: `records/${recordId}`,
    handoff: `records/${recordId}/handoff`,
    circle: `records/${recordId}/circle`,
    startHere: `records/${recordId}/start-here`,
  }[screen];
}

/** Audits `event` and enqueues its notices. Returns the id of the owner's notice, if it has one. */
export async function recordHandoffEvent(
  context: TransactionContext,
  successor: Successor,
  { event, actor, deadline, isDeniedByDefault = false }: HandoffEventInput
): Promise<string | null> {
  const { recordId, recordName, memberId, name, owner, user, isActive } = successor;
  await insertAuditEvent(context, {
    recordId,
    actor,
    action: event,
    target: memberId,
    targetLabel: name,
  });

  function enqueueNotice(recipient: Recipient, template: NoticeTemplate): Promise<string> {
    const { screen, ...content } = template({
      ownerName: owner.displayName,
      successorName: name,
      recordName,
      deadline: deadline ? formatZonedDateTime(deadline, recipient.timeZone) : '',
      isDeniedByDefault,
    });
    return enqueueNotification(context, {
      ...content,
      recipient: { userId: recipient.id },
      recordId,
      category: 'handoff',
      kind: event.replace('.', '_'),
      linkPath: getLinkPath(screen, recordId),
    });
  }

  const successorTemplate = SUCCESSOR_NOTICES[event];
  if (successorTemplate && user && isActive) {
    await enqueueNotice(user, successorTemplate);
  }
  const circleTemplate = CIRCLE_NOTICES[event];
  if (circleTemplate) {
    for (const member of await listActiveMemberUsers(context, recordId, ne(members.id, memberId))) {
      await enqueueNotice(member, circleTemplate);
    }
  }
  const ownerTemplate = OWNER_NOTICES[event];
  return ownerTemplate ? enqueueNotice(owner, ownerTemplate) : null;
}
