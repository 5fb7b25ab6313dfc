import { screen } from '@testing-library/react-native';
import {
  listStoredEntries,
  pickSeenAt,
  startImpalaEntry,
  storeDrafts,
} from '../../../test/checklistActions';
import { buildDraft } from '../../../test/checklistFactories';
import { JOHANNESBURG, offsetNorth, SATARA, SKUKUZA } from '../../../test/factories';
import type { FakeDevice } from '../../../test/fakeDevice';
import { emitFix, locateAt, tapMap } from '../../../test/mapActions';
import { advanceTime, openTab, pressButton, renderApp } from '../../../test/renderApp';
import { MINUTE_MS } from '../../utils/parkTime';

async function renderLocatedApp(coordinate = SKUKUZA) {
  const device = await renderApp();
  await locateAt(device, coordinate);
  return device;
}

async function renderForm({ coordinate = SKUKUZA, fixAgeMs = 0 } = {}) {
  const device = await renderLocatedApp(coordinate);
  await advanceTime(fixAgeMs);
  await startImpalaEntry();
  return device;
}

async function saveAndReadPosition(device: FakeDevice) {
  await pressButton('Save');
  const [entry] = await listStoredEntries(device);
  return entry.position;
}

describe('current fix', () => {
  it('keeps the position at which the form opened while the car drives on', async () => {
    const device = await renderForm();

    await emitFix(device, offsetNorth(SKUKUZA, 500));

    expect(await saveAndReadPosition(device)).toEqual(SKUKUZA);
  });

  it('is not attached while it is approximate', async () => {
    const device = await renderApp();
    await locateAt(device, { accuracyM: 3000 });

    await startImpalaEntry();

    expect(await saveAndReadPosition(device)).toBeNull();
  });

  it('is not an unsaved change', async () => {
    await renderLocatedApp();
    await openTab('Checklist');
    await pressButton('Add a sighting');
    expect(screen.getByText('Near Skukuza')).toBeVisible();

    await pressButton('Back');

    expect(screen.getByText('My checklist')).toBeVisible();
  });

  it('stays removed when another fix arrives', async () => {
    const device = await renderForm();
    await pressButton('Remove position');

    await emitFix(device, SKUKUZA);

    expect(await saveAndReadPosition(device)).toBeNull();
  });

  it('is not attached outside the park map', async () => {
    const device = await renderForm({ coordinate: JOHANNESBURG });

    expect(screen.getByText('You are outside the park map')).toBeVisible();
    expect(await saveAndReadPosition(device)).toBeNull();
  });

  it.each([SATARA, null])('does not replace the position %j of an edited entry', async position => {
    const device = await renderLocatedApp();
    await storeDrafts(device, [buildDraft({ position })]);
    await openTab('Checklist');

    await pressButton(/^Impala/);

    expect(await saveAndReadPosition(device)).toEqual(position);
  });
});

describe('stale fix', () => {
  const fixAgeMs = 10 * MINUTE_MS;

  it.each([31_000, fixAgeMs])('is not attached automatically at an age of %i ms', async ageMs => {
    const device = await renderForm({ fixAgeMs: ageMs });

    expect(await saveAndReadPosition(device)).toBeNull();
  });

  it('is attached by a choice that states its age', async () => {
    const device = await renderForm({ fixAgeMs });

    await pressButton('Use position from 10 min ago');

    expect(screen.getByText('Your last position, 10 min ago')).toBeVisible();
    expect(await saveAndReadPosition(device)).toEqual(SKUKUZA);
  });

  it('is superseded by a current fix that arrives while the form is open', async () => {
    const device = await renderForm({ fixAgeMs });

    await emitFix(device, SATARA);

    expect(await saveAndReadPosition(device)).toEqual(SATARA);
  });
});

describe('back-dated entry', () => {
  async function renderBackDatedForm() {
    const device = await renderForm();
    await pickSeenAt('time', '2027-01-08T06:05');
    return device;
  }

  it('drops the automatic fix and says so', async () => {
    const device = await renderBackDatedForm();

    expect(screen.getByText(/^GPS position left out/)).toBeVisible();
    expect(await saveAndReadPosition(device)).toBeNull();
  });

  it('takes the current fix on request, with a warning', async () => {
    const device = await renderBackDatedForm();

    await pressButton('Use GPS now');

    expect(screen.getByText('Your position now, not at the time of the sighting')).toBeVisible();
    expect(await saveAndReadPosition(device)).toEqual(SKUKUZA);
  });
});

describe('map pick', () => {
  async function renderMapPickWithLocationDenied() {
    const device = await renderApp();
    device.positionSource.permission = 'denied';
    await startImpalaEntry();
    await pressButton('Turn on location');
    expect(screen.getByText('Location is off. Pick the spot on the map.')).toBeVisible();
    await pressButton('Pick on map');
    return device;
  }

  it('supplies the position when location is denied', async () => {
    const device = await renderMapPickWithLocationDenied();

    await tapMap(device, SATARA);
    await pressButton('Use this spot');

    expect(await saveAndReadPosition(device)).toEqual(SATARA);
  });

  it('ignores a tap outside the park map', async () => {
    const device = await renderMapPickWithLocationDenied();

    await tapMap(device, JOHANNESBURG);

    expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
  });

  it('changes nothing when it is left with Back', async () => {
    const device = await renderForm();
    await pressButton('Pick on map');
    await tapMap(device, SATARA);

    await pressButton('Back');

    expect(await saveAndReadPosition(device)).toEqual(SKUKUZA);
  });
});
