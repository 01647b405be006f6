import type { HandoffState } from '@kinrelay/shared/handoff/handoffSchemas';
import { and, eq, max, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { Dependencies } from '../../dependencies';
import { members } from '../members/tables';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { emergencyRequests, handoffRules, ownershipTransfers } from './tables';

const memberRequests = alias(emergencyRequests, 'member_requests');

/** Yields one row per rule. The emergency rule's row also carries the request and the transfer. */
const getStateQuery = definePreparedQuery((database) => {
  const isEmergencyRule = eq(handoffRules.trigger, 'emergency');
  const latestSequence = database
    .select({ sequence: max(memberRequests.sequence) })
    .from(memberRequests)
    .where(eq(memberRequests.memberId, members.id));
  return database
    .select({
      memberId: members.id,
      rule: {
        id: handoffRules.id,
        trigger: handoffRules.trigger,
        state: handoffRules.state,
        releaseAt: handoffRules.releaseAt,
        intervalDays: handoffRules.intervalDays,
        graceDays: handoffRules.graceDays,
        isDeniedByDefault: handoffRules.isDeniedByDefault,
        decideBy: handoffRules.decideBy,
        releasedAt: handoffRules.releasedAt,
      },
      request: {
        id: emergencyRequests.id,
        content: emergencyRequests.content,
        createdAt: emergencyRequests.createdAt,
        state: emergencyRequests.state,
        decideBy: emergencyRequests.decideBy,
      },
      transfer: { state: ownershipTransfers.state, decideBy: ownershipTransfers.decideBy },
    })
    .from(members)
    .innerJoin(handoffRules, eq(handoffRules.memberId, members.id))
    .leftJoin(
      emergencyRequests,
      and(
        isEmergencyRule,
        eq(emergencyRequests.memberId, members.id),
        eq(emergencyRequests.sequence, latestSequence)
      )
    )
    .leftJoin(ownershipTransfers, and(isEmergencyRule, eq(ownershipTransfers.memberId, members.id)))
    .where(eq(members.recordId, sql.placeholder('recordId')))
    .prepare('select_handoff_state');
});

function formatTimestamp(date: Date | null): string | null {
  return date?.toISOString() ?? null;
}

export async function getHandoffState(
  { database, keyRing }: Dependencies,
  { recordId, permissions }: RecordAccess
): Promise<HandoffState> {
  const state: HandoffState = { rules: [], requests: [], transfers: [] };
  if (permissions.role !== 'owner' && permissions.role !== 'successor') {
    return state;
  }

  const rows = await getStateQuery(database).execute({ recordId });
  const visibleRows = rows.filter(
    (row) => permissions.role === 'owner' || row.memberId === permissions.memberId
  );
  for (const { memberId, rule, request, transfer } of visibleRows) {
    if (transfer) {
      state.transfers.push({ ...transfer, memberId, decideBy: formatTimestamp(transfer.decideBy) });
    }
    if (rule.state === 'cancelled') {
      continue;
    }
    state.rules.push({
      ...rule,
      memberId,
      releaseAt: formatTimestamp(rule.releaseAt),
      decideBy: formatTimestamp(rule.decideBy),
      releasedAt: formatTimestamp(rule.releasedAt),
    });
    if (request) {
      state.requests.push({
        id: request.id,
        memberId,
        reason: keyRing.decrypt(request).reason,
        createdAt: request.createdAt.toISOString(),
        state: request.state,
        decideBy: request.decideBy.toISOString(),
      });
    }
  }
  return state;
}
