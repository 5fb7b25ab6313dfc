import { spawnSync } from 'node:child_process';
import { ROOT_DIRECTORY, SERVER_BINARY_PATH } from './paths';

export interface ServerEnvironment {
  DATABASE_URL: string;
  PACK_DIR: string;
}

function runProgram(program: string, args: string[], environment?: ServerEnvironment): void {
  const { status } = spawnSync(program, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  if (status !== 0) {
    throw new Error(`${[program, ...args].join(' ')} failed with status ${status}.`);
  }
}

export function buildServer(): void {
  if (spawnSync('go', ['version']).error) {
    throw new Error('Go is not installed: no "go" on PATH.');
  }
  // Without version control stamps the binary changes only when its source does.
  runProgram('go', [
    '-C',
    'server',
    'build',
    '-buildvcs=false',
    '-o',
    SERVER_BINARY_PATH,
    './cmd/veldmark',
  ]);
}

export function runServerCommand(args: string[], environment?: ServerEnvironment): void {
  runProgram(SERVER_BINARY_PATH, args, environment);
}
