import type { ComponentType } from 'react';
import type { MapCanvasProps } from './map';
import type { Fix, PermissionResult, PositionError } from './position';

export type Unsubscribe = () => void;

export interface DirectoryEntry {
  name: string;
  size: number;
  isDirectory: boolean;
}

export interface DownloadRequest {
  url: string;
  /** Overwritten, also by a 206 response. Its directory must exist. */
  destinationPath: string;
  headers: Record<string, string>;
  /** Signals that bytes arrived. iOS never calls it for a 206 response. */
  onProgress(): void;
}

export interface DownloadTask {
  /** Resolves for HTTP errors too. May never settle after a connection loss or `cancel`. */
  result: Promise<{ statusCode: number }>;
  cancel(): void;
}

/** All paths are absolute. */
export interface FileSystem {
  /** Private, persistent storage. The path can change when the app is updated. */
  dataDirectory: string;
  /** Creates missing parents and excludes the directory from backups. */
  createDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Resolves to null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Rejects if `targetPath` exists. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Appends the bytes of `sourcePath` to `targetPath`, creating it if necessary. */
  appendFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree. Rejects if `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Resolves to the lowercase hexadecimal SHA-256. */
  hashFile(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI that images and the map can load. */
  getFileUri(path: string): string;
  startDownload(request: DownloadRequest): DownloadTask;
}

export type SqlValue = string | number | null;

export interface SqlTransaction {
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlDatabase {
  /** For reads only: a statement outside `runTransaction` joins whichever transaction is open. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Transactions are queued, so awaiting one inside another deadlocks. */
  runTransaction(work: (transaction: SqlTransaction) => Promise<unknown>): Promise<void>;
  close(): void;
}

export interface SqliteDriver {
  /** Creates the database in the platform's database directory if it is missing. */
  openWritable(name: string): Promise<SqlDatabase>;
  openReadOnly(path: string): Promise<SqlDatabase>;
}

export interface PositionSource {
  /** Shows the system prompt if the platform still allows one. */
  requestPermission(): Promise<PermissionResult>;
  /**
   * At most one watch runs at a time. It never times out. After `servicesOff` it may deliver
   * nothing until it is restarted.
   */
  watchPosition(onFix: (fix: Fix) => void, onError: (error: PositionError) => void): Unsubscribe;
  /** Opens the system settings page on which the visitor can resolve `error`. */
  openSettings(error: PositionError): Promise<void>;
}

export interface AudioClip {
  /** `onEnd` is not called after `release`. */
  play(onEnd: (isSuccess: boolean) => void): void;
  getElapsedSeconds(): Promise<number>;
  /** Stops playback and frees the player. */
  release(): void;
}

export interface AudioPlayer {
  /** Loads a clip that plays even when the phone is on silent. Loading cannot be cancelled. */
  loadClip(path: string): Promise<AudioClip>;
}

/** The longest side of a picked photo, in pixels. */
export const PHOTO_MAX_SIZE = 1024;
export const PHOTO_QUALITY = 0.8;

export interface PickedPhoto {
  /** For display. */
  uri: string;
  /** The resized photo without metadata, as a value for `FormData.append`. */
  formPart: Parameters<FormData['append']>[1];
}

export interface PhotoPicker {
  /** Resolves to an empty array if the visitor cancels. */
  pickPhotos(source: 'camera' | 'library', maxCount: number): Promise<PickedPhoto[]>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** The platform's picker. It is open while mounted, and calls exactly one of the callbacks. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate: Date;
  /** IANA name of the zone in which `value` is shown and edited. */
  timeZoneName: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Everything that the app needs from the device. Each entry point passes its own set. */
export interface DeviceAdapters {
  fileSystem: FileSystem;
  sqlite: SqliteDriver;
  positionSource: PositionSource;
  audioPlayer: AudioPlayer;
  photoPicker: PhotoPicker;
  connectivity: Connectivity;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  MapCanvas: ComponentType<MapCanvasProps>;
}
