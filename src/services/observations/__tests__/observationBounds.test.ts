import { offsetNorth, SATARA, SKUKUZA } from '../../../../test/factories';
import { getObservationBounds, selectCoreRecords } from '../observationBounds';

const OUTLIERS = [offsetNorth(SATARA, 200_000), offsetNorth(SATARA, -100_000)];

function buildCluster(recordCount: number) {
  return Array.from({ length: recordCount }, (_, index) => offsetNorth(SATARA, index * 100));
}

describe('selectCoreRecords', () => {
  it('omits outliers at both ends of a large set', () => {
    const cluster = buildCluster(98);

    const coreRecords = selectCoreRecords([...OUTLIERS, ...cluster]);

    expect(coreRecords).toHaveLength(85);
    expect(cluster).toEqual(expect.arrayContaining([...coreRecords]));
  });

  it('keeps every record of a small set', () => {
    const records = [...OUTLIERS, ...buildCluster(20)];

    expect(selectCoreRecords(records)).toEqual(records);
  });
});

describe('getObservationBounds', () => {
  it('includes the nearest rest camp only', () => {
    const record = offsetNorth(SATARA, 20_000);

    expect(getObservationBounds([record], [SKUKUZA, SATARA])).toEqual([
      SATARA.lon,
      SATARA.lat,
      record.lon,
      record.lat,
    ]);
  });
});
