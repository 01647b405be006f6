import { getCalendarDate, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { buildDrillSections } from '@kinrelay/shared/drills/buildDrillSections';
import { DRILL_PREVIEW_MINUTES, type DrillPreview } from '@kinrelay/shared/drills/drillSchemas';
import type { Grant } from '@kinrelay/shared/members/grants';
import { and, eq } from 'drizzle-orm';
import { runInTransaction, type QueryContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { ConflictError } from '../../http/errors';
import { auditRecordRead } from '../audit/auditRecordRead';
import { documents } from '../documents/tables';
import { getRecordContent } from '../records/getRecordContent';
import { getRecordHeader } from '../records/getRecordHeader';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { getDrillState, lockOwnDrill } from './drillQueries';
import { drills } from './tables';

/** The scopes that the five items are drawn from. */
const DRILL_GRANTS: Grant[] = [
  'protocols:read',
  'medications:read',
  'contacts:read',
  'guardianship:read',
];

async function listInsuranceCardTitles(
  { database, keyRing }: QueryContext,
  recordId: string
): Promise<string[]> {
  const rows = await database
    .select()
    .from(documents)
    .where(
      and(
        eq(documents.recordId, recordId),
        eq(documents.category, 'insurance'),
        eq(documents.scanState, 'clean')
      )
    );
  return rows.map((row) => keyRing.decrypt(row).title);
}

/** Returns the five items. The first call starts the time limit. */
export function openDrillPreview(
  dependencies: Dependencies,
  access: RecordAccess,
  drillId: string
): Promise<DrillPreview> {
  const { recordId, permissions } = access;
  return runInTransaction(dependencies, async (context) => {
    const { database, now } = context;
    const drill = await lockOwnDrill(context, access, drillId);
    const state = getDrillState(drill, now);
    const openedAt = drill.openedAt ?? now;
    const remainingMs = openedAt.getTime() + DRILL_PREVIEW_MINUTES * MINUTE_MS - now.getTime();
    if (state === 'completed' || state === 'missed' || remainingMs <= 0) {
      throw new ConflictError('drill_closed', `The preview of drillId ${drillId} has closed`);
    }

    await database.update(drills).set({ openedAt }).where(eq(drills.id, drillId));
    await auditRecordRead(context, access, {
      action: 'drill.viewed',
      target: drillId,
      verbPhrase: 'opened the drill for',
    });
    const { timeZone } = await getRecordHeader(context, recordId);
    const content = await getRecordContent(context, recordId);
    const sections = buildDrillSections(
      { ...content, permissions: { ...permissions, grants: DRILL_GRANTS } },
      getCalendarDate(now, timeZone),
      await listInsuranceCardTitles(context, recordId)
    );
    return { remainingMs, sections };
  });
}
