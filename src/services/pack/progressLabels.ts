import type { PackManifest } from '../../types/api';
import type { ByteProgress, PackProgress } from '../../types/pack';
import { toMegabytes } from '../../utils/format';
import { sumValues } from '../../utils/math';
import { formatDuration, MINUTE_MS } from '../../utils/parkTime';

/** Rounds each of `byteCounts` first, so that a total equals the sum of its displayed parts. */
export function formatSize(...byteCounts: number[]): string {
  return `${sumValues(byteCounts.map(toMegabytes))} MB`;
}

export function formatPackSize({ files }: PackManifest): string {
  const groupSizes = { map: 0, content: 0 };
  for (const file of files) {
    groupSizes[file.group] += file.size;
  }
  return formatSize(...Object.values(groupSizes));
}

export function formatRemainingSize(progress: PackProgress): string {
  return formatSize(...Object.values(progress).map(group => group.bytesTotal - group.bytesDone));
}

/** Returns a value from 0 to 1. With nothing to download it is 1. */
export function getFractionDone({ bytesDone, bytesTotal }: ByteProgress): number {
  return bytesTotal === 0 ? 1 : bytesDone / bytesTotal;
}

/** Rounds down, so that "100%" means complete. */
export function formatPercentage(progress: ByteProgress): string {
  return `${Math.floor(getFractionDone(progress) * 100)}%`;
}

/** Returns, for example, "48 of 78 MB". The two figures are equal only when `groups` are complete. */
export function formatByteProgress(...groups: ByteProgress[]): string {
  const megabytesDone = groups.map(group => getFractionDone(group) * toMegabytes(group.bytesTotal));
  const totalSize = formatSize(...groups.map(group => group.bytesTotal));
  return `${Math.floor(sumValues(megabytesDone))} of ${totalSize}`;
}

export function formatTimeLeft(secondsLeft: number | null): string {
  if (secondsLeft === null) {
    return 'Working out the time left';
  }
  const minutesLeft = secondsLeft / 60;
  return minutesLeft < 1
    ? 'Less than a minute left'
    : `About ${formatDuration(Math.round(minutesLeft) * MINUTE_MS)} left`;
}
