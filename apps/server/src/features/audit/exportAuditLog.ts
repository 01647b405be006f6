import { Readable } from 'node:stream';
import { AUDIT_KIND_LABELS, type AuditEvent } from '@kinrelay/shared/audit/auditSchemas';
import { stringify } from 'csv-stringify/sync';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { assertCanReadWholeRecord } from '../members/assertCanReadWholeRecord';
import { assertGuardianPlan, type RecordAccess } from '../records/resolveRecordAccess';
import { auditRecordRead } from './auditRecordRead';
import { queryAuditPage } from './queryAuditPage';

const BATCH_SIZE = 1000;
const HEADER_ROW = ['Time (UTC)', 'Person', 'Kind', 'What happened', 'Your IP address'];

/** Matches text that does not start with a letter, contains a digit, or is a Boolean literal. */
const CONVERTIBLE_TEXT_PATTERN = /^\P{L}|\d|^(true|false)$/iu;

/**
 * A leading apostrophe stops a spreadsheet from reading a formula, number or date. The library's
 * `escape_formulas` covers only the first.
 */
function toTextCell(text: string): string {
  return CONVERTIBLE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

function toCsvRow({ at, actorName, kind, sentence, ip }: AuditEvent): string[] {
  return [at, actorName, AUDIT_KIND_LABELS[kind], sentence, ip ?? ''].map(toTextCell);
}

async function* generateCsvChunks(
  dependencies: Dependencies,
  access: RecordAccess
): AsyncGenerator<string> {
  const csvOptions = { quoted: true, record_delimiter: 'windows' } as const;
  // Excel reads the file as UTF-8 only when it starts with a byte order mark.
  yield stringify([HEADER_ROW], { ...csvOptions, bom: true });
  let cursor: string | undefined;
  do {
    const page = await queryAuditPage(
      dependencies,
      access,
      { timeZone: 'UTC', cursor },
      BATCH_SIZE
    );
    yield stringify(page.events.map(toCsvRow), csvOptions);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** Returns the whole log as CSV. It holds one batch in memory and no connection between batches. */
export async function exportAuditLog(
  dependencies: Dependencies,
  access: RecordAccess
): Promise<Readable> {
  assertCanReadWholeRecord(access);
  assertGuardianPlan(access);
  await runInTransaction(dependencies, (context) =>
    auditRecordRead(context, access, {
      action: 'audit_log.exported',
      target: access.recordId,
      verbPhrase: 'exported the activity log of',
    })
  );
  return Readable.from(generateCsvChunks(dependencies, access), { objectMode: false });
}
