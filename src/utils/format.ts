const COMPASS_DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

const BYTES_PER_MEGABYTE = 1_000_000;

const integerFormat = new Intl.NumberFormat('en-GB');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Returns, for example, "1 sighting" or "1,200 sightings". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatDistance(distanceM: number): string {
  return `${(distanceM / 1000).toFixed(1)} km`;
}

export function formatDirection(bearingDeg: number): string {
  return COMPASS_DIRECTIONS[Math.round(bearingDeg / 45) % COMPASS_DIRECTIONS.length];
}

/** Rounds up, so that freeing the stated amount is always enough. */
export function toMegabytes(byteCount: number): number {
  return Math.ceil(byteCount / BYTES_PER_MEGABYTE);
}

/** Returns the host of `url` without "www.". */
export function formatHost(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '').split('/')[0];
}
