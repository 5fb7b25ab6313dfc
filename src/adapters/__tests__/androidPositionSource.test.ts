import { Linking, PermissionsAndroid } from 'react-native';
import { createAndroidPositionSource } from '../position/androidPositionSource';
import { geolocationMock, watchSource } from './geolocationMock';

jest.mock(
  '@react-native-community/geolocation',
  () => require('./geolocationMock').geolocationMock,
);

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
const requestMultiple: jest.SpyInstance = jest.spyOn(PermissionsAndroid, 'requestMultiple');
const source = createAndroidPositionSource();

function setGrantedPermissions(permissions: string[]) {
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async name => permissions.includes(name));
}

beforeEach(() => {
  geolocationMock.resetState();
  requestMultiple.mockClear();
  setGrantedPermissions([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
});

it.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'denied'],
  ['denied', 'denied', 'denied'],
  ['never_ask_again', 'never_ask_again', 'blocked'],
])('reports fine %s and coarse %s as %s', async (fineStatus, coarseStatus, expectedResult) => {
  requestMultiple.mockResolvedValue({
    [ACCESS_FINE_LOCATION]: fineStatus,
    [ACCESS_COARSE_LOCATION]: coarseStatus,
  });

  expect(await source.requestPermission()).toBe(expectedResult);
});

it('watches the GPS without a distance filter', async () => {
  await watchSource(source);

  expect(geolocationMock.watch?.options).toEqual({ enableHighAccuracy: true, distanceFilter: 0 });
});

it('translates a position into a fix', async () => {
  const { onFix } = await watchSource(source);

  geolocationMock.emitPosition();

  expect(onFix).toHaveBeenCalledWith({
    lat: -25,
    lon: 31.6,
    accuracyM: 8,
    headingDeg: 90,
    speedMps: 10,
    timestamp: 1000,
  });
});

it('reports approximate-only location as denied, without a prompt or a watch', async () => {
  setGrantedPermissions([ACCESS_COARSE_LOCATION]);

  const { onError } = await watchSource(source);

  expect(onError).toHaveBeenCalledWith('permissionDenied');
  expect(requestMultiple).not.toHaveBeenCalled();
  expect(geolocationMock.watch).toBeNull();
});

it.each([
  [1, ['permissionDenied']],
  [2, ['servicesOff']],
  [3, []],
])('translates error code %d into %j', async (code, expectedErrors) => {
  const { onError } = await watchSource(source);

  geolocationMock.emitError(code);

  expect(onError.mock.calls.flat()).toEqual(expectedErrors);
});

it('stops the GPS on unsubscribe', async () => {
  (await watchSource(source)).unsubscribe();

  expect(geolocationMock.isGpsRunning).toBe(false);
});

it('starts nothing after an unsubscribe during the permission check', async () => {
  source.watchPosition(jest.fn(), jest.fn())();
  await jest.advanceTimersByTimeAsync(0);

  expect(geolocationMock.isGpsRunning).toBe(false);
});

it('opens the location settings when services are off', async () => {
  await source.openSettings('servicesOff');

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

it("opens the app's settings when permission is denied", async () => {
  await source.openSettings('permissionDenied');

  expect(Linking.openSettings).toHaveBeenCalled();
});
