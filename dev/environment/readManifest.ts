import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseManifest } from '../../src/services/pack/manifest';
import type { PackManifest } from '../../src/types/api';

export function readManifest(packDirectory: string): PackManifest {
  return parseManifest(JSON.parse(readFileSync(path.join(packDirectory, 'manifest.json'), 'utf8')));
}
