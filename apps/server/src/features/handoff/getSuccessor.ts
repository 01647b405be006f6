import type { CheckInTimes } from '@kinrelay/shared/handoff/ruleDeadlines';
import { getMemberName } from '@kinrelay/shared/members/memberStatus';
import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { TransactionContext } from '../../database/runInTransaction';
import { NotFoundError } from '../../http/errors';
import { users } from '../auth/tables';
import { isMemberActive } from '../members/isMemberActive';
import { members } from '../members/tables';
import { careRecords } from '../records/tables';
import { isMemberReleased } from './isMemberReleased';
import { checkIns } from './tables';

export interface Recipient {
  id: string;
  displayName: string;
  timeZone: string;
}

/** A successor's membership, with what their rules and notices depend on. */
export interface Successor {
  memberId: string;
  name: string;
  recordId: string;
  recordName: string;
  isActive: boolean;
  isReleased: boolean;
  user: (Recipient & { deletionDueAt: Date | null }) | null;
  owner: Recipient & { deletionDueAt: Date | null };
  checkIn: CheckInTimes | null;
}

const owners = alias(users, 'owners');

const getSuccessorQuery = definePreparedQuery((database) =>
  database
    .select({
      email: members.email,
      record: { id: careRecords.id, content: careRecords.content },
      isActive: isMemberActive(sql.placeholder('now')).mapWith(Boolean),
      isReleased: isMemberReleased().mapWith(Boolean),
      user: {
        id: users.id,
        displayName: users.displayName,
        timeZone: users.timeZone,
        deletionDueAt: users.deletionDueAt,
      },
      owner: {
        id: owners.id,
        displayName: owners.displayName,
        timeZone: owners.timeZone,
        deletionDueAt: owners.deletionDueAt,
      },
      checkIn: { lastAt: checkIns.lastAt, pausedUntil: checkIns.pausedUntil },
    })
    .from(members)
    .innerJoin(careRecords, eq(careRecords.id, members.recordId))
    .innerJoin(owners, eq(owners.id, careRecords.ownerId))
    .leftJoin(users, eq(users.id, members.userId))
    .leftJoin(checkIns, eq(checkIns.ownerId, owners.id))
    .where(eq(members.id, sql.placeholder('memberId')))
    .prepare('select_successor')
);

/** The result stays current only while the transaction holds the record's lock. */
export async function getSuccessor(
  { database, keyRing, now }: TransactionContext,
  memberId: string
): Promise<Successor> {
  const [row] = await getSuccessorQuery(database).execute({ memberId, now });
  if (!row) {
    throw new NotFoundError('successor_not_found', `memberId ${memberId} was deleted`);
  }
  const { email, record, ...successor } = row;
  return {
    ...successor,
    memberId,
    name: getMemberName({ displayName: row.user?.displayName ?? null, email }),
    recordId: record.id,
    recordName: String(keyRing.decrypt(record).name),
  };
}
