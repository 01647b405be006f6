import { readdir } from 'node:fs/promises';
import { DAY_MS } from '@kinrelay/shared/common/dates';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { seedDemoFamily } from '../../../dev/demo/seedDemoFamily';
import { createTestServer } from '../../../test/createTestServer';

const server = await createTestServer();
const { owner, recordId } = await seedDemoFamily(server.app, server.dependencies);
await server.runJobs();

async function listTablesContaining(text) {
  const { rows: tables } = await server.database.execute(
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`
  );
  const names = [];
  for (const { name } of tables) {
    const { rowCount } = await server.database.execute(
      sql`SELECT FROM ${sql.identifier(name)} AS entry WHERE strpos(entry::text, ${text}) > 0`
    );
    if (rowCount > 0) {
      names.push(name);
    }
  }
  return names;
}

async function countStoredFiles() {
  const entries = await readdir(server.storageDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

it('leaves no row or file of the deleted account’s records', async () => {
  expect(await listTablesContaining(recordId)).toContain('medications');
  expect(await countStoredFiles()).toBeGreaterThan(0);
  await owner.sendRequest({ method: 'POST', url: '/me/deletion' });

  await server.advanceClock(30 * DAY_MS);
  await server.runJobs();
  await server.runJobs();

  expect(await listTablesContaining(recordId)).toEqual([]);
  expect(await listTablesContaining(owner.id)).toEqual([]);
  expect(await listTablesContaining(owner.email)).toEqual([]);
  expect(await countStoredFiles()).toBe(0);
});
