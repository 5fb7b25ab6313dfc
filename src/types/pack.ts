import type { PackFile, PackManifest } from './api';

export interface InstalledPack {
  manifest: PackManifest;
  /** Epoch milliseconds. */
  downloadedAt: number;
}

export interface ByteProgress {
  bytesDone: number;
  bytesTotal: number;
}

export type PackProgress = Record<PackFile['group'], ByteProgress>;

export type PackFailure =
  | { reason: 'noNetwork' | 'appTooOld' | 'invalidPack' | 'transferFailed' }
  | { reason: 'lowStorage'; missingBytes: number };

export type DownloadState =
  | { status: 'idle' | 'checking' | 'upToDate' }
  | { status: 'available' | 'paused' | 'verifying'; progress: PackProgress }
  | { status: 'downloading'; progress: PackProgress; secondsLeft: number | null }
  /** `progress` is null if the failure preceded any download. */
  | { status: 'failed'; failure: PackFailure; progress: PackProgress | null };

export type FailedDownload = Extract<DownloadState, { status: 'failed' }>;

export type DownloadPurpose = 'install' | 'repair' | 'update';

export interface PackState {
  installed: InstalledPack | null;
  /** True if files of the activated pack were missing or damaged at launch. */
  needsRepair: boolean;
  download: DownloadState;
}
