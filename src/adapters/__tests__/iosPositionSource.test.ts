import { WATCH_RETRY_INTERVAL_MS } from '../../services/position/PositionTracker';
import { createIosPositionSource } from '../position/iosPositionSource';
import { geolocationMock, watchSource } from './geolocationMock';

jest.mock(
  '@react-native-community/geolocation',
  () => require('./geolocationMock').geolocationMock,
);

async function launchWithAuthorization(isGranted: boolean) {
  const source = createIosPositionSource();
  const watch = await watchSource(source);
  geolocationMock.emitAuthorization(isGranted);
  return { source, ...watch };
}

beforeEach(() => geolocationMock.resetState());

it.each([
  [true, 'granted'],
  [false, 'blocked'],
])(
  'answers repeated requests from one prompt (isGranted %s)',
  async (isGranted, expectedResult) => {
    const source = createIosPositionSource();

    const firstResult = source.requestPermission();
    geolocationMock.emitAuthorization(isGranted);

    expect(await firstResult).toBe(expectedResult);
    expect(await source.requestPermission()).toBe(expectedResult);
  },
);

it('reports a denial at launch once', async () => {
  const { onError } = await launchWithAuthorization(false);

  expect(onError.mock.calls).toEqual([['permissionDenied']]);
});

it('resumes a denied watch after a grant', async () => {
  const { onFix } = await launchWithAuthorization(false);

  geolocationMock.emitAuthorization(true);
  geolocationMock.emitPosition();

  expect(onFix).toHaveBeenCalled();
});

it.each([
  { change: 'none', wasGranted: false, isGranted: false },
  { change: 'a grant', wasGranted: false, isGranted: true },
  { change: 'a revocation', wasGranted: true, isGranted: false },
])(
  'knows the status on foregrounding (background change: $change)',
  async ({ wasGranted, isGranted }) => {
    const { source, unsubscribe } = await launchWithAuthorization(wasGranted);
    unsubscribe();
    if (isGranted !== wasGranted) {
      geolocationMock.emitAuthorization(isGranted);
    }

    const { onError } = await watchSource(source);
    jest.advanceTimersByTime(WATCH_RETRY_INTERVAL_MS - 1);

    expect(onError.mock.calls.flat()).toEqual(isGranted ? [] : ['permissionDenied']);
  },
);

it('reports no denial when a grant is delivered just after foregrounding', async () => {
  const { source, unsubscribe } = await launchWithAuthorization(false);
  unsubscribe();

  const { onError } = await watchSource(source);
  geolocationMock.emitAuthorization(true);
  jest.advanceTimersByTime(WATCH_RETRY_INTERVAL_MS);

  expect(onError).not.toHaveBeenCalled();
});

it('stops the GPS on unsubscribe', async () => {
  (await launchWithAuthorization(true)).unsubscribe();

  expect(geolocationMock.isGpsRunning).toBe(false);
});

it('stops the GPS that the library starts for a grant after unsubscribe', async () => {
  (await watchSource(createIosPositionSource())).unsubscribe();

  geolocationMock.emitAuthorization(true);

  expect(geolocationMock.isGpsRunning).toBe(false);
});

it('ignores a transient failure', async () => {
  const { onError } = await launchWithAuthorization(true);

  geolocationMock.emitError(2);

  expect(onError).not.toHaveBeenCalled();
});

it('translates an unknown heading and speed', async () => {
  const { onFix } = await launchWithAuthorization(true);

  geolocationMock.emitPosition({ heading: -1, speed: -1 });

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ headingDeg: null, speedMps: 0 }));
});

it('drops an invalid coordinate', async () => {
  const { onFix } = await launchWithAuthorization(true);

  geolocationMock.emitPosition({ accuracy: -1 });

  expect(onFix).not.toHaveBeenCalled();
});
