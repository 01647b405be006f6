import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { MailDev } from 'maildev';
import { createApp } from '../src/app';
import { closeDependencies } from '../src/closeDependencies';
import { migrateDatabase } from '../src/database/migrateDatabase';
import { runJobsUntilAborted } from '../src/jobs/runJobs';
import { systemClock } from '../src/services/clock/Clock';
import { AdjustableClock } from './AdjustableClock';
import { createDevDependencies, type DevDependencies } from './createDevDependencies';
import { createDatabaseIfMissing, getDatabaseName } from './databaseAdministration';
import { registerDevRoutes } from './devRoutes';

const HOST = '127.0.0.1';

interface DevServerOptions {
  databaseUrl: string;
  dataDirectory: string;
  previewUrl: string;
  apiPort: number;
  smtpPort: number;
  inboxPort: number;
}

export interface DevServer {
  app: FastifyInstance;
  dependencies: DevDependencies;
  apiUrl: string;
  inboxUrl: string;
  close(): Promise<void>;
}

/** Starts the API, the jobs and a local mail inbox, with the development adapters. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, dataDirectory, previewUrl, apiPort, smtpPort, inboxPort } = options;
  const apiUrl = `http://${HOST}:${apiPort}`;
  const inboxUrl = `http://${HOST}:${inboxPort}`;
  await createDatabaseIfMissing(getDatabaseName(databaseUrl));
  await migrateDatabase(databaseUrl);

  const inbox = new MailDev({
    ip: HOST,
    smtp: smtpPort,
    webIp: HOST,
    web: inboxPort,
    mailDirectory: join(dataDirectory, 'mail'),
    silent: true,
  });
  await inbox.start();

  const dependencies = createDevDependencies({
    databaseUrl,
    publicUrl: apiUrl,
    previewUrl,
    smtpPort,
    storageDirectory: join(dataDirectory, 'files'),
    clock: new AdjustableClock(systemClock),
  });
  const app = await createApp(dependencies);
  await registerDevRoutes(app, dependencies, inboxUrl);
  await app.listen({ host: HOST, port: apiPort });
  const shutdown = new AbortController();
  const jobs = runJobsUntilAborted(dependencies, shutdown.signal);

  async function close(): Promise<void> {
    shutdown.abort();
    await Promise.all([app.close(), jobs]);
    await closeDependencies(dependencies);
    await inbox.stop();
  }
  return { app, dependencies, apiUrl, inboxUrl, close };
}
