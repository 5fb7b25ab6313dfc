import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

function listFiles(inputPath: string): string[] {
  return statSync(inputPath).isDirectory()
    ? readdirSync(inputPath)
        .sort()
        .flatMap(name => listFiles(path.join(inputPath, name)))
    : [inputPath];
}

/** Runs `build` unless `outputDirectory` was built from the same content of `inputPaths`. */
export async function runIfInputsChanged(
  inputPaths: string[],
  outputDirectory: string,
  build: () => void | Promise<void>,
): Promise<void> {
  const hash = createHash('sha1');
  for (const filePath of inputPaths.flatMap(listFiles)) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  const digest = hash.digest('hex');
  const digestPath = `${outputDirectory}.inputs`;
  if (
    existsSync(outputDirectory) &&
    existsSync(digestPath) &&
    readFileSync(digestPath, 'utf8') === digest
  ) {
    return;
  }
  await build();
  writeFileSync(digestPath, digest);
}
