import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

export async function dropDatabase(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const databaseName = url.pathname.slice(1);
  url.pathname = '/postgres';
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const client = new Client({ connectionString: url.href });
  await client.connect();
  try {
    await client.query(`DROP DATABASE ${escapeIdentifier(databaseName)} WITH (FORCE)`);
  } finally {
    await client.end();
  }
}
