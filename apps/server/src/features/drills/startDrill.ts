import { DRILL_INVITATION_DAYS } from '@kinrelay/shared/drills/drillSchemas';
import { and, eq } from 'drizzle-orm';
import moment from 'moment-timezone';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { BadRequestError, ConflictError } from '../../http/errors';
import { insertAuditEvent } from '../audit/insertAuditEvent';
import { listActiveMemberUsers } from '../members/listActiveMemberUsers';
import { members } from '../members/tables';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { getRecordHeader } from '../records/getRecordHeader';
import { markRecordChanged } from '../records/markRecordChanged';
import { assertGuardianPlan, type RecordAccess } from '../records/resolveRecordAccess';
import { getDrillState } from './drillQueries';
import { drills } from './tables';

export async function startDrill(
  dependencies: Dependencies,
  access: RecordAccess,
  memberId: string
): Promise<void> {
  const { recordId, caller } = access;
  assertGuardianPlan(access);

  await runInTransaction(dependencies, async (context) => {
    const { database, now } = context;
    await markRecordChanged(context, recordId);
    const [successor] = await listActiveMemberUsers(
      context,
      recordId,
      and(eq(members.id, memberId), eq(members.role, 'successor'))
    );
    if (!successor) {
      throw new BadRequestError(
        'drill_successor_required',
        `memberId ${memberId} is not an active successor`
      );
    }
    const earlierDrills = await database
      .select()
      .from(drills)
      .where(and(eq(drills.recordId, recordId), eq(drills.memberId, memberId)));
    if (earlierDrills.some((drill) => getDrillState(drill, now) === 'waiting')) {
      throw new ConflictError(
        'drill_already_waiting',
        `memberId ${memberId} has a drill in state "waiting"`
      );
    }

    const { name, timeZone } = await getRecordHeader(context, recordId);
    const year = moment.tz(now, timeZone).year();
    await database.insert(drills).values({ recordId, memberId, year, startedAt: now });
    await insertAuditEvent(context, {
      recordId,
      actor: caller,
      action: 'drill.started',
      target: memberId,
      targetLabel: successor.displayName,
    });
    await enqueueNotification(context, {
      recipient: { userId: successor.id },
      recordId,
      category: 'circle',
      kind: 'drill_started',
      title: `Practice run for ${name}’s record`,
      paragraphs: [
        `Nothing is wrong. ${caller.displayName} would like you to rehearse finding five key items. It takes about five minutes. Please open it within ${DRILL_INVITATION_DAYS} days.`,
      ],
      linkPath: `records/${recordId}/drill`,
    });
  });
}
