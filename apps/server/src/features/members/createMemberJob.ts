import { and, eq, type SQL } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Job } from '../../jobs/Job';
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
      for (const { id, recordId } of dueMembers) {
        try {
          await runInTransaction(dependencies, async (context) => {
            const condition = and(eq(members.id, id), isDue(context.now));
            const member = await lockMatchingMember(context, recordId, condition);
            if (member) {
              await processMember(context, member);
            }
          });
        } catch (error) {
          dependencies.logger.error({ err: error, job: name, memberId: id }, 'Job row failed');
        }
      }
    },
  };
}
