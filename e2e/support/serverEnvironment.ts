import type { ServerEnvironment } from '../../dev/environment/serverCli';

/** The database and pack of the running test server, for server commands. */
export function getServerEnvironment(): ServerEnvironment {
  return { DATABASE_URL: process.env.DATABASE_URL!, PACK_DIR: process.env.PACK_DIR! };
}
