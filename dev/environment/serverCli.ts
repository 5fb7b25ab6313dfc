import { spawnSync } from 'node:child_process';
import { ROOT_DIRECTORY, SERVER_BINARY_PATH } from './paths';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://localhost/veldmark?sslmode=disable';

export interface ServerEnvironment {
  DATABASE_URL: string;
  PACK_DIR: string;
}

/** Returns the standard output. Standard error, with progress and causes, goes to the terminal. */
function runProgram(
  program: string,
  args: string[],
  environment?: Partial<ServerEnvironment>,
): string {
  const { status, stdout } = spawnSync(program, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(`${[program, ...args].join(' ')} failed with status ${status}.`);
  }
  return stdout.trimEnd();
}

export function buildServer(): void {
  if (spawnSync('go', ['version']).error) {
    throw new Error('Go is not installed: no "go" on PATH.');
  }
  // Without version control stamps the binary changes only when its source does.
  const flags = ['-buildvcs=false', '-o', SERVER_BINARY_PATH];
  runProgram('go', ['-C', 'server', 'build', ...flags, './cmd/veldmark']);
}

export function runServerCommand(args: string[], environment?: Partial<ServerEnvironment>): string {
  return runProgram(SERVER_BINARY_PATH, args, environment);
}

export function migrateDatabase(databaseUrl: string): void {
  runServerCommand(['migrate', '--create-database'], { DATABASE_URL: databaseUrl });
}
