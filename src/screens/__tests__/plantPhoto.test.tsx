import { screen } from '@testing-library/react-native';
import { buildSpecies } from '../../../test/factories';
import type { FakeDevice } from '../../../test/fakeDevice';
import type { FakeResponse } from '../../../test/fakes/FakeServer';
import { pressOption } from '../../../test/identifyActions';
import { createPendingPromise } from '../../../test/packFixtures';
import {
  actAndSettle,
  advanceTime,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/renderApp';
import { UPLOAD_TIMEOUT_MS } from '../../services/api/plantMatches';

const UPLOAD_PATH = '/identify/plant';
const MATCH_RESPONSE = {
  status: 200,
  body: [
    { speciesId: 'marula', score: 0.62 },
    { speciesId: 'baobab', score: 0.19 },
  ],
};

async function selectPlants() {
  const device = await renderApp({
    species: ['Baobab', 'Marula'].map(commonName => ({
      ...buildSpecies({ commonName, category: 'plant' }),
      photoCount: 1,
    })),
  });
  await openTab('Identify');
  await pressOption('Plants');
  return device;
}

async function openPhotoScreen() {
  const device = await selectPlants();
  await pressButton('Identify from photo');
  return device;
}

async function addPhotos(
  device: FakeDevice,
  buttonName: 'Camera' | 'Library',
  fileNames: string[],
) {
  device.photoPicker.pickPhotos.mockResolvedValueOnce(
    fileNames.map(fileName => ({ uri: `file:///${fileName}`, formPart: fileName })),
  );
  await pressButton(buttonName);
}

async function uploadPhoto(response: FakeResponse | Promise<FakeResponse>) {
  const device = await openPhotoScreen();
  device.server.handlers.set(UPLOAD_PATH, () => response);
  await addPhotos(device, 'Camera', ['a']);
  await pressButton('Find matches');
  return device;
}

function listUploadedParts({ server }: FakeDevice) {
  return server.requests
    .filter(request => request.path === UPLOAD_PATH)
    .map(request => (request.body as FormData).getAll('photos'));
}

describe('entry point', () => {
  it('is absent unless Plants is selected', async () => {
    await selectPlants();

    await pressButton('Remove Plants');

    expect(screen.queryByText('Identify from photo')).toBeNull();
  });

  it('is disabled offline, with the reason', async () => {
    const { connectivity } = await selectPlants();

    await actAndSettle(() => connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: 'Identify from photo' })).toBeDisabled();
    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  });
});

describe('photo selection', () => {
  it('keeps Find matches disabled after a cancelled pick', async () => {
    await addPhotos(await openPhotoScreen(), 'Library', []);

    expect(screen.getByRole('button', { name: 'Find matches' })).toBeDisabled();
  });

  it('asks the picker for the remaining number of photos', async () => {
    const device = await openPhotoScreen();
    await addPhotos(device, 'Camera', ['a']);

    await addPhotos(device, 'Library', ['b']);

    expect(device.photoPicker.pickPhotos.mock.calls).toEqual([
      ['camera', 5],
      ['library', 4],
    ]);
  });

  it('disables the sources at five photos', async () => {
    await addPhotos(await openPhotoScreen(), 'Library', [...'abcde']);

    expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(5);
    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
  });

  it('does not upload a removed photo', async () => {
    const device = await openPhotoScreen();
    await addPhotos(device, 'Library', ['a', 'b', 'c']);

    await pressButton('Remove photo 2');
    await pressButton('Find matches');

    expect(listUploadedParts(device)).toEqual([['a', 'c']]);
  });

  it.each([
    ['Camera', /The camera did not open/],
    ['Library', /That photo did not open/],
  ])('explains a rejection of the %s picker', async (buttonName, expectedMessage) => {
    const { photoPicker } = await openPhotoScreen();
    photoPicker.pickPhotos.mockRejectedValueOnce(new Error('permission'));

    await pressButton(buttonName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('disables Find matches when the connection is lost', async () => {
    const device = await openPhotoScreen();
    await addPhotos(device, 'Camera', ['a']);

    await actAndSettle(() => device.connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: 'Find matches' })).toBeDisabled();
    expect(screen.getByText('You are offline. Connect to find matches.')).toBeOnTheScreen();
  });
});

describe('upload', () => {
  it('disables editing while it is pending', async () => {
    await uploadPhoto(createPendingPromise());

    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Library' })).toBeDisabled();
  });

  it('fails only after the upload timeout', async () => {
    await uploadPhoto(createPendingPromise());
    await advanceTime(UPLOAD_TIMEOUT_MS - 1000);
    expect(screen.getByRole('button', { name: 'Finding matches' })).toBeBusy();

    await advanceTime(1000);

    expect(screen.getByText(/did not get through/)).toBeOnTheScreen();
  });

  it.each([
    [{ status: 429 }, /is busy/],
    [{ status: 415 }, /could not be read/],
    [{ status: 500 }, /did not work this time/],
    [{ status: 200, body: '<html>Wi-Fi sign-in</html>' }, /did not work this time/],
    [{ status: 200, body: [{ speciesId: 'marula', score: 62 }] }, /did not work this time/],
  ])('explains the response %j', async (response, expectedMessage) => {
    await uploadPhoto(response);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('sends the same photos on Retry', async () => {
    const device = await uploadPhoto({ status: 500 });
    device.server.handlers.set(UPLOAD_PATH, () => MATCH_RESPONSE);

    await pressButton('Retry');

    expect(listUploadedParts(device)).toEqual([['a'], ['a']]);
    expect(screen.getByText('Possible matches')).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('hides scores under 0.2', async () => {
    await uploadPhoto(MATCH_RESPONSE);

    expect(screen.getByRole('button', { name: 'Marula, About 60% likely' })).toBeOnTheScreen();
    expect(screen.queryByText('Baobab')).toBeNull();
  });

  it("shows the visitor's photo beside a match", async () => {
    await uploadPhoto(MATCH_RESPONSE);

    expect(screen.getByLabelText('Your photo')).toHaveProp('source', { uri: 'file:///a' });
  });

  it('shows the safety warning', async () => {
    await uploadPhoto(MATCH_RESPONSE);

    expect(screen.getByText(/Never use them to decide that a plant is safe/)).toBeOnTheScreen();
  });

  it('offers the plant filters when no score reaches 0.2', async () => {
    await uploadPhoto({ status: 200, body: [{ speciesId: 'baobab', score: 0.19 }] });
    expect(screen.getByText('No confident match')).toBeOnTheScreen();

    await pressButton('Use the plant filters');

    expect(screen.getByText('How tall was it?')).toBeOnTheScreen();
  });

  it('keeps the photos on Change photos', async () => {
    await uploadPhoto(MATCH_RESPONSE);

    await pressButton('Change photos');

    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
  });
});
