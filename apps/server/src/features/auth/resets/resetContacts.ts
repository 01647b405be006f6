import { and, eq, type SQL } from 'drizzle-orm';
import type { TransactionContext } from '../../../database/runInTransaction';
import { isMemberActive } from '../../members/isMemberActive';
import { members } from '../../members/tables';
import {
  enqueueNotification,
  type NotificationInput,
} from '../../notifications/enqueueNotification';
import { careRecords } from '../../records/tables';
import { users } from '../tables';

type ResetNotice = Pick<NotificationInput, 'kind' | 'title' | 'paragraphs'>;

interface Membership {
  ownerId: string;
  memberUserId: string;
  role: typeof members.$inferSelect.role;
}

async function listMemberships(
  { database, now }: TransactionContext,
  condition: SQL
): Promise<Membership[]> {
  return database
    .selectDistinct({ ownerId: careRecords.ownerId, memberUserId: users.id, role: members.role })
    .from(members)
    .innerJoin(careRecords, eq(careRecords.id, members.recordId))
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(condition, isMemberActive(now)));
}

export interface RelatedUsers {
  /** The members of the user's own records. */
  memberIds: string[];
  successorIds: string[];
  /** The owners of the circles that the user is in. */
  ownerIds: string[];
  /** The owners who have named the user as a successor. */
  predecessorIds: string[];
}

export async function getRelatedUsers(
  context: TransactionContext,
  userId: string
): Promise<RelatedUsers> {
  const ownedMemberships = await listMemberships(context, eq(careRecords.ownerId, userId));
  const heldMemberships = await listMemberships(context, eq(members.userId, userId));
  const isSuccessor = ({ role }: Membership): boolean => role === 'successor';
  return {
    memberIds: ownedMemberships.map(({ memberUserId }) => memberUserId),
    successorIds: ownedMemberships.filter(isSuccessor).map(({ memberUserId }) => memberUserId),
    ownerIds: heldMemberships.map(({ ownerId }) => ownerId),
    predecessorIds: heldMemberships.filter(isSuccessor).map(({ ownerId }) => ownerId),
  };
}

export function enqueueResetNotice(
  context: TransactionContext,
  userId: string,
  notice: ResetNotice
): Promise<string> {
  return enqueueNotification(context, {
    ...notice,
    recipient: { userId },
    category: 'security',
    linkPath: 'security',
  });
}

/** Notifies the others who may cancel a reset of `userId`: their successors and circle owners. */
export async function notifyResetContacts(
  context: TransactionContext,
  userId: string,
  notice: ResetNotice
): Promise<void> {
  const { successorIds, ownerIds } = await getRelatedUsers(context, userId);
  for (const contactId of new Set([...successorIds, ...ownerIds])) {
    await enqueueResetNotice(context, contactId, notice);
  }
}
