import type { Route } from '@playwright/test';
import { getButton, openTab, simulateDevice } from '../support/app';
import { captureState } from '../support/capture';
import { test } from '../support/fixtures';
import {
  createBlankPhoto,
  openPlantPhotoScreen,
  pickLibraryPhotos,
  pressOptions,
  readGuidePhotos,
  uploadPhotos,
} from '../support/identify';

test('identify steps', async ({ app }) => {
  await openTab(app, 'Identify');
  await captureState(app, 'identify-step-1-category');
  await getButton(app, 'Skip').click();
  await captureState(app, 'identify-step-2-size-without-category');
  await getButton(app, 'Start again').click();
  await pressOptions(app, 'Birds');
  await captureState(app, 'identify-step-2-size');
  await pressOptions(app, 'Dove-sized', 'Blue', 'Purple');
  await captureState(app, 'identify-step-3-colours');
  await getButton(app, 'Next').click();
  await pressOptions(app, 'Woodland');
  await captureState(app, 'identify-step-4-habitat');
  await getButton(app, 'Next').click();
  await captureState(app, 'identify-step-5-activity');
  await pressOptions(app, 'Day');
  await captureState(app, 'identify-results');
  await getButton(app, 'Step 5: Time').click();
  await pressOptions(app, 'Night');
  await captureState(app, 'identify-no-match');
  await getButton(app, 'Step 3: Colours').click();
  await captureState(app, 'identify-no-match-in-step');
});

test('plant photo entry point', async ({ app }) => {
  await openTab(app, 'Identify');
  await pressOptions(app, 'Plants');
  await captureState(app, 'identify-plants');
  await simulateDevice(app, { isAirplaneMode: true });
  await captureState(app, 'plant-photo-offline');
});

test('plant photo upload', async ({ app }) => {
  await openPlantPhotoScreen(app);
  await captureState(app, 'plant-photo-empty');
  await pickLibraryPhotos(app, (await readGuidePhotos('baobab')).reverse());
  await captureState(app, 'plant-photo-choosing');

  const interceptedRoute = new Promise<Route>(resolve =>
    app.route('**/identify/plant', resolve, { times: 1 }),
  );
  await getButton(app, 'Find matches').click();
  await captureState(app, 'plant-photo-sending');
  await (await interceptedRoute).abort();
  await getButton(app, 'Retry').waitFor();
  await captureState(app, 'plant-photo-failed');

  await uploadPhotos(app);
  await captureState(app, 'plant-photo-matches');
});

test('plant photo without a match', async ({ app }) => {
  await openPlantPhotoScreen(app);
  await pickLibraryPhotos(app, [await createBlankPhoto()]);
  await uploadPhotos(app);
  await captureState(app, 'plant-photo-no-confident-match');
});
