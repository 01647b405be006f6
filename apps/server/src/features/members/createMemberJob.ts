import { and, eq, type SQL } from 'drizzle-orm';
import type { TransactionContext } from '../../database/runInTransaction';
import type { Job } from '../../jobs/Job';
import { processEachRow } from '../../jobs/processEachRow';
import { findMembers, lockMatchingMember, type LockedMember } from './memberQueries';
import { members } from './tables';

interface MemberJobDefinition extends Pick<Job, 'name' | 'intervalMs'> {
  isDue(now: Date): SQL | undefined;
  /** Must make `isDue` false for `member`. */
  processMember(context: TransactionContext, member: LockedMember): Promise<void>;
}

/** `isDue` is checked again under the record's lock, so concurrent workers process a member once. */
export function createMemberJob({
  name,
  intervalMs,
  isDue,
  processMember,
}: MemberJobDefinition): Job {
  return {
    name,
    intervalMs,
    async run(dependencies) {
      const dueMembers = await findMembers(dependencies, isDue(dependencies.clock.now()));
      await processEachRow(dependencies, dueMembers, async (context, { id, recordId }) => {
        const condition = and(eq(members.id, id), isDue(context.now));
        const member = await lockMatchingMember(context, recordId, condition);
        if (member) {
          await processMember(context, member);
        }
      });
    },
  };
}
