import type { HandoffState } from '@kinrelay/shared/handoff/handoffSchemas';
import { and, eq, max, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  buildJsonObject,
  buildNullableJsonObject,
  decryptJsonRow,
  selectJsonRows,
  type RowsOf,
} from '../../database/jsonRows';
import { subqueryBuilder } from '../../database/subqueryBuilder';
import type { KeyRing } from '../../services/encryption/KeyRing';
import { members } from '../members/tables';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { emergencyRequests, handoffRules, ownershipTransfers } from './tables';

const memberRequests = alias(emergencyRequests, 'member_requests');

const IS_EMERGENCY_RULE = eq(handoffRules.trigger, 'emergency');
const LATEST_REQUEST_SEQUENCE = subqueryBuilder
  .select({ sequence: max(memberRequests.sequence) })
  .from(memberRequests)
  .where(eq(memberRequests.memberId, members.id));

/** One row per rule. The emergency rule's row also carries the request and the transfer. */
export const HANDOFF_ROWS = selectJsonRows({
  columns: {
    memberId: members.id,
    rule: buildJsonObject({
      id: handoffRules.id,
      trigger: handoffRules.trigger,
      state: handoffRules.state,
      releaseAt: handoffRules.releaseAt,
      intervalDays: handoffRules.intervalDays,
      graceDays: handoffRules.graceDays,
      isDeniedByDefault: handoffRules.isDeniedByDefault,
      decideBy: handoffRules.decideBy,
      releasedAt: handoffRules.releasedAt,
    }),
    request: buildNullableJsonObject(emergencyRequests.id, {
      id: emergencyRequests.id,
      content: emergencyRequests.content,
      createdAt: emergencyRequests.createdAt,
      state: emergencyRequests.state,
      decideBy: emergencyRequests.decideBy,
    }),
    transfer: buildNullableJsonObject(ownershipTransfers.id, {
      state: ownershipTransfers.state,
      decideBy: ownershipTransfers.decideBy,
    }),
  },
  addSource: (select) =>
    select
      .from(members)
      .innerJoin(handoffRules, eq(handoffRules.memberId, members.id))
      .leftJoin(
        emergencyRequests,
        and(
          IS_EMERGENCY_RULE,
          eq(emergencyRequests.memberId, members.id),
          eq(emergencyRequests.sequence, LATEST_REQUEST_SEQUENCE)
        )
      )
      .leftJoin(
        ownershipTransfers,
        and(IS_EMERGENCY_RULE, eq(ownershipTransfers.memberId, members.id))
      )
      .where(eq(members.recordId, sql.placeholder('recordId'))),
});

export function getHandoffState(
  keyRing: KeyRing,
  { permissions }: RecordAccess,
  rows: RowsOf<typeof HANDOFF_ROWS>
): HandoffState {
  const state: HandoffState = { rules: [], requests: [], transfers: [] };
  if (permissions.role !== 'owner' && permissions.role !== 'successor') {
    return state;
  }

  const visibleRows = rows.filter(
    (row) => permissions.role === 'owner' || row.memberId === permissions.memberId
  );
  for (const { memberId, rule, request, transfer } of visibleRows) {
    if (transfer) {
      state.transfers.push({ ...transfer, memberId });
    }
    if (rule.state === 'cancelled') {
      continue;
    }
    state.rules.push({ ...rule, memberId });
    if (request) {
      const { content, ...columns } = request;
      state.requests.push({ ...columns, memberId, ...decryptJsonRow(keyRing, request) });
    }
  }
  return state;
}
