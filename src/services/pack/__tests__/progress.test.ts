import type { PackFile } from '../../../types/api';
import {
  formatByteProgress,
  formatPercentage,
  formatRemainingSize,
  formatTimeLeft,
} from '../progressLabels';
import { ProgressTracker } from '../ProgressTracker';

const FILE: PackFile = { path: 'map/a/tiles.mbtiles', size: 1000, sha256: '', group: 'map' };

describe('time estimate', () => {
  let tracker: ProgressTracker;

  beforeEach(() => {
    tracker = new ProgressTracker([FILE], new Map([[`${FILE.path}.part`, 400]]), new Map());
    tracker.estimateSecondsLeft();
  });

  function estimateAfter(seconds: number, storedBytes: number) {
    jest.advanceTimersByTime(seconds * 1000);
    tracker.setStoredBytes(FILE, storedBytes);
    return tracker.estimateSecondsLeft();
  }

  it('is unknown during the first two seconds', () => {
    expect(estimateAfter(1, 500)).toBeNull();
  });

  it('does not count bytes from an earlier launch as transferred', () => {
    expect(estimateAfter(10, 500)).toBe(50);
  });

  it('is not distorted by an hour in the background', () => {
    estimateAfter(3600, 400);

    expect(estimateAfter(10, 500)).toBe(50);
  });
});

describe('labels', () => {
  it.each([
    [null, 'Working out the time left'],
    [59, 'Less than a minute left'],
    [61, 'About 1 min left'],
    [4800, 'About 1 h 20 min left'],
  ])('format %s seconds as "%s"', (secondsLeft, expected) => {
    expect(formatTimeLeft(secondsLeft)).toBe(expected);
  });

  it('never show an incomplete download as complete', () => {
    const progress = { bytesDone: 3_999_999, bytesTotal: 4_000_000 };

    expect([formatPercentage(progress), formatByteProgress(progress)]).toEqual([
      '99%',
      '3 of 4 MB',
    ]);
  });

  it('give a total that equals the sum of the two displayed sizes', () => {
    const group = { bytesDone: 0, bytesTotal: 4_100_000 };

    expect(formatRemainingSize({ map: group, content: group })).toBe('10 MB');
  });
});
