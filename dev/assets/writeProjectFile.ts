import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const projectDirectory = path.resolve(__dirname, '../..');

/** Writes `data` to `relativePath` under the project root and creates missing directories. */
export async function writeProjectFile(relativePath: string, data: string | Buffer): Promise<void> {
  const filePath = path.join(projectDirectory, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, data);
}

export function writeProjectJson(relativePath: string, value: unknown): Promise<void> {
  return writeProjectFile(relativePath, `${JSON.stringify(value, null, 2)}\n`);
}
