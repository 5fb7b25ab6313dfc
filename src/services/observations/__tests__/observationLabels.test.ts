import { buildObservation } from '../../../../test/observations';
import { formatCountAndYears, listRecordAttributions } from '../observationLabels';

describe('formatCountAndYears', () => {
  it.each([
    [['2020-03-02'], '1 record · 2020'],
    [['2020-01-01', '2020-12-31'], '2 records · 2020'],
    [['2026-01-01', '2014-12-31', '2020-06-01'], '3 records · 2014–2026'],
  ])('formats the dates %j as "%s"', (dates, expected) => {
    expect(formatCountAndYears(dates.map(observedOn => buildObservation({ observedOn })))).toBe(
      expected,
    );
  });
});

describe('listRecordAttributions', () => {
  const credits = [
    {
      title: 'Visitor reports',
      attribution: 'Park visitors',
      license: null,
      isRoadSource: false,
      recordSources: ['north', 'south'],
    },
  ];

  it('returns one attribution for all sources that a credit covers', () => {
    const records = ['north', 'north', 'south'].map(source => buildObservation({ source }));

    expect(listRecordAttributions(records, credits)).toEqual(['Park visitors']);
  });

  it('returns the source when no credit matches', () => {
    expect(listRecordAttributions([buildObservation({ source: 'GBIF' })], credits)).toEqual([
      'GBIF',
    ]);
  });
});
