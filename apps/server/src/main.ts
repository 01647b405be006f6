import { once } from 'node:events';
import { createApp } from './app';
import { closeDependencies } from './closeDependencies';
import { readConfig } from './config';
import { createDependencies } from './createDependencies';
import { migrateDatabase } from './database/migrateDatabase';
import { runJobsUntilAborted } from './jobs/runJobs';

async function runServer(): Promise<void> {
  const config = readConfig(process.env);
  const dependencies = await createDependencies(config);
  await migrateDatabase(config.DATABASE_URL);

  const app = config.PROCESS_ROLE === 'worker' ? null : await createApp(dependencies);
  await app?.listen({ host: config.HOST, port: config.PORT });
  const shutdown = new AbortController();
  const jobs =
    config.PROCESS_ROLE === 'api' ? null : runJobsUntilAborted(dependencies, shutdown.signal);
  // The listeners stay, because a signal arrives twice when npm forwards one sent to its group.
  process.on('SIGINT', () => shutdown.abort());
  process.on('SIGTERM', () => shutdown.abort());
  dependencies.logger.info({ processRole: config.PROCESS_ROLE }, 'Started');

  await once(shutdown.signal, 'abort');
  dependencies.logger.info('Stopping');
  await Promise.all([app?.close(), jobs]);
  await closeDependencies(dependencies);
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
