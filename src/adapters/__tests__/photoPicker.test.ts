import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { photoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = { uri: 'file:///cache/a.jpg', type: 'image/jpeg', width: 1024, height: 768 };

function pickPhotos(response: ImagePickerResponse, source: 'camera' | 'library' = 'library') {
  jest.mocked(launchCamera).mockResolvedValue(response);
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return photoPicker.pickPhotos(source, 2);
}

it.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
] as const)('passes the options that make the %s resize and re-encode', async (source, launch) => {
  await pickPhotos({ assets: [ASSET] }, source);

  expect(launch).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 1024, maxHeight: 1024, quality: 0.8 }),
  );
});

it.each([
  ['image/jpg', 'image/jpeg'],
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
])('uploads a photo reported as %s as %s', async (type, expectedType) => {
  expect(await pickPhotos({ assets: [{ ...ASSET, type }] })).toEqual([
    { uri: ASSET.uri, formPart: { uri: ASSET.uri, name: expect.any(String), type: expectedType } },
  ]);
});

it.each([
  ['a GIF', { type: 'image/gif', width: 200, height: 200 }],
  ['an image that was not resized', { width: 4000, height: 3000 }],
  ['an image that was not decoded', { width: -1, height: -1 }],
  ['a small image that kept its EXIF data', { timestamp: '2027-01-08T06:05:00.000+0000' }],
  ["the camera's own file", { originalPath: ASSET.uri }],
])('rejects the original bytes of %s', async (_, overrides) => {
  await expect(pickPhotos({ assets: [{ ...ASSET, ...overrides }] })).rejects.toThrow(
    'not re-encoded',
  );
});

it.each([
  ['android', true],
  ['ios', false],
] as const)('on %s, sets includeExtra to %s', async (platform, includeExtra) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await pickPhotos({ assets: [ASSET] });

  expect(launchImageLibrary).toHaveBeenLastCalledWith(expect.objectContaining({ includeExtra }));
});

it('enforces maxCount when the system picker does not', async () => {
  expect(await pickPhotos({ assets: [ASSET, ASSET, ASSET] })).toHaveLength(2);
});

it('resolves to no photos on cancel', async () => {
  expect(await pickPhotos({ didCancel: true })).toEqual([]);
});

it('rejects when the library resolves with an error code', async () => {
  await expect(pickPhotos({ errorCode: 'camera_unavailable' }, 'camera')).rejects.toThrow(
    'camera_unavailable',
  );
});
