import { createStore } from 'zustand/vanilla';
import type { PackFile, PackManifest } from '../../types/api';
import type { DownloadState, PackFailure, PackProgress, PackState } from '../../types/pack';
import { fetchManifest } from '../api/packManifest';
import { downloadLatestPack, type PackDependencies } from './downloadPack';
import { getProgress, isInterrupted, isRunning } from './downloadState';
import { isEssentialFile } from './manifest';
import { PackError } from './PackError';
import { activatePack, markPendingPackPaused, readPackRecords } from './packRecords';
import type { FileSizes } from './PackStorage';
import { discardDamagedFiles } from './packVerification';
import { ProgressTracker } from './ProgressTracker';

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
    for (const { path } of damagedFiles) {
      this.activatedFiles.delete(path);
      storedSizes.delete(path);
    }
    const needsRepair = damagedFiles.length > 0;
    this.store.setState({
      installed: damagedFiles.some(isEssentialFile) ? null : active,
      needsRepair,
    });

    const incompletePack = pending ?? (needsRepair ? active : null);
    if (incompletePack) {
      const progress = this.measureProgress(incompletePack.manifest, storedSizes);
      this.store.setState({ download: { status: 'paused', progress } });
      if (pending?.state !== 'paused') {
        this.startDownload();
      }
    }
  }

  /** Ends in `available`, `upToDate` or `failed`. It downloads no pack file. */
  checkForUpdate(): Promise<void> {
    return this.runOperation({ status: 'checking' }, async manifest => {
      const { installed, needsRepair } = this.store.getState();
      if (installed?.manifest.version === manifest.version && !needsRepair) {
        return { status: 'upToDate' };
      }
      const storedSizes = await this.dependencies.storage.listFileSizes();
      return { status: 'available', progress: this.measureProgress(manifest, storedSizes) };
    });
  }

  /** Starts or resumes: downloads whatever the server's current manifest still needs. */
  startDownload(): Promise<void> {
    const progress = getProgress(this.store.getState().download);
    const initialState: DownloadState = progress
      ? { status: 'downloading', progress, secondsLeft: null }
      : { status: 'checking' };
    return this.runOperation(initialState, async (manifest, signal) => {
      await this.installPack(manifest, signal);
      return { status: 'upToDate' };
    });
  }

  pauseDownload(): void {
    const { download } = this.store.getState();
    if (download.status === 'downloading') {
      this.controller.abort();
      this.store.setState({ download: { status: 'paused', progress: download.progress } });
      markPendingPackPaused(this.dependencies.database);
    }
  }

  /** Repeats the failed check or download. A failed check never turns into a download. */
  retryOperation(): Promise<void> {
    return getProgress(this.store.getState().download)
      ? this.startDownload()
      : this.checkForUpdate();
  }

  /** Waits for the running operation, which may be about to fail, and retries a transient failure. */
  async retryIfInterrupted(): Promise<void> {
    await this.lastOperation;
    if (isInterrupted(this.store.getState().download)) {
      await this.retryOperation();
    }
  }

  private measureProgress(manifest: PackManifest, storedSizes: FileSizes): PackProgress {
    return new ProgressTracker(manifest.files, storedSizes, this.activatedFiles).getProgress();
  }

  /**
   * Runs `operation` on the server's manifest once a paused operation has stopped. If an operation
   * is running, returns that one instead. Never rejects.
   */
  private runOperation(
    initialState: DownloadState,
    operation: (manifest: PackManifest, signal: AbortSignal) => Promise<DownloadState>,
  ): Promise<void> {
    if (isRunning(this.store.getState().download)) {
      return this.lastOperation;
    }
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.publishState(initialState, signal);
    this.lastOperation = this.lastOperation
      .then(() => fetchManifest(this.dependencies.httpClient, signal))
      .then(manifest => operation(manifest, signal))
      .catch((error): DownloadState => ({
        status: 'failed',
        failure: toFailure(error),
        progress: getProgress(this.store.getState().download),
      }))
      .then(finalState => this.publishState(finalState, signal));
    return this.lastOperation;
  }

  private publishState(download: DownloadState, signal: AbortSignal): void {
    if (!signal.aborted) {
      this.store.setState({ download });
    }
  }

  private async installPack(requestedManifest: PackManifest, signal: AbortSignal): Promise<void> {
    const manifest = await downloadLatestPack({
      ...this.dependencies,
      manifest: requestedManifest,
      activatedFiles: this.activatedFiles,
      signal,
      onStateChange: state => this.publishState(state, signal),
    });
    // Repairing a pack that is in use keeps its identity, so that its content is not loaded again.
    const current = this.store.getState().installed;
    const installed =
      current?.manifest.version === manifest.version
        ? current
        : { manifest, downloadedAt: Date.now() };
    await activatePack(this.dependencies.database, installed);
    manifest.files.forEach(file => this.activatedFiles.set(file.path, file));
    this.store.setState({ installed, needsRepair: false });
  }
}
