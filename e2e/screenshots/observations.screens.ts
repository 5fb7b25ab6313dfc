import { SKUKUZA } from '../../test/factories';
import { getButton, getVisibleText, simulateDevice } from '../support/app';
import { captureState } from '../support/capture';
import { test } from '../support/fixtures';
import { moveCamera } from '../support/map';
import { expandObservations, openObservations } from '../support/observations';

const OFFLINE_SPECIES_BY_STATE = {
  bundled: 'Leopard',
  'medium-density': 'Klipspringer',
  sparse: 'Banded Mongoose',
  none: 'Leopard Orchid',
  withheld: 'White Rhinoceros',
};

test('observations offline', async ({ app }) => {
  await simulateDevice(app, { isAirplaneMode: true });
  for (const [state, commonName] of Object.entries(OFFLINE_SPECIES_BY_STATE)) {
    await openObservations(app, commonName);
    await captureState(app, `observations-${state}`);
    await getButton(app, 'Back').click();
  }
});

test('observations with additions', async ({ app }) => {
  await openObservations(app, 'Lion');
  await getVisibleText(app, /found online/).waitFor();
  await captureState(app, 'observations-with-additions');
  await expandObservations(app);
  await captureState(app, 'observations-full-screen');
  await moveCamera(app, SKUKUZA, 9.5);
  await captureState(app, 'observations-zoomed-in');
  await app.emulateMedia({ colorScheme: 'dark' });
  await captureState(app, 'observations-zoomed-in-night');
  await getButton(app, 'Back').click();
  await captureState(app, 'observations-night');
});
