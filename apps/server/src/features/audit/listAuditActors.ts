import type { AuditActor } from '@kinrelay/shared/audit/auditSchemas';
import { and, desc, eq, isNotNull, lt } from 'drizzle-orm';
import type { QueryContext } from '../../database/runInTransaction';
import { assertCanReadWholeRecord } from '../members/assertCanReadWholeRecord';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { auditEvents } from './tables';

async function findNextActor(
  { database, keyRing }: QueryContext,
  recordId: string,
  previousActorId?: string
): Promise<AuditActor | null> {
  const { actorId, at, sequence } = auditEvents;
  const [event] = await database
    .select()
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.recordId, recordId),
        previousActorId ? lt(actorId, previousActorId) : isNotNull(actorId)
      )
    )
    .orderBy(desc(actorId), desc(at), desc(sequence))
    .limit(1);
  return event?.actorId ? { id: event.actorId, name: keyRing.decrypt(event).actorName } : null;
}

/**
 * Lists everyone in the log under their latest name, including people who have left. It makes one
 * index lookup per person, because SELECT DISTINCT would read every event.
 */
export async function listAuditActors(
  context: QueryContext,
  access: RecordAccess
): Promise<AuditActor[]> {
  assertCanReadWholeRecord(access);
  const actors: AuditActor[] = [];
  let actor = await findNextActor(context, access.recordId);
  while (actor) {
    actors.push(actor);
    actor = await findNextActor(context, access.recordId, actor.id);
  }
  return actors.sort((first, second) => first.name.localeCompare(second.name));
}
