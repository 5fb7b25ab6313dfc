import { createStore } from 'zustand/vanilla';
import type { SqlDatabase, SqliteDriver } from '../../types/adapters';
import type { PackFile, PackManifest } from '../../types/api';
import type { DownloadState, PackFailure, PackProgress, PackState } from '../../types/pack';
import type { HttpClient } from '../api/httpClient';
import { downloadFiles, WORKER_COUNT } from './downloadFiles';
import { fetchManifest, isEssentialFile } from './manifest';
import { PackError } from './PackError';
import { activatePack, type PendingState, readPackRecords, savePendingPack } from './packRecords';
import type { FileSizes, PackStorage } from './PackStorage';
import { discardDamagedFiles, findMissingFiles, verifyDownloadedPack } from './packVerification';
import { getRemainingBytes, ProgressTracker, sumProgress } from './ProgressTracker';

const PROGRESS_INTERVAL_MS = 250;

interface PackDependencies {
  storage: PackStorage;
  sqlite: SqliteDriver;
  database: SqlDatabase;
  httpClient: HttpClient;
}

function toFailure(error: unknown): PackFailure {
  return error instanceof PackError ? error.failure : { reason: 'transferFailed' };
}

/** Installs, updates and repairs the pack. The installed pack changes only after verification. */
export class PackManager {
  readonly store = createStore<PackState>(() => ({
    installed: null,
    needsRepair: false,
    download: { status: 'idle' },
  }));

  private readonly dependencies: PackDependencies;
  /** Intact files of each pack activated since launch. The map may still have them open. */
  private readonly activatedFiles = new Map<string, PackFile>();
  private controller = new AbortController();
  private lastOperation = Promise.resolve();

  constructor(dependencies: PackDependencies) {
    this.dependencies = dependencies;
  }

  /** Loads the stored state without waiting for the network, and resumes interrupted work. */
  async restoreState(): Promise<void> {
    const { database, storage } = this.dependencies;
    const { active, pending } = await readPackRecords(database);
    const activeFiles = active?.manifest.files ?? [];
    const storedSizes = await storage.deleteOtherFiles([
      ...activeFiles,
      ...(pending?.manifest.files ?? []),
    ]);
    const damagedFiles = active
      ? await discardDamagedFiles(active.manifest, storage, storedSizes)
      : [];
    activeFiles.forEach(file => this.activatedFiles.set(file.path, file));
    damagedFiles.forEach(file => this.activatedFiles.delete(file.path));
    this.store.setState({
      installed: damagedFiles.some(isEssentialFile) ? null : active,
      needsRepair: damagedFiles.length > 0,
    });

    if (pending && pending.state !== 'downloading') {
      const progress = this.createTracker(pending.manifest, storedSizes).getProgress();
      this.store.setState({ download: { status: 'paused', progress } });
    } else if (pending || damagedFiles.length > 0) {
      this.startDownload();
    }
  }

  /** Ends in `available`, `upToDate` or `failed`. It downloads no pack file. */
  checkForUpdate(): Promise<void> {
    return this.runOperation({ status: 'checking' }, async () => {
      const manifest = await fetchManifest(this.dependencies.httpClient);
      const { installed, needsRepair } = this.store.getState();
      if (installed?.manifest.version === manifest.version && !needsRepair) {
        return { status: 'upToDate' };
      }
      const storedSizes = await this.dependencies.storage.listFileSizes();
      return {
        status: 'available',
        progress: this.createTracker(manifest, storedSizes).getProgress(),
      };
    });
  }

  /** Starts, resumes or retries: downloads whatever the server's current manifest still needs. */
  startDownload(): Promise<void> {
    const progress = this.getProgress();
    const initialState: DownloadState = progress
      ? { status: 'downloading', progress, secondsLeft: null }
      : { status: 'checking' };
    return this.runOperation(initialState, async signal => {
      const manifest = await fetchManifest(this.dependencies.httpClient);
      await this.installPack(manifest, signal);
      return { status: 'upToDate' };
    });
  }

  pauseDownload(): void {
    const { download } = this.store.getState();
    if (download.status === 'downloading') {
      this.controller.abort();
      this.store.setState({ download: { status: 'paused', progress: download.progress } });
    }
  }

  private getProgress(): PackProgress | null {
    const { download } = this.store.getState();
    return 'progress' in download ? download.progress : null;
  }

  /** Progress leaves out the files that an update shares with the installed pack. */
  private createTracker(manifest: PackManifest, storedSizes: FileSizes): ProgressTracker {
    const isShared = (file: PackFile): boolean =>
      this.activatedFiles.has(file.path) && storedSizes.get(file.path) === file.size;
    return new ProgressTracker(
      manifest.files.filter(file => !isShared(file)),
      storedSizes,
    );
  }

  /** Aborts the running operation, waits for it to stop, then runs `operation`. Never rejects. */
  private runOperation(
    initialState: DownloadState,
    operation: (signal: AbortSignal) => Promise<DownloadState>,
  ): Promise<void> {
    this.controller.abort();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.publishState(initialState, signal);
    this.lastOperation = this.lastOperation
      .then(() => operation(signal))
      .catch((error): DownloadState => ({
        status: 'failed',
        failure: toFailure(error),
        progress: this.getProgress(),
      }))
      .then(finalState => this.publishState(finalState, signal));
    return this.lastOperation;
  }

  private publishState(download: DownloadState, signal: AbortSignal): void {
    if (!signal.aborted) {
      this.store.setState({ download });
    }
  }

  private async installPack(manifest: PackManifest, signal: AbortSignal): Promise<void> {
    const { database, storage, sqlite } = this.dependencies;
    const storedSizes = await storage.deleteOtherFiles([
      ...this.activatedFiles.values(),
      ...manifest.files,
    ]);
    const tracker = this.createTracker(manifest, storedSizes);
    const saveRecord = (state: PendingState): Promise<void> =>
      // On a full disk the record cannot be written, and the download reports the missing space.
      savePendingPack(database, { manifest, state }, sumProgress(tracker.getProgress())).catch(
        error => console.warn(`Cannot store pack state ${state}`, error),
      );

    try {
      await saveRecord('downloading');
      await this.downloadMissingFiles(findMissingFiles(manifest, storedSizes), tracker, signal);
      this.publishState({ status: 'verifying', progress: tracker.getProgress() }, signal);
      await verifyDownloadedPack(manifest, storage, sqlite);
      const installed = { manifest, downloadedAt: Date.now() };
      await activatePack(database, installed);
      manifest.files.forEach(file => this.activatedFiles.set(file.path, file));
      this.store.setState({ installed, needsRepair: false });
    } catch (error) {
      await saveRecord(signal.aborted ? 'paused' : 'failed');
      throw error;
    }
  }

  private async downloadMissingFiles(
    files: PackFile[],
    tracker: ProgressTracker,
    signal: AbortSignal,
  ): Promise<void> {
    const { storage, httpClient } = this.dependencies;
    const publishProgress = (): void =>
      this.publishState(
        {
          status: 'downloading',
          progress: tracker.getProgress(),
          secondsLeft: tracker.estimateSecondsLeft(),
        },
        signal,
      );

    await storage.createDirectories(files);
    if (signal.aborted) {
      throw new Error('The download was aborted before its first request');
    }
    publishProgress();
    const progressTimer = setInterval(publishProgress, PROGRESS_INTERVAL_MS);
    try {
      await downloadFiles({
        storage,
        files,
        workerCount: WORKER_COUNT,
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
}
