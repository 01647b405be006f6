import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, inject } from 'vitest';
import { AdjustableClock } from '../dev/AdjustableClock';
import { advanceClock } from '../dev/advanceClock';
import { createDevDependencies } from '../dev/createDevDependencies';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../dev/databaseAdministration';
import { runJobsOnce } from '../dev/runJobsOnce';
import { createApp } from '../src/app';
import { closeDependencies } from '../src/closeDependencies';
import { createApiClient } from './createApiClient';
import { startSmtpListener } from './startSmtpListener';

const START_TIME = '2027-03-01T12:00:00Z';

/**
 * Call at the top level of a test file. The server has its own database, SMTP listener and storage
 * directory, and a clock that stands at `START_TIME` until a test advances it.
 */
export async function createTestServer({ settings, ...dependencyOverrides } = {}) {
  const databaseName = `kinrelay_test_${randomUUID()}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabaseIfMissing(databaseName, inject('templateName'));
  const mailbox = await startSmtpListener();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'kinrelay-test-'));
  const devDependencies = createDevDependencies({
    databaseUrl,
    publicUrl: 'https://kinrelay.example',
    previewUrl: 'http://localhost:5173',
    smtpPort: mailbox.port,
    storageDirectory,
    clock: new AdjustableClock({ now: () => new Date(START_TIME) }),
  });
  const dependencies = {
    ...devDependencies,
    ...dependencyOverrides,
    settings: { ...devDependencies.settings, ...settings },
  };
  const app = await createApp(dependencies);
  await app.ready();

  afterAll(async () => {
    await app.close();
    await closeDependencies(devDependencies);
    await mailbox.close();
    await dropDatabase(databaseName);
    await rm(storageDirectory, { recursive: true });
  });

  return {
    ...dependencies,
    dependencies,
    app,
    mailbox,
    databaseUrl,
    storageDirectory,
    createClient: (token) => createApiClient(app, token),
    advanceClock: (durationMs) => advanceClock(dependencies, durationMs),
    runJobs: () => runJobsOnce(dependencies),
  };
}
