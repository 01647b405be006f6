import { addMilliseconds, DAY_MS, HOUR_MS } from '@kinrelay/shared/common/dates';
import { and, isNotNull, isNull, lte, not, or, type SQL } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Job } from '../../jobs/Job';
import { users } from '../auth/tables';
import { notifyOwner } from '../members/circleEvents';
import { createMemberJob } from '../members/createMemberJob';
import { isActiveSuccessor } from '../members/memberConditions';
import { updateMemberRow, type LockedMember } from '../members/memberQueries';
import { members } from '../members/tables';
import { hasWrappedKey } from './wrappedKeyQueries';

const FIRST_REMINDER_DELAY_MS = DAY_MS;
const REMINDER_INTERVAL_MS = 7 * DAY_MS;

function isKeyReminderDue(now: Date): SQL | undefined {
  return and(
    isActiveSuccessor(now),
    isNotNull(users.publicKey),
    not(hasWrappedKey()),
    lte(members.confirmedAt, addMilliseconds(now, -FIRST_REMINDER_DELAY_MS)),
    or(
      isNull(members.keyRemindedAt),
      lte(members.keyRemindedAt, addMilliseconds(now, -REMINDER_INTERVAL_MS))
    )
  );
}

async function sendKeyReminder(context: TransactionContext, member: LockedMember): Promise<void> {
  await updateMemberRow(context, member, { keyRemindedAt: context.now });
  await notifyOwner(context, member, {
    category: 'handoff',
    kind: 'record_key_pending',
    title: `One step is left for ${member.name}`,
    paragraphs: [
      `${member.name} does not have the key to the protected numbers in ${member.record.name}’s record. Without it they could not read member or account numbers after a hand-off.`,
      'Open the record in Kinrelay on your phone while you are online to finish this.',
    ],
    linkPath: `records/${member.recordId}`,
  });
}

export const KEY_JOBS: Job[] = [
  createMemberJob({
    name: 'send_key_reminders',
    intervalMs: HOUR_MS,
    isDue: isKeyReminderDue,
    processMember: sendKeyReminder,
  }),
];
