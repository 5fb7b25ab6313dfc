import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
export const CONTENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'content');
export const SERVER_BINARY_PATH = path.join(BUILD_DIRECTORY, 'veldmark');
export const PREVIEW_CONFIG_PATH = path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mts');

/** Returns null if sample data should be generated, which `PARK_DATA_DIR=sample` also requests. */
export function findParkDataDirectory(): string | null {
  const configuredDirectory = process.env.PARK_DATA_DIR;
  if (configuredDirectory === 'sample') {
    return null;
  }
  const directory = path.resolve(ROOT_DIRECTORY, configuredDirectory || '../shared/kruger');
  if (existsSync(directory)) {
    return directory;
  }
  if (configuredDirectory) {
    throw new Error(`PARK_DATA_DIR ${directory} does not exist.`);
  }
  return null;
}
