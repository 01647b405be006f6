import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://kinrelay:kinrelay@127.0.0.1:5432/kinrelay_dev';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the address of `databaseName` on the server of `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function describeConnectionFailure(error: NodeJS.ErrnoException): string {
  const { host, username } = new URL(DEV_DATABASE_URL);
  return `Cannot connect to PostgreSQL at ${host} as "${username}": ${error.message || error.code}

Start PostgreSQL, then create the default role:
  sudo -u postgres psql -c "CREATE ROLE kinrelay LOGIN CREATEDB PASSWORD 'kinrelay'"
(with Homebrew or Postgres.app: psql postgres -c "…"), or use a role that may create databases:
  export DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/kinrelay_dev`;
}

async function runAdministrativeQuery(text: string, values: string[] = []): Promise<number> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(describeConnectionFailure(error));
  });
  try {
    return (await client.query(text, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0'
): Promise<void> {
  const rowCount = await runAdministrativeQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runAdministrativeQuery(
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdministrativeQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)}`);
}
