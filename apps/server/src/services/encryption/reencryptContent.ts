import { sql } from 'drizzle-orm';
import { runInTransaction, type TransactionContext } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';

const BATCH_ROW_COUNT = 200;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Re-encrypts the next rows after `afterId` that use an older key, and returns their ids. */
async function reencryptBatch(
  { database, keyRing }: TransactionContext,
  tableName: string,
  afterId: string
): Promise<string[]> {
  const table = sql.identifier(tableName);
  const isAppendOnly = tableName === 'audit_events';
  // The change is transactional and locks out other writers, so none runs without the trigger.
  if (isAppendOnly) {
    await database.execute(sql`ALTER TABLE ${table} DISABLE TRIGGER USER`);
  }
  const { rows } = await database.execute<{ id: string; content: Buffer }>(sql`
    SELECT id, content FROM ${table}
    WHERE id > ${afterId} AND get_byte(content, 1) * 256 + get_byte(content, 2) <> ${keyRing.activeKeyId}
    ORDER BY id LIMIT ${BATCH_ROW_COUNT} FOR NO KEY UPDATE`);
  for (const row of rows) {
    const content = keyRing.encrypt(row.id, keyRing.decrypt(row));
    await database.execute(sql`UPDATE ${table} SET content = ${content} WHERE id = ${row.id}`);
  }
  if (isAppendOnly) {
    await database.execute(sql`ALTER TABLE ${table} ENABLE TRIGGER USER`);
  }
  return rows.map((row) => row.id);
}

/**
 * Moves every encrypted column to the active key and returns the row count. Files are not
 * rewritten, because each has its own key in such a column. An interrupted run can be repeated.
 */
export async function reencryptContent(dependencies: Dependencies): Promise<number> {
  const { rows: tables } = await dependencies.database.execute<{ name: string }>(sql`
    SELECT table_name AS name FROM information_schema.columns
    WHERE table_schema = current_schema AND column_name = 'content' AND data_type = 'bytea'`);

  let rowCount = 0;
  for (const { name } of tables) {
    let afterId: string | undefined = NIL_UUID;
    while (afterId) {
      const batchStartId: string = afterId;
      const ids = await runInTransaction(dependencies, (context) =>
        reencryptBatch(context, name, batchStartId)
      );
      rowCount += ids.length;
      afterId = ids.at(-1);
    }
  }
  return rowCount;
}
