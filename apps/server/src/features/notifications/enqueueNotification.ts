import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '@kinrelay/shared/common/dates';
import type { NotificationCategory } from '@kinrelay/shared/notifications/notificationSchemas';
import { and, eq, gt, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import { buildInsert, executeWrites } from '../../database/executeWrites';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { TransactionContext } from '../../database/runInTransaction';
import { users } from '../auth/tables';
import {
  notifications,
  pendingEmails,
  type NotificationContent,
  type PendingEmail,
} from './tables';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 30 * SECOND_MS;
const DIGEST_WINDOW_MS = HOUR_MS;

/** The text is what the family reads. It may name people but holds no health detail. */
export interface NotificationInput extends NotificationContent {
  recipient: { userId: string } | { email: string };
  /** The notification is deleted with this record. */
  recordId?: string;
  /** `circle` is always e-mailed. So are `handoff` and `security`, to both of the user's addresses. */
  category: NotificationCategory;
  /** A snake_case event name, such as `emergency_request_denied`. */
  kind: string;
  /** Further notifications with this key within an hour share one e-mail. */
  digestKey?: string;
}

function isUrgentCategory(category: NotificationCategory): boolean {
  return category === 'handoff' || category === 'security';
}

const getAddressesQuery = definePreparedQuery((database) =>
  database
    .select({ email: users.email, secondEmail: users.secondEmail })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_user_addresses')
);

async function listAddresses(
  { database }: TransactionContext,
  { recipient, category }: NotificationInput
): Promise<string[]> {
  if (!('userId' in recipient)) {
    return [recipient.email];
  }
  const { email, secondEmail } = getOnlyRow(await getAddressesQuery(database).execute(recipient));
  return secondEmail && isUrgentCategory(category) ? [email, secondEmail] : [email];
}

async function getEmailSchedule(
  { database, now }: TransactionContext,
  { recipient, category, digestKey }: NotificationInput
): Promise<Pick<PendingEmail, 'dueAt' | 'isFallback' | 'digestId'>> {
  if (!('userId' in recipient) || isUrgentCategory(category) || category === 'circle') {
    return { dueAt: now, isFallback: false, digestId: null };
  }
  if (digestKey) {
    const [first] = await database
      .select({ id: notifications.id, createdAt: notifications.createdAt })
      .from(notifications)
      .where(
        and(
          eq(notifications.digestKey, digestKey),
          eq(notifications.userId, recipient.userId),
          gt(notifications.createdAt, addMilliseconds(now, -DIGEST_WINDOW_MS))
        )
      )
      .orderBy(notifications.createdAt, notifications.id);
    if (first) {
      const dueAt = addMilliseconds(first.createdAt, DIGEST_WINDOW_MS);
      return { dueAt, isFallback: false, digestId: first.id };
    }
  }
  const dueAt = addMilliseconds(now, ACKNOWLEDGEMENT_TIMEOUT_MS);
  return { dueAt, isFallback: true, digestId: null };
}

/** Inserts the inbox row and its e-mails, and returns its id. Delivery follows the commit. */
export async function enqueueNotification(
  context: TransactionContext,
  input: NotificationInput
): Promise<string> {
  const { database, keyRing, now, pushEvents } = context;
  const { recipient, recordId, category, kind, title, paragraphs, linkPath, digestKey } = input;
  const id = randomUUID();
  const schedule = await getEmailSchedule(context, input);
  const notificationInsert = buildInsert(notifications, {
    id,
    ...recipient,
    recordId,
    category,
    kind,
    content: keyRing.encrypt(id, { title, paragraphs, linkPath }),
    createdAt: now,
    digestKey: schedule.digestId ? null : digestKey,
    digestId: schedule.digestId,
  });

  const addresses = await listAddresses(context, input);
  const email = { ...schedule, notificationId: id, isUrgent: isUrgentCategory(category) };
  const emailInserts = addresses.map((address) =>
    buildInsert(pendingEmails, { ...email, address }, pendingEmails.digestId)
  );
  await executeWrites(database, [notificationInsert, ...emailInserts]);

  if ('userId' in recipient) {
    pushEvents.push({ type: 'notification', userId: recipient.userId, notificationId: id });
  }
  return id;
}
