import { setParkTime } from '../src/utils/parkTime';
import { SKUKUZA } from '../test/factories';
import {
  getButton,
  getVisibleText,
  installPack,
  openTab,
  restartAppAt,
  simulateDevice,
} from './support/app';
import { expect, test } from './support/fixtures';
import { pressOptions } from './support/identify';
import { closeSheet, locateAt, NEAR_LOWER_SABIE, openSearchResult } from './support/map';

const SUNSET_DAM = { lat: -25.1155, lon: 31.9116 };

test('supports a whole day without a signal, from the download to the gate countdown', async ({
  page,
}) => {
  test.slow();

  await test.step('downloads the pack and the sightings in camp', async () => {
    await installPack(page);
    await locateAt(page, SKUKUZA);
    await openTab(page, 'Sightings');
    await expect(getVisibleText(page, /^Updated/)).toBeVisible();
  });

  await test.step('finds a reported leopard after losing the signal', async () => {
    await simulateDevice(page, { isAirplaneMode: true });
    await getButton(page, /^Leopard/)
      .first()
      .click();
    await expect(getVisibleText(page, /, in a straight line$/)).toBeVisible();
    await closeSheet(page);
  });

  await test.step('reads the field note at a dam and logs a species from it', async () => {
    await locateAt(page, SUNSET_DAM);
    await getButton(page, /^Crocodiles at Sunset Dam/).click();
    await getButton(page, 'Nile Crocodile').click();
    await getButton(page, 'Add to checklist').click();
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, 'Seen')).toBeVisible();
    await getButton(page, 'Back').click();
    await closeSheet(page);
  });

  await test.step('identifies a bird', async () => {
    await openTab(page, 'Identify');
    await pressOptions(page, 'Birds', 'Dove-sized', 'Blue', 'Purple', 'Green');
    await getButton(page, /^Show \d+ matches$/).click();
    await expect(getButton(page, /^Lilac-breasted Roller/)).toBeAttached();
  });

  await test.step('sees the countdown and the distance to camp in the afternoon', async () => {
    await simulateDevice(page, { coordinate: NEAR_LOWER_SABIE });
    await restartAppAt(page, new Date(setParkTime(Date.now(), '17:00')));
    await expect(getButton(page, /^Gates close/)).toBeVisible();
    await openSearchResult(page, 'Lower Sabie');
    await expect(getVisibleText(page, '6.0 km')).toBeVisible();
  });

  await test.step('finds the sighting in the checklist', async () => {
    await openTab(page, 'Checklist');
    await expect(getButton(page, /^Nile Crocodile.*Sunset Dam/)).toBeVisible();
  });
});
