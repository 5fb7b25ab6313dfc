import type { Observation } from '../../types/api';
import type { SourceCredit } from '../../types/park';
import { formatCount } from '../../utils/format';

/** Returns, for example, "1,204 records · 2014–2026". `records` must not be empty. */
export function formatCountAndYears(records: readonly Observation[]): string {
  const years = records.map(record => Number(record.observedOn.slice(0, 4)));
  const firstYear = Math.min(...years);
  const lastYear = Math.max(...years);
  const yearRange = firstYear === lastYear ? firstYear : `${firstYear}–${lastYear}`;
  return `${formatCount(records.length, 'record')} · ${yearRange}`;
}

/** Returns the distinct attributions of `records`. A `source` without a credit is returned as it is. */
export function listRecordAttributions(
  records: readonly Observation[],
  credits: readonly SourceCredit[],
): string[] {
  const sources = new Set(records.map(record => record.source));
  const attributions = Array.from(
    sources,
    source => credits.find(credit => credit.recordSources.includes(source))?.attribution ?? source,
  );
  return [...new Set(attributions)];
}
