import type { SqlDatabase, SqliteDriver } from '../../types/adapters';
import type { PackFile, PackManifest } from '../../types/api';
import type { DownloadState } from '../../types/pack';
import type { HttpClient } from '../api/httpClient';
import { fetchManifest } from '../api/packManifest';
import { assertNotAborted } from './abortSignals';
import { downloadFiles } from './downloadFiles';
import { assertImmutablePaths, type FilesByPath } from './manifest';
import { PackError } from './PackError';
import { type PendingState, savePendingPack } from './packRecords';
import type { PackStorage } from './PackStorage';
import { findMissingFiles, verifyDownloadedPack } from './packVerification';
import { getRemainingBytes, ProgressTracker, sumProgress } from './ProgressTracker';

const PROGRESS_INTERVAL_MS = 250;

export interface PackDependencies {
  storage: PackStorage;
  sqlite: SqliteDriver;
  database: SqlDatabase;
  httpClient: HttpClient;
}

interface PackDownload extends PackDependencies {
  manifest: PackManifest;
  /** Files that may be in use. They are neither deleted nor replaced. */
  activatedFiles: FilesByPath;
  signal: AbortSignal;
  onStateChange(state: DownloadState): void;
}

async function downloadWithProgress(
  { storage, httpClient, signal, onStateChange }: PackDownload,
  files: PackFile[],
  tracker: ProgressTracker,
): Promise<void> {
  function publishProgress(): void {
    const secondsLeft = tracker.estimateSecondsLeft();
    onStateChange({ status: 'downloading', progress: tracker.getProgress(), secondsLeft });
  }

  publishProgress();
  const progressTimer = setInterval(publishProgress, PROGRESS_INTERVAL_MS);
  try {
    await downloadFiles({
      storage,
      files,
      signal,
      getUrl: file => httpClient.getUri({ url: `/pack/${file.path}` }),
      getRemainingBytes: () => getRemainingBytes(tracker.getProgress()),
      onStoredBytes: (file, byteCount) => tracker.setStoredBytes(file, byteCount),
    });
  } finally {
    clearInterval(progressTimer);
    publishProgress();
  }
}

async function downloadPack(download: PackDownload): Promise<void> {
  const { database, storage, sqlite, manifest, activatedFiles, signal } = download;
  assertImmutablePaths(manifest, activatedFiles);
  const storedSizes = await storage.deleteOtherFiles([
    ...activatedFiles.values(),
    ...manifest.files,
  ]);
  const tracker = new ProgressTracker(manifest.files, storedSizes, activatedFiles);
  const saveRecord = (state: PendingState): Promise<void> =>
    savePendingPack(database, { manifest, state }, sumProgress(tracker.getProgress()));

  try {
    await saveRecord('downloading');
    await downloadWithProgress(download, findMissingFiles(manifest, storedSizes), tracker);
    assertNotAborted(signal);
    download.onStateChange({ status: 'verifying', progress: tracker.getProgress() });
    await verifyDownloadedPack(manifest, storage, sqlite);
  } catch (error) {
    await saveRecord(signal.aborted ? 'paused' : 'failed');
    throw error;
  }
}

/**
 * Stores and verifies the pending pack, without activating it, and returns its manifest. After a
 * failed transfer the manifest is fetched again. That distinguishes a lost connection from a server
 * fault, and continues with a newer pack if the server has withdrawn the requested one.
 */
export async function downloadLatestPack(download: PackDownload): Promise<PackManifest> {
  try {
    await downloadPack(download);
    return download.manifest;
  } catch (error) {
    if (error instanceof PackError) {
      throw error;
    }
    const manifest = await fetchManifest(download.httpClient, download.signal);
    if (manifest.version === download.manifest.version) {
      throw error;
    }
    return downloadLatestPack({ ...download, manifest });
  }
}
