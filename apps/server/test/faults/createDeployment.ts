import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/databaseAdministration';
import { closeDependencies } from '../../src/closeDependencies';
import { readConfig } from '../../src/config';
import { createDependencies } from '../../src/createDependencies';
import { createApiClient } from '../createApiClient';
import { getRequiredVariable } from '../getRequiredVariable';
import { startSmtpListener } from '../startSmtpListener';
import { createBucket } from './createBucket';
import { ProcessGroup } from './ProcessGroup';
import { TcpProxy } from './TcpProxy';

const DEFAULT_POSTGRES_PORT = 5432;

export function generateContentKey(keyId) {
  return `${keyId}:${randomBytes(32).toString('base64')}`;
}

async function startProxies(databaseUrl, smtpPort) {
  const postgres = new URL(databaseUrl);
  const storage = new URL(getRequiredVariable('S3_ENDPOINT'));
  const proxies = {
    postgres: new TcpProxy({
      host: postgres.hostname,
      port: postgres.port || DEFAULT_POSTGRES_PORT,
    }),
    storage: new TcpProxy({ host: storage.hostname, port: storage.port }),
    smtp: new TcpProxy({ host: '127.0.0.1', port: smtpPort }),
    clamd: new TcpProxy({
      host: getRequiredVariable('CLAMD_HOST'),
      port: getRequiredVariable('CLAMD_PORT'),
    }),
  };
  await Promise.all(Object.values(proxies).map((proxy) => proxy.listen()));
  return proxies;
}

function buildEnvironment(databaseUrl, bucket, proxies) {
  const proxiedDatabaseUrl = new URL(databaseUrl);
  proxiedDatabaseUrl.host = `127.0.0.1:${proxies.postgres.port}`;
  return {
    ...bucket.environment,
    PORT: '0',
    PUBLIC_URL: 'https://kinrelay.example',
    CONTENT_KEYS: generateContentKey(1),
    MAIL_FROM: 'notices@kinrelay.example',
    SUPPORT_EMAIL: 'support@kinrelay.example',
    MAX_REQUESTS_PER_MINUTE: '1000000',
    LOG_LEVEL: 'debug',
    DATABASE_URL: proxiedDatabaseUrl.href,
    S3_ENDPOINT: `http://127.0.0.1:${proxies.storage.port}`,
    SMTP_URL: `smtp://127.0.0.1:${proxies.smtp.port}`,
    CLAMD_HOST: '127.0.0.1',
    CLAMD_PORT: String(proxies.clamd.port),
  };
}

/**
 * Call at the top level of a test file. Creates an empty database, a bucket and an SMTP listener,
 * which processes reach through `proxies`. The fixtures accept the result as their `server`.
 */
export async function createDeployment(environmentOverrides = {}) {
  const databaseName = `kinrelay_faults_${randomUUID()}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const bucket = await createBucket();
  await createDatabaseIfMissing(databaseName);
  const mailbox = await startSmtpListener();
  const proxies = await startProxies(databaseUrl, mailbox.port);
  const environment = {
    ...buildEnvironment(databaseUrl, bucket, proxies),
    ...environmentOverrides,
  };
  const processGroup = new ProcessGroup(environment);
  const dependencies = await createDependencies(
    readConfig({ ...environment, DATABASE_URL: databaseUrl })
  );

  afterAll(async () => {
    await processGroup.stopProcesses('SIGKILL');
    await Promise.all(Object.values(proxies).map((proxy) => proxy.close()));
    await closeDependencies(dependencies);
    await mailbox.close();
    await dropDatabase(databaseName);
  });

  return {
    ...dependencies,
    dependencies,
    databaseUrl,
    environment,
    bucket,
    mailbox,
    proxies,
    processGroup,
    queryRows: async (text, values) =>
      (await dependencies.database.$client.query(text, values)).rows,
    createClient: (token) =>
      createApiClient({ inject: (request) => processGroup.sendWithRetries(request) }, token),
    createSingleAttemptClient: (token) =>
      createApiClient({ inject: (request) => processGroup.sendRequest(request) }, token),
  };
}
