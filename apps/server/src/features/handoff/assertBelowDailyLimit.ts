import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import type { HandoffEvent } from '@kinrelay/shared/handoff/auditSentences';
import { and, eq, gt } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import { TooManyRequestsError } from '../../http/errors';
import { auditEvents } from '../audit/tables';
import type { Successor } from './getSuccessor';

const MAX_DAILY_EVENT_COUNT = 5;

/** Limits, per successor, an action that sends e-mail to someone else. */
export async function assertBelowDailyLimit(
  { database, now }: TransactionContext,
  { recordId, memberId }: Successor,
  event: HandoffEvent
): Promise<void> {
  const eventCount = await database.$count(
    auditEvents,
    and(
      eq(auditEvents.recordId, recordId),
      eq(auditEvents.action, event),
      eq(auditEvents.target, memberId),
      gt(auditEvents.at, addMilliseconds(now, -DAY_MS))
    )
  );
  if (eventCount >= MAX_DAILY_EVENT_COUNT) {
    throw new TooManyRequestsError(
      'handoff_daily_limit_reached',
      `"${event}" has reached MAX_DAILY_EVENT_COUNT ${MAX_DAILY_EVENT_COUNT}`,
      { limit: MAX_DAILY_EVENT_COUNT }
    );
  }
}
