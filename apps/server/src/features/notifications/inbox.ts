import type { InboxPage, UnreadCount } from '@kinrelay/shared/notifications/notificationSchemas';
import { and, desc, eq, isNull, lt, lte, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { acknowledgeNotifications } from './acknowledgeNotifications';
import { notifications } from './tables';

const PAGE_SIZE = 50;

function isUnreadBy(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), isNull(notifications.readAt));
}

/** Returns the newest notifications with a `sequence` below `cursor`. */
export async function getInboxPage(
  { database, keyRing }: Dependencies,
  userId: string,
  cursor = Number.MAX_SAFE_INTEGER
): Promise<InboxPage> {
  const rows = await database
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), lt(notifications.sequence, cursor)))
    .orderBy(desc(notifications.sequence))
    .limit(PAGE_SIZE + 1);
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = pageRows.at(-1);
  return {
    notifications: pageRows.map((row) => ({
      ...keyRing.decrypt(row),
      id: row.id,
      sequence: row.sequence,
      category: row.category,
      createdAt: row.createdAt.toISOString(),
      isRead: row.readAt !== null,
    })),
    nextCursor: lastRow && rows.length > PAGE_SIZE ? lastRow.sequence : null,
  };
}

export async function getUnreadCount(
  { database }: Dependencies,
  userId: string
): Promise<UnreadCount> {
  return { unreadCount: await database.$count(notifications, isUnreadBy(userId)) };
}

/** A notification that arrived after the inbox was loaded is above `throughSequence` and stays unread. */
export async function markInboxRead(
  dependencies: Dependencies,
  userId: string,
  throughSequence: number
): Promise<void> {
  const isLoaded = lte(notifications.sequence, throughSequence);
  await dependencies.database
    .update(notifications)
    .set({ readAt: dependencies.clock.now() })
    .where(and(isUnreadBy(userId), isLoaded));
  await acknowledgeNotifications(dependencies, userId, isLoaded);
}
