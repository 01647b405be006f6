import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@kinrelay/shared/common/dates';
import { and, desc, eq, isNull, lte, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { MAX_CONCURRENT_MAIL_COUNT, type MailOutcome } from '../../services/mail/Mailer';
import { composeEmail } from './composeEmail';
import { notifications, pendingEmails, type PendingEmail } from './tables';

/** Each sender holds a database connection while it waits for the mail server. */
const SENDER_COUNT = MAX_CONCURRENT_MAIL_COUNT;
const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
/** A shutdown waits for the running pass, so a backlog is spread over several passes. */
const MAX_PASS_DURATION_MS = 10 * SECOND_MS;

// Locking the notification too keeps two senders from settling its two addresses concurrently.
const getDueEmailQuery = definePreparedQuery((database) =>
  database
    .select({ email: pendingEmails, notification: notifications })
    .from(pendingEmails)
    .innerJoin(notifications, eq(notifications.id, pendingEmails.notificationId))
    .where(lte(pendingEmails.dueAt, sql.placeholder('now')))
    .orderBy(desc(pendingEmails.isUrgent), pendingEmails.dueAt, pendingEmails.id)
    .limit(1)
    .for('no key update', { skipLocked: true })
    .prepare('lock_due_email')
);

const getEmailDelete = definePreparedQuery((database) =>
  database
    .delete(pendingEmails)
    .where(eq(pendingEmails.id, sql.placeholder('id')))
    .prepare('delete_pending_email')
);

const getSettlementUpdate = definePreparedQuery((database) => {
  const isCovered = or(
    eq(notifications.id, sql.placeholder('notificationId')),
    eq(notifications.digestId, sql.placeholder('digestId'))
  );
  return database
    .update(notifications)
    .set({ emailSettledAt: sql`${sql.placeholder('now')}` })
    .where(and(isCovered, isNull(notifications.emailSettledAt)))
    .prepare('settle_notifications');
});

async function scheduleRetry(database: Queryable, email: PendingEmail, now: Date): Promise<void> {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** email.failureCount, MAX_RETRY_DELAY_MS);
  await database
    .update(pendingEmails)
    .set({ dueAt: addMilliseconds(now, delayMs), failureCount: email.failureCount + 1 })
    .where(eq(pendingEmails.id, email.id));
}

async function settleEmail(
  database: Queryable,
  { id, notificationId, digestId }: PendingEmail,
  outcome: MailOutcome | 'skipped',
  now: Date
): Promise<void> {
  await getEmailDelete(database).execute({ id });
  // A refusal starts no hand-off window while the other address may still take the warning.
  const isSettled =
    outcome === 'accepted' ||
    (outcome === 'refused' &&
      (await database.$count(pendingEmails, eq(pendingEmails.notificationId, notificationId))) ===
        0);
  if (isSettled) {
    await getSettlementUpdate(database).execute({ notificationId, digestId, now });
  }
}

/** Resolves to `false` when no e-mail is due. */
function sendNextEmail(dependencies: Dependencies): Promise<boolean> {
  const { clock, logger, mailer, settings } = dependencies;
  return runInTransaction(dependencies, async (context) => {
    const [row] = await getDueEmailQuery(context.database).execute({ now: context.now });
    if (!row) {
      return false;
    }
    const { email, notification } = row;
    let outcome: MailOutcome | 'skipped';
    try {
      const message = await composeEmail(context, notification, settings.publicUrl);
      outcome = message ? await mailer.sendMail({ ...message, to: email.address }) : 'skipped';
    } catch (error) {
      logger.warn({ err: error, notificationId: notification.id }, 'E-mail failed; retrying later');
      await scheduleRetry(context.database, email, clock.now());
      return true;
    }
    if (notification.userId) {
      await settleEmail(context.database, email, outcome, clock.now());
    } else {
      // No inbox shows it, and no account deletion would remove its address.
      await context.database.delete(notifications).where(eq(notifications.id, notification.id));
    }
    return true;
  });
}

export async function sendDueEmails(dependencies: Dependencies): Promise<void> {
  const { clock, logger } = dependencies;
  const deadline = addMilliseconds(clock.now(), MAX_PASS_DURATION_MS);
  async function runSender(): Promise<void> {
    let hasDueEmail = true;
    while (hasDueEmail && clock.now() < deadline) {
      hasDueEmail = await sendNextEmail(dependencies);
    }
  }

  // An idle pass uses one connection, not one per sender.
  if (await sendNextEmail(dependencies)) {
    await Promise.all(
      Array.from({ length: SENDER_COUNT }, () =>
        runSender().catch((error: unknown) => logger.error({ err: error }, 'E-mail sender failed'))
      )
    );
  }
}
