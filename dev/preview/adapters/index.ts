import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import type { DeviceAdapters } from '../../../src/types/adapters';
import { createPreviewAudioPlayer } from './audioPlayer';
import { openDeviceDisk } from './deviceDisk';
import { loadDriveRoute } from './driveRoute';
import { createPreviewFileSystem } from './fileSystem';
import { createMbtilesProtocol } from './mbtilesProtocol';
import { previewConnectivity } from './network';
import { previewPhotoPicker } from './photoPicker';
import { createPreviewPositionSource } from './positionSource';
import { PreviewDateTimeInput } from './PreviewDateTimeInput';
import { PreviewMapCanvas } from './PreviewMapCanvas';
import { createPreviewSqlite } from './sqlite';

export async function createPreviewAdapters(): Promise<DeviceAdapters> {
  const disk = await openDeviceDisk();
  const sqlite = await createPreviewSqlite(disk);
  setWorkerUrl(workerUrl);
  addProtocol('mbtiles', createMbtilesProtocol(sqlite));

  return {
    fileSystem: createPreviewFileSystem(disk),
    sqlite,
    positionSource: createPreviewPositionSource(() => loadDriveRoute(disk, sqlite)),
    audioPlayer: createPreviewAudioPlayer(disk),
    photoPicker: previewPhotoPicker,
    connectivity: previewConnectivity,
    DateTimeInput: PreviewDateTimeInput,
    MapCanvas: PreviewMapCanvas,
  };
}
