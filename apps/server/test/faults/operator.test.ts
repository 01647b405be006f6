import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it } from 'vitest';
import { PDF_CONTENT } from '../documentFixtures';
import { fetchRecord } from '../recordFixtures';
import { createDeployment, generateContentKey } from './createDeployment';
import { createDocumentFixture } from './scanFixtures';

const REPOSITORY_DIRECTORY = join(import.meta.dirname, '../../../..');

const deployment = await createDeployment();
const { processGroup, environment } = deployment;
let owner, recordId, documentId;

async function runOperator(commandArguments, environmentOverrides = {}) {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', 'operator', '--', ...commandArguments],
    { cwd: REPOSITORY_DIRECTORY, env: { ...process.env, ...environment, ...environmentOverrides } }
  );
  return stdout;
}

async function restartServer(environmentOverrides) {
  await processGroup.stopProcesses('SIGTERM');
  await processGroup.startProcess('all', environmentOverrides);
}

beforeAll(async () => {
  await processGroup.startProcess('all');
  ({ owner, recordId, documentId } = await createDocumentFixture(deployment));
});

describe('grant-plan', () => {
  const grantPlan = (email) =>
    runOperator(['grant-plan', '--email', email, '--plan', 'guardian', '--until', '2100-01-01']);

  it('gives the owner the plan', async () => {
    await grantPlan(owner.email);

    const { subscription } = (await owner.get('/billing/plan')).json();

    expect(subscription).toMatchObject({ plan: 'guardian', status: 'active' });
  });

  it('exits with code 1 for an address that has no account', async () => {
    await expect(grantPlan('nobody@example.org')).rejects.toMatchObject({ code: 1 });
  });
});

describe('rotate-keys', () => {
  const newKey = generateContentKey(2);
  const bothKeys = { CONTENT_KEYS: `${environment.CONTENT_KEYS},${newKey}` };

  beforeAll(async () => {
    await restartServer(bothKeys);
    await runOperator(['rotate-keys'], bothKeys);
    await restartServer({ CONTENT_KEYS: newKey });
  });

  it('reports 0 rows when it is repeated', async () => {
    const output = await runOperator(['rotate-keys'], bothKeys);

    expect(output).toContain('Re-encrypted 0 rows with key id 2');
  });

  it('leaves a record readable without the old key', async () => {
    const record = await fetchRecord(owner, recordId);

    expect(record.name).toBe('Daniel Alvarez');
  });

  it('leaves a document readable without the old key', async () => {
    const response = await owner.get(`/documents/${documentId}/file`);

    expect(response.rawPayload).toEqual(PDF_CONTENT);
  });

  it('leaves the audit log readable without the old key', async () => {
    const response = await owner.get(`/records/${recordId}/audit/events`);

    expect(response.body).toContain('Maria Alvarez');
  });
});
