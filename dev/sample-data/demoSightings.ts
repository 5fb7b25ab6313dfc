import { stringify } from 'csv-stringify/sync';

/** Each position lies on the commented road in both the sample map and OpenStreetMap. */
const demoSightings = [
  { species: 'leopard', lat: -24.991, lon: 31.617, ageMinutes: 20 }, // H4-1
  { species: 'lion', lat: -24.3897, lon: 31.8599, ageMinutes: 55 }, // S100
  { species: 'african-elephant', lat: -24.9921, lon: 31.5568, ageMinutes: 85 }, // H11
  { species: 'african-wild-dog', lat: -25.047, lon: 31.5881, ageMinutes: 130 }, // H1-1
  { species: 'cheetah', lat: -25.0467, lon: 31.9088, ageMinutes: 200 }, // H10
  { species: 'african-buffalo', lat: -24.9632, lon: 31.6323, ageMinutes: 310 }, // H1-2
  { species: 'lion', lat: -25.101, lon: 31.885, ageMinutes: 430 }, // H4-1
  { species: 'southern-ground-hornbill', lat: -24.394, lon: 31.6748, ageMinutes: 560 }, // H7
  { species: 'spotted-hyena', lat: -25.206, lon: 31.5726, ageMinutes: 840 }, // H3
  { species: 'leopard', lat: -23.1288, lon: 31.3805, ageMinutes: 1260 }, // H1-6
  { species: 'sable-antelope', lat: -25.1348, lon: 31.336, ageMinutes: 1680 }, // H1-1
  { species: 'lion', lat: -25.093, lon: 31.602, ageMinutes: 2100 }, // S114
  { species: 'african-wild-dog', lat: -23.9201, lon: 31.2834, ageMinutes: 2760 }, // H9
  { species: 'cheetah', lat: -25.2347, lon: 31.9505, ageMinutes: 3600 }, // S28
];

export const DEMO_ID_PREFIX = 'demo-';

/** Returns input for `veldmark sightings import`, with report times relative to `now`. */
export function buildDemoSightingsCsv(now: Date): string {
  const rows = demoSightings.map(({ ageMinutes, ...sighting }, index) => ({
    id: `${DEMO_ID_PREFIX}${now.getTime()}-${index + 1}`,
    ...sighting,
    reported_at: new Date(now.getTime() - ageMinutes * 60_000).toISOString(),
  }));
  return stringify(rows, { header: true });
}
