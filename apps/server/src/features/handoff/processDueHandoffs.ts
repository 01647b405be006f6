import type { Availability, WindowInputs } from '@kinrelay/shared/handoff/responseWindow';
import { eq, getTableName, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { definePreparedQuery } from '../../database/definePreparedQuery';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { processEachRow } from '../../jobs/processEachRow';
import { members } from '../members/tables';
import { notifications } from '../notifications/tables';
import { careRecords } from '../records/tables';
import { getSuccessor, type Successor } from './getSuccessor';
import { getAvailability, recordHeartbeat } from './heartbeats';
import { listDueRows, type DueRow } from './listDueRows';
import { processDueRequest } from './requests/processDueRequest';
import { processDueRule } from './rules/processDueRule';
import { emergencyRequests, handoffRules, ownershipTransfers, type WindowTable } from './tables';
import { processDueTransfer } from './transfers/processDueTransfer';

const CONCURRENT_BATCH_COUNT = 6;
const BATCH_SIZE = 50;

interface RowProcessor {
  table: WindowTable;
  getWarningSettledAt(database: Queryable, rowId: string): Promise<Date | null>;
  processRow(
    context: TransactionContext,
    successor: Successor,
    rowId: string,
    inputs: WindowInputs
  ): Promise<void>;
}

function createRowProcessor(
  table: WindowTable,
  processRow: RowProcessor['processRow']
): RowProcessor {
  const getWarningQuery = definePreparedQuery((database) => {
    // With a join, a plan cached while no window was open would read every open window.
    const warningId = database
      .select({ id: table.warningId })
      .from(table)
      .where(eq(table.id, sql.placeholder('rowId')));
    return database
      .select({ settledAt: notifications.emailSettledAt })
      .from(notifications)
      .where(eq(notifications.id, warningId))
      .prepare(`select_${getTableName(table)}_warning`);
  });
  return {
    table,
    processRow,
    async getWarningSettledAt(database, rowId) {
      const [warning] = await getWarningQuery(database).execute({ rowId });
      return warning?.settledAt ?? null;
    },
  };
}

/** Transfers are first, because one cancels the rules that ran on the previous owner's clock. */
const ROW_PROCESSORS = [
  createRowProcessor(ownershipTransfers, processDueTransfer),
  createRowProcessor(emergencyRequests, processDueRequest),
  createRowProcessor(handoffRules, processDueRule),
];

/** Every writer of a hand-off row holds its record's lock, so that lock is the claim on the row. */
const getRecordClaim = definePreparedQuery((database) =>
  database
    .select({ id: careRecords.id })
    .from(members)
    .innerJoin(careRecords, eq(careRecords.id, members.recordId))
    .where(eq(members.id, sql.placeholder('memberId')))
    .for('no key update', { of: careRecords, skipLocked: true })
    .prepare('claim_handoff_record')
);

async function claimAndProcessRow(
  context: TransactionContext,
  { getWarningSettledAt, processRow }: RowProcessor,
  { id, memberId }: DueRow,
  availability: Availability
): Promise<void> {
  const { database, now } = context;
  const [record] = await getRecordClaim(database).execute({ memberId });
  if (!record) {
    return;
  }
  // Read under the lock: the row may have a newer warning than when it was listed.
  const warningSettledAt = await getWarningSettledAt(database, id);
  const inputs = { ...availability, now, warningSettledAt };
  await processRow(context, await getSuccessor(context, memberId), id, inputs);
}

/** The worker's heartbeat comes first, so that its own outage is known before any deadline is read. */
async function refreshAvailability(dependencies: Dependencies): Promise<Availability> {
  await recordHeartbeat(dependencies, 'worker');
  return getAvailability(dependencies);
}

/** Takes batches from `queue`, which concurrent callers share, until it is empty. */
async function drainQueue(
  dependencies: Dependencies,
  processor: RowProcessor,
  queue: DueRow[]
): Promise<void> {
  while (queue.length > 0) {
    const batch = queue.splice(0, BATCH_SIZE);
    const availability = await refreshAvailability(dependencies);
    await processEachRow(dependencies, batch, (context, row) =>
      claimAndProcessRow(context, processor, row, availability)
    );
  }
}

export async function processDueHandoffs(dependencies: Dependencies): Promise<void> {
  const { recoveredAt } = await refreshAvailability(dependencies);
  for (const processor of ROW_PROCESSORS) {
    const queue = await listDueRows(dependencies, processor.table, recoveredAt);
    await Promise.all(
      Array.from({ length: CONCURRENT_BATCH_COUNT }, () =>
        drainQueue(dependencies, processor, queue)
      )
    );
  }
}
