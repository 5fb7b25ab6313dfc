/** @jest-environment node */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listRecordPaths } from '../seedDatabase';

let dataDirectory: string;

beforeEach(() => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'veldmark-records-'));
});

afterEach(() => rmSync(dataDirectory, { recursive: true }));

it('skips dotfiles in records/', () => {
  const csvPath = path.join(dataDirectory, 'records/gbif.csv');
  mkdirSync(path.dirname(csvPath));
  writeFileSync(csvPath, '');
  writeFileSync(path.join(dataDirectory, 'records/.DS_Store'), '');

  expect(listRecordPaths(dataDirectory)).toEqual([csvPath]);
});

it('lists no paths when records/ is missing', () => {
  expect(listRecordPaths(dataDirectory)).toEqual([]);
});
