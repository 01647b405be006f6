import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import {
  buildNullableJsonObject,
  defineJsonRowsQuery,
  selectJsonRows,
} from '../../database/jsonRows';
import { subscriptions } from '../billing/tables';
import { isMemberReleased } from '../handoff/isMemberReleased';
import { isMemberActive } from '../members/isMemberActive';
import { members } from '../members/tables';
import { careRecords } from './tables';

/** The facts that decide the access of `userId`: one row, or none when the record does not exist. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Inferred from the columns.
export function selectAccessRows(userId: SQLWrapper) {
  return selectJsonRows({
    columns: {
      recordId: careRecords.id,
      ownerId: careRecords.ownerId,
      revision: careRecords.revision,
      plan: subscriptions.plan,
      status: subscriptions.status,
      expiresAt: subscriptions.expiresAt,
      member: buildNullableJsonObject(members.id, {
        id: members.id,
        role: members.role,
        grants: members.grants,
        canReadSensitive: members.canReadSensitive,
        endsAt: members.endsAt,
        hasReleasedRule: isMemberReleased().mapWith(Boolean),
      }),
    },
    addSource: (select) =>
      select
        .from(careRecords)
        .innerJoin(subscriptions, eq(subscriptions.ownerId, careRecords.ownerId))
        .leftJoin(
          members,
          and(
            eq(members.recordId, careRecords.id),
            eq(members.userId, userId),
            isMemberActive(sql.placeholder('now'))
          )
        )
        .where(eq(careRecords.id, sql.placeholder('recordId'))),
  });
}

export const queryAccessRows = defineJsonRowsQuery(
  'select_record_access',
  selectAccessRows(sql.placeholder('userId'))
);

export type AccessRows = Awaited<ReturnType<typeof queryAccessRows>>;
