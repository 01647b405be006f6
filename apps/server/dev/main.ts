import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { users } from '../src/features/auth/tables';
import { DEV_DATABASE_URL } from './databaseAdministration';
import { seedDemoFamily } from './demo/seedDemoFamily';
import { startDevServer } from './startDevServer';

const PREVIEW_URL = 'http://localhost:5173';

async function runDevServer(): Promise<void> {
  const server = await startDevServer({
    databaseUrl: DEV_DATABASE_URL,
    dataDirectory: fileURLToPath(new URL('../.data', import.meta.url)),
    previewUrl: PREVIEW_URL,
    apiPort: 4000,
    smtpPort: 1025,
    inboxPort: 1080,
  });
  if ((await server.dependencies.database.$count(users)) === 0) {
    await seedDemoFamily(server.app, server.dependencies);
  }
  console.log(`Kinrelay is running.
  Preview     ${PREVIEW_URL}
  API         ${server.apiUrl}
  Mail inbox  ${server.inboxUrl}
  Metro       http://localhost:8081`);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.close();
}

runDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
