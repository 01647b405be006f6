import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { preview } from 'vite';
import { dropDatabase, getDatabaseUrl } from '../../apps/server/dev/databaseAdministration';
import { startDevServer } from '../../apps/server/dev/startDevServer';
import { createApiClient } from '../../apps/server/test/createApiClient';
import { PREVIEW_DIRECTORY } from './buildPreview';

const LOOPBACK = { host: '127.0.0.1' };

/**
 * Starts the preview and a development server with its own database, inbox and clock. The result
 * also works with the server's test fixtures.
 */
export async function startStack() {
  const databaseName = `kinrelay_acceptance_${randomUUID()}`;
  const dataDirectory = await mkdtemp(join(tmpdir(), 'kinrelay-acceptance-'));
  const previewPort = await getPort(LOOPBACK);
  const previewUrl = `http://localhost:${previewPort}`;
  const devServer = await startDevServer({
    databaseUrl: getDatabaseUrl(databaseName),
    dataDirectory,
    previewUrl,
    apiPort: await getPort(LOOPBACK),
    smtpPort: await getPort(LOOPBACK),
    inboxPort: await getPort(LOOPBACK),
  });
  const previewServer = await preview({
    root: PREVIEW_DIRECTORY,
    logLevel: 'silent',
    preview: { ...LOOPBACK, port: previewPort },
    server: { proxy: { '/api': { target: devServer.apiUrl } } },
  });
  const anonymousClient = createApiClient(devServer.app);

  return {
    ...devServer.dependencies,
    ...devServer,
    previewUrl,
    createClient: (token) => createApiClient(devServer.app, token),

    /** Moves the server's clock and runs the jobs. A phone follows at its next `openPath`. */
    advanceClock: (durationMs) => anonymousClient.post('/dev/clock', { durationMs }),

    /** Lists the e-mails to `address`, newest first. */
    async listMessages(address) {
      const response = await anonymousClient.get('/dev/state');
      return response.json().messages.filter((message) => message.to === address);
    },

    async close() {
      await previewServer.close();
      await devServer.close();
      await dropDatabase(databaseName);
      await rm(dataDirectory, { recursive: true });
    },
  };
}
