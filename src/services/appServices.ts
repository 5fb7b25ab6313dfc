import type { DeviceAdapters, SqlDatabase } from '../types/adapters';
import type { HttpClient } from './api/httpClient';
import { PackManager } from './pack/PackManager';
import { PackStorage } from './pack/PackStorage';
import { PositionTracker } from './position/PositionTracker';
import { loadPreferences, type Preferences } from './storage/preferences';
import { openUserDatabase } from './storage/userDatabase';

/** The services that exist for the life of the app, with or without a pack. */
export interface AppServices {
  adapters: DeviceAdapters;
  httpClient: HttpClient;
  userDatabase: SqlDatabase;
  preferences: Preferences;
  packStorage: PackStorage;
  packManager: PackManager;
  positionTracker: PositionTracker;
}

/** Opens the stored state. It never waits for the network. */
async function startAppServices(
  adapters: DeviceAdapters,
  httpClient: HttpClient,
): Promise<AppServices> {
  const userDatabase = await openUserDatabase(adapters.sqlite);
  const preferences = await loadPreferences(userDatabase);
  const packStorage = new PackStorage(adapters.fileSystem);
  const packManager = new PackManager({
    storage: packStorage,
    sqlite: adapters.sqlite,
    database: userDatabase,
    httpClient,
  });
  await packManager.restoreState();
  const positionTracker = new PositionTracker(adapters.positionSource, preferences);
  return {
    adapters,
    httpClient,
    userDatabase,
    preferences,
    packStorage,
    packManager,
    positionTracker,
  };
}

const servicesByAdapters = new WeakMap<DeviceAdapters, Promise<AppServices>>();

/**
 * Starts the services once for each set of `adapters`. Android remounts the app after a change of
 * font size or language, and a second pack manager would race the first one's download.
 */
export async function getAppServices(
  adapters: DeviceAdapters,
  httpClient: HttpClient,
): Promise<AppServices> {
  const services = servicesByAdapters.get(adapters) ?? startAppServices(adapters, httpClient);
  servicesByAdapters.set(adapters, services);
  try {
    return await services;
  } catch (error) {
    servicesByAdapters.delete(adapters);
    throw error;
  }
}
