import { randomUUID } from 'node:crypto';
import type { TransactionContext } from '../../database/runInTransaction';
import { notifications, type NotificationContent } from './tables';

/** The text is what the family reads. It may name people but holds no health detail. */
export interface NotificationInput extends NotificationContent {
  recipient: { userId: string } | { email: string };
  /** The notification is deleted with this record. */
  recordId?: string;
  /** `handoff` and `security` are always e-mailed, to both of the user's addresses. */
  category: typeof notifications.$inferInsert.category;
  /** A snake_case event name, such as `emergency_request_denied`. */
  kind: string;
  /** Further notifications with this key within an hour share one e-mail. */
  digestKey?: string;
}

/** Inserts the inbox row and returns its id. A job delivers it after the commit. */
export async function enqueueNotification(
  { database, keyRing, now, pushEvents }: TransactionContext,
  { recipient, recordId, category, kind, title, paragraphs, linkPath }: NotificationInput
): Promise<string> {
  const id = randomUUID();
  await database.insert(notifications).values({
    id,
    ...recipient,
    recordId,
    category,
    kind,
    content: keyRing.encrypt(id, { title, paragraphs, linkPath }),
    createdAt: now,
  });
  if ('userId' in recipient) {
    pushEvents.push({ type: 'notification', userId: recipient.userId, notificationId: id });
  }
  return id;
}
