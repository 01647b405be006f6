import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { PDF_CONTENT } from '../documentFixtures';
import { addItemFixture, fetchRecord } from '../recordFixtures';
import { createDeployment } from './createDeployment';
import { createDocumentFixture } from './scanFixtures';

const MEDICATION = { name: 'Lamotrigine', kind: 'scheduled', dose: '100 mg' };

const runProgram = promisify(execFile);
const directory = await mkdtemp(join(tmpdir(), 'kinrelay-backup-'));
afterAll(() => rm(directory, { recursive: true }));

const original = await createDeployment({
  STORAGE_DRIVER: 'disk',
  STORAGE_DIRECTORY: join(directory, 'original'),
});
const restored = await createDeployment({
  STORAGE_DRIVER: 'disk',
  STORAGE_DIRECTORY: join(directory, 'restored'),
  CONTENT_KEYS: original.environment.CONTENT_KEYS,
});
let client, recordId, documentId;

/** Runs the commands of "Backup and restore" in docs/operations.md. */
async function backUpAndRestore() {
  const dumpPath = join(directory, 'kinrelay.dump');
  const backupDirectory = join(directory, 'files');
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, original.databaseUrl]);
  await runProgram('cp', ['-a', `${original.environment.STORAGE_DIRECTORY}/.`, backupDirectory]);

  await original.processGroup.stopProcesses('SIGKILL');
  await runProgram('pg_restore', ['--no-owner', `--dbname=${restored.databaseUrl}`, dumpPath]);
  await runProgram('cp', ['-a', `${backupDirectory}/.`, restored.environment.STORAGE_DIRECTORY]);
  await restored.processGroup.startProcess('all');
}

beforeAll(async () => {
  await original.processGroup.startProcess('all');
  const fixture = await createDocumentFixture(original);
  ({ recordId, documentId } = fixture);
  await addItemFixture(fixture.owner, recordId, 'medications', MEDICATION);

  await backUpAndRestore();
  client = restored.createSingleAttemptClient(fixture.owner.token);
});

it('restores the content of a record', async () => {
  const { lists } = await fetchRecord(client, recordId);

  expect(lists.medications.items[0].fields).toMatchObject({ name: 'Lamotrigine', dose: '100 mg' });
});

it('restores a document', async () => {
  const response = await client.get(`/documents/${documentId}/file`);

  expect(response.rawPayload).toEqual(PDF_CONTENT);
});

it('accepts an edit after the restore', async () => {
  await addItemFixture(client, recordId, 'medications', { ...MEDICATION, name: 'Clobazam' });

  const { lists } = await fetchRecord(client, recordId);

  expect(lists.medications.items).toHaveLength(2);
});

it('keeps the audit log append-only after the restore', async () => {
  const deletion = restored.queryRows('DELETE FROM audit_events');

  await expect(deletion).rejects.toThrow('append-only');
});
