import { API_URL } from '@env';
import { Platform } from 'react-native';
import { createHttpClient, type HttpClient } from '../services/api/httpClient';
import type { DeviceAdapters } from '../types/adapters';
import { resolveApiUrl } from './apiUrl';
import { audioPlayer } from './audioPlayer';
import { createConnectivity } from './connectivity';
import { AndroidDateTimeDialog } from './dateTime/AndroidDateTimeDialog';
import { IosDateTimeSheet } from './dateTime/IosDateTimeSheet';
import { fileSystem } from './fileSystem';
import { MapCanvas } from './map/MapCanvas';
import { photoPicker } from './photoPicker';
import { createAndroidPositionSource } from './position/androidPositionSource';
import { createIosPositionSource } from './position/iosPositionSource';
import { sqlite } from './sqlite';

/** Call once per process: the adapters configure their libraries and keep permission state. */
export function createPhoneAdapters(): DeviceAdapters {
  const isAndroid = Platform.OS === 'android';
  return {
    fileSystem,
    sqlite,
    positionSource: isAndroid ? createAndroidPositionSource() : createIosPositionSource(),
    audioPlayer,
    photoPicker,
    connectivity: createConnectivity(),
    DateTimeInput: isAndroid ? AndroidDateTimeDialog : IosDateTimeSheet,
    MapCanvas,
  };
}

export function createPhoneHttpClient(): HttpClient {
  return createHttpClient(resolveApiUrl(API_URL));
}
