import { getMemberName } from '@kinrelay/shared/members/memberStatus';
import { and, eq, type SQL } from 'drizzle-orm';
import type { QueryContext, TransactionContext } from '../../database/runInTransaction';
import { NotFoundError } from '../../http/errors';
import { users } from '../auth/tables';
import { getRecordHeader, type RecordHeader } from '../records/getRecordHeader';
import { markRecordChanged } from '../records/markRecordChanged';
import { careRecords } from '../records/tables';
import { isMemberCurrent } from './memberConditions';
import { members } from './tables';

type MemberRow = typeof members.$inferSelect;

interface NamedMember extends MemberRow {
  /** The display name, or the address until the invitation is accepted. */
  name: string;
}

/** A member whose record is locked by the current transaction. */
export interface LockedMember extends NamedMember {
  record: RecordHeader;
}

/** `condition` may refer to `members` and to the member's row in `users`. */
export async function findMembers(
  { database }: QueryContext,
  condition: SQL | undefined
): Promise<NamedMember[]> {
  const rows = await database
    .select({ member: members, displayName: users.displayName })
    .from(members)
    .leftJoin(users, eq(users.id, members.userId))
    .where(condition)
    .orderBy(members.invitedAt);
  return rows.map(({ member, displayName }) => ({
    ...member,
    name: getMemberName({ displayName, email: member.email }),
  }));
}

/** Locks the record and marks it changed, then returns its member that matches `condition`. */
export async function lockMatchingMember(
  context: TransactionContext,
  recordId: string,
  condition: SQL | undefined
): Promise<LockedMember | undefined> {
  await markRecordChanged(context, recordId);
  const [member] = await findMembers(context, and(eq(members.recordId, recordId), condition));
  return member && { ...member, record: await getRecordHeader(context, recordId) };
}

/** Throws `member_not_found` unless `memberId` is invited to, or active in, the record's circle. */
export async function lockMember(
  context: TransactionContext,
  recordId: string,
  memberId: string
): Promise<LockedMember> {
  const condition = and(eq(members.id, memberId), isMemberCurrent(context.now));
  const member = await lockMatchingMember(context, recordId, condition);
  if (!member) {
    throw new NotFoundError('member_not_found', `memberId ${memberId} is not in the circle`);
  }
  return member;
}

export async function updateMemberRow(
  { database }: TransactionContext,
  member: LockedMember,
  changes: Partial<MemberRow>
): Promise<LockedMember> {
  await database.update(members).set(changes).where(eq(members.id, member.id));
  return { ...member, ...changes };
}

/** Lists the records that the user owns or has joined, sorted so that locking them cannot deadlock. */
export async function listUserRecordIds(
  { database }: QueryContext,
  userId: string
): Promise<string[]> {
  const joinedRecords = database
    .select({ id: members.recordId })
    .from(members)
    .where(and(eq(members.userId, userId), eq(members.state, 'active')));
  const rows = await database
    .select({ id: careRecords.id })
    .from(careRecords)
    .where(eq(careRecords.ownerId, userId))
    .union(joinedRecords);
  return rows.map(({ id }) => id).sort();
}
