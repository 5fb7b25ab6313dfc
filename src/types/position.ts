import type { Coordinate } from './geo';

export interface Fix extends Coordinate {
  accuracyM: number;
  /** Direction of travel, clockwise from north. Null when the receiver reports none. */
  headingDeg: number | null;
  speedMps: number;
  /** Epoch milliseconds. */
  timestamp: number;
}

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export type PositionError = 'permissionDenied' | 'servicesOff';

export type PositionState =
  | { status: 'notAsked' | 'denied' | 'blocked' | 'servicesOff' | 'noFix'; fix: null }
  /** `fix` is the last known one, if any. */
  | { status: 'searching'; fix: Fix | null }
  | { status: 'current' | 'stale'; fix: Fix };

export type PositionStatus = PositionState['status'];
