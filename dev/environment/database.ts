import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://localhost/veldmark?sslmode=disable';

/** Runs `work` on the maintenance database of the PostgreSQL server that `databaseUrl` names. */
async function runAsAdministrator(
  databaseUrl: string,
  work: (client: Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const client = new Client({ connectionString: url.href });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL is not available at ${url.host} (${message || code}). Start it or set DATABASE_URL.`,
    );
  }
  try {
    await work(client, databaseName);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return runAsAdministrator(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runAsAdministrator(databaseUrl, (client, databaseName) =>
    client.query(`DROP DATABASE ${escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
