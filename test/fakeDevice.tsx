import { View } from 'react-native';
import { activatePack } from '../src/services/pack/packRecords';
import { PackStorage } from '../src/services/pack/PackStorage';
import { openUserDatabase } from '../src/services/storage/userDatabase';
import type { DateTimeInputProps, PickedPhoto } from '../src/types/adapters';
import { FakeAudioPlayer } from './fakes/FakeAudioPlayer';
import { FakeConnectivity } from './fakes/FakeConnectivity';
import { FakeFileSystem } from './fakes/FakeFileSystem';
import { FakeMap } from './fakes/FakeMap';
import { FakePositionSource } from './fakes/FakePositionSource';
import { FakeServer } from './fakes/FakeServer';
import { FakeSqlite } from './fakes/FakeSqlite';
import type { TestPack } from './testPack';

/** Answer it with `fireEvent(screen.getByTestId('date-input'), 'confirm', date)`. */
function FakeDateTimeInput(props: DateTimeInputProps) {
  return <View testID={`${props.mode}-input`} {...props} />;
}

/** A phone and its server. It satisfies `DeviceAdapters` and keeps its data across launches. */
export function createFakeDevice() {
  const server = new FakeServer();
  const fileSystem = new FakeFileSystem(server);
  const map = new FakeMap();
  return {
    server,
    map,
    fileSystem,
    sqlite: new FakeSqlite(fileSystem),
    positionSource: new FakePositionSource(),
    audioPlayer: new FakeAudioPlayer(),
    photoPicker: { pickPhotos: jest.fn(async (): Promise<PickedPhoto[]> => []) },
    connectivity: new FakeConnectivity(server),
    DateTimeInput: FakeDateTimeInput,
    MapCanvas: map.createCanvasComponent(),
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Stores and activates `pack` directly, without a download or its count check. */
export async function installTestPack(device: FakeDevice, { manifest, files }: TestPack) {
  const storage = new PackStorage(device.fileSystem);
  await storage.createDirectories(manifest.files);
  files.forEach((bytes, path) => device.fileSystem.writeFile(storage.resolvePath(path), bytes));
  await activatePack(await openUserDatabase(device.sqlite), { manifest, downloadedAt: Date.now() });
}
