import type { MediaFile } from '../../types/species';

const SECONDS_PER_MINUTE = 60;

export function formatCredit({ author, license }: Pick<MediaFile, 'author' | 'license'>): string {
  return `${author}, ${license}`;
}

/** Returns, for example, "0:08". Rounds up, so that a countdown reaches "0:00" only at its end. */
export function formatPlaybackTime(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.ceil(durationSec));
  const seconds = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)}:${seconds}`;
}
