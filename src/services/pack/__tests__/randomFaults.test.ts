import fc from 'fast-check';
import type { FakeDevice } from '../../../../test/fakeDevice';
import { type Fault, FAULT_KINDS, FaultInjector } from '../../../../test/FaultInjector';
import {
  buildCompletePack,
  createPackDevice,
  generateBytes,
  listDamagedPaths,
  listStoredPaths,
  MEBIBYTE,
} from '../../../../test/packFixtures';
import { PackProcess } from '../../../../test/PackProcess';
import type { TestPack } from '../../../../test/testPack';
import { sumValues } from '../../../utils/math';
import { openUserDatabase } from '../../storage/userDatabase';
import { readPackRecords } from '../packRecords';

const RUN_COUNT = 200;
const MIN_RUNS_PER_CASE = 10;
const MAX_REPEATED_BYTES = 4 * MEBIBYTE;
/** Larger than MAX_REPEATED_BYTES, so that restarting the file after a kill violates the limit. */
const LARGE_TILES_SIZE = 6 * MEBIBYTE;
const SMALL_TILES_SIZE = 600_000;
const PHOTO_COUNT = 10;

const faultArbitrary: fc.Arbitrary<Fault> = fc.noBias(
  fc.record({
    kind: fc.constantFrom(...FAULT_KINDS),
    // Only a late kill interrupts a file that is already larger than MAX_REPEATED_BYTES.
    percentage: fc.oneof(fc.nat(100), fc.integer({ min: 75, max: 100 })),
    repeatCount: fc.integer({ min: 1, max: 3 }),
    callCount: fc.nat(24),
  }),
);

let previousPack: TestPack;
let smallPack: TestPack;
let largePack: TestPack;
let newerPack: TestPack;

/** Half of the photos are the same in every version. */
function buildVersion(name: string, tilesSize: number) {
  const photos = Array.from({ length: PHOTO_COUNT }, (_, index) => {
    const path = `media/${index % 2 === 0 ? 'shared' : name}-${index}.jpg`;
    return [path, generateBytes(path, 2000)];
  });
  return buildCompletePack({
    tiles: generateBytes(name, tilesSize),
    extraFiles: Object.fromEntries(photos),
  });
}

beforeAll(async () => {
  previousPack = await buildVersion('previous', 1000);
  smallPack = await buildVersion('small', SMALL_TILES_SIZE);
  largePack = await buildVersion('large', LARGE_TILES_SIZE);
  newerPack = await buildVersion('newer', SMALL_TILES_SIZE);
});

async function expectActivePack(device: FakeDevice, allowedPacks: (TestPack | undefined)[]) {
  const { active } = await readPackRecords(await openUserDatabase(device.sqlite));
  expect(allowedPacks.map(pack => pack?.manifest)).toContainEqual(active?.manifest);
  expect(active ? listDamagedPaths(device, active) : []).toEqual([]);
}

/** Relaunches after each kill and retries after each failure, until a pack is installed. */
async function runScenario(faults: Fault[], isUpdate: boolean) {
  const initialPack = isUpdate ? previousPack : undefined;
  const requestedPack = faults.some(fault => fault.kind === 'kill') ? largePack : smallPack;
  const newFiles = requestedPack.manifest.files.filter(file => !initialPack?.files.has(file.path));
  const device = await createPackDevice(requestedPack, initialPack);
  let app = await PackProcess.launchOn(device);
  const injector = new FaultInjector({
    device,
    faults,
    downloadSize: sumValues(newFiles.map(file => file.size)),
    newerPack,
    scheduleKill: callCount => app.scheduleKill(callCount),
  });
  let failureCount = 0;

  await app.runDownload();
  while (app.isKilled || app.state.download.status === 'failed') {
    if (app.isKilled) {
      injector.recordKill();
      await expectActivePack(device, [initialPack]);
      app = await PackProcess.launchOn(device);
      await app.waitUntilStopped();
    } else {
      expect(++failureCount).toBeLessThanOrEqual(faults.length);
      await expectActivePack(device, [initialPack]);
      device.fileSystem.setFreeBytes(100 * MEBIBYTE);
      await app.runDownload();
    }
  }

  const { installed } = (await PackProcess.launchOn(device)).state;
  await expectActivePack(device, [requestedPack, newerPack]);
  expect(listStoredPaths(device)).toEqual(installed?.manifest.files.map(file => file.path).sort());
  return { firedKinds: injector.firedKinds, killCosts: injector.listKillCosts(), failureCount };
}

it(`keeps a verified pack through ${RUN_COUNT} downloads with random faults`, async () => {
  const runs: Awaited<ReturnType<typeof runScenario>>[] = [];

  await fc.assert(
    fc.asyncProperty(
      fc.array(faultArbitrary, { minLength: 1, maxLength: 5 }),
      fc.boolean(),
      async (faults, isUpdate) => {
        const run = await runScenario(faults, isUpdate);
        runs.push(run);
        for (const { repeatedBytes } of run.killCosts) {
          expect(repeatedBytes).toBeLessThanOrEqual(MAX_REPEATED_BYTES);
        }
      },
    ),
    { numRuns: RUN_COUNT },
  );

  const rareKinds = FAULT_KINDS.filter(
    kind => runs.filter(run => run.firedKinds.has(kind)).length < MIN_RUNS_PER_CASE,
  );
  const failedRuns = runs.filter(run => run.failureCount > 0);
  const killsNeedingResume = runs
    .flatMap(run => run.killCosts)
    .filter(cost => cost.restartBytes > MAX_REPEATED_BYTES);
  expect(rareKinds).toEqual([]);
  expect(failedRuns.length).toBeGreaterThanOrEqual(MIN_RUNS_PER_CASE);
  expect(killsNeedingResume.length).toBeGreaterThanOrEqual(MIN_RUNS_PER_CASE);
});
