import { formatZonedDateTime } from '@kinrelay/shared/common/dates';
import { and, eq, isNull } from 'drizzle-orm';
import type { QueryContext } from '../../database/runInTransaction';
import type { MailMessage } from '../../services/mail/Mailer';
import { users } from '../auth/tables';
import { notifications, type NotificationContent, type NotificationRow } from './tables';

const MAX_DIGEST_LINE_COUNT = 50;

async function composeDigest(
  { database, keyRing }: QueryContext,
  digestId: string
): Promise<NotificationContent | undefined> {
  const rows = await database
    .select({ notification: notifications, timeZone: users.timeZone })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(and(eq(notifications.digestId, digestId), isNull(notifications.acknowledgedAt)))
    .orderBy(notifications.sequence);
  const entries = rows.slice(0, MAX_DIGEST_LINE_COUNT).map(({ notification, timeZone }) => ({
    ...keyRing.decrypt(notification),
    time: formatZonedDateTime(notification.createdAt, timeZone),
  }));
  const [first] = entries;
  if (!first) {
    return undefined;
  }

  const lines = entries.map(({ title, time }) => `${title}\n${time}`);
  if (rows.length > entries.length) {
    lines.push(`Your Kinrelay inbox lists ${rows.length - entries.length} more.`);
  }
  return {
    title: rows.length === 1 ? first.title : `${first.title}, and ${rows.length - 1} more`,
    paragraphs: [...lines, ...first.paragraphs],
    linkPath: first.linkPath,
  };
}

/** Returns `undefined` for a digest whose notifications have all been acknowledged. */
export async function composeEmail(
  context: QueryContext,
  notification: NotificationRow,
  publicUrl: string
): Promise<Omit<MailMessage, 'to'> | undefined> {
  const text = notification.digestId
    ? await composeDigest(context, notification.digestId)
    : context.keyRing.decrypt(notification);
  return (
    text && {
      subject: text.title,
      paragraphs: text.paragraphs,
      action: text.linkPath
        ? { label: 'Open Kinrelay', url: `${publicUrl}/open/${text.linkPath}` }
        : undefined,
    }
  );
}
