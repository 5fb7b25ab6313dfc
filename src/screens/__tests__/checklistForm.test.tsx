import { fireEvent, screen } from '@testing-library/react-native';
import {
  chooseSpecies,
  enterText,
  listStoredEntries,
  pickSeenAt,
  renderChecklist,
  startImpalaEntry,
} from '../../../test/checklistActions';
import { buildDraft, LION } from '../../../test/checklistFactories';
import { SATARA } from '../../../test/factories';
import { locateAt } from '../../../test/mapActions';
import { actAndSettle, openTab, pressButton, renderApp } from '../../../test/renderApp';
import { PARK_TIME_ZONE } from '../../utils/parkTime';

async function renderImpalaForm() {
  const device = await renderApp();
  await startImpalaEntry();
  return device;
}

describe('saving', () => {
  it('logs a species with its position in two taps from its page', async () => {
    const device = await renderApp();
    await locateAt(device, SATARA);
    await openTab('Guide');
    await pressButton(/^Lion/);

    await pressButton('Add to checklist');
    await pressButton('Save');

    expect(await listStoredEntries(device)).toMatchObject([
      { species: LION, count: 1, position: SATARA },
    ]);
    expect(screen.getByText('Seen')).toBeVisible();
  });

  it('saves once on a double tap', async () => {
    const device = await renderImpalaForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await actAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await listStoredEntries(device)).toHaveLength(1);
  });

  it('shows a failed save and keeps the input for the next attempt', async () => {
    const device = await renderImpalaForm();
    await enterText('Notes', 'Two rams sparring');
    device.sqlite.failingPattern = /INSERT INTO checklist_entries/;
    await pressButton('Save');
    expect(screen.getByText('Couldn’t save this sighting')).toBeVisible();
    device.sqlite.failingPattern = null;

    await pressButton('Save');

    expect(await listStoredEntries(device)).toMatchObject([{ notes: 'Two rams sparring' }]);
  });

  it('shows the saved values when an edited entry is opened again', async () => {
    await renderChecklist([buildDraft()]);
    await pressButton(/^Impala/);
    await chooseSpecies('Lion');
    await pressButton('Save');

    await pressButton(/^Lion/);

    expect(screen.getByRole('button', { name: 'Species: Lion' })).toBeVisible();
  });
});

describe('species', () => {
  it('is required', async () => {
    await renderChecklist();
    await pressButton('Add a sighting');

    await pressButton('Save');

    expect(screen.getByText('Choose the species you saw')).toBeVisible();
  });

  it('offers recently logged species first', async () => {
    await renderChecklist([buildDraft({ species: LION })]);
    await pressButton('Add a sighting');

    await pressButton('Choose a species');

    expect(screen.getAllByRole('button', { name: /^(Impala|Lion)$/ })[0]).toHaveAccessibleName(
      'Lion',
    );
  });
});

describe('count', () => {
  it.each(['0', '1000', ''])('rejects "%s" with an inline error', async text => {
    const device = await renderImpalaForm();
    await enterText('How many', text);

    await pressButton('Save');

    expect(screen.getByText('Enter a number from 1 to 999')).toBeVisible();
    expect(await listStoredEntries(device)).toEqual([]);
  });

  it.each([
    ['24', 'One more', '25'],
    ['24', 'One fewer', '23'],
    ['1', 'One fewer', '1'],
    ['999', 'One more', '999'],
    ['', 'One more', '1'],
  ])('steps from "%s" with %s to %s', async (text, buttonName, expectedText) => {
    await renderImpalaForm();
    await enterText('How many', text);

    await pressButton(buttonName);

    expect(screen.getByLabelText('How many')).toHaveDisplayValue(expectedText);
  });
});

describe('date and time', () => {
  it('opens the picker in park time', async () => {
    await renderImpalaForm();

    await pressButton('Time: 10:00');

    expect(screen.getByTestId('time-input')).toHaveProp('timeZoneName', PARK_TIME_ZONE);
  });

  it('takes only the date from the date picker and only the time from the time picker', async () => {
    const device = await renderImpalaForm();
    await pickSeenAt('time', '2020-01-01T01:30');
    await pickSeenAt('date', '2027-01-05T00:00');

    await pressButton('Save');

    expect(await listStoredEntries(device)).toMatchObject([
      { seenAt: Date.parse('2027-01-05T01:30:00+02:00') },
    ]);
  });

  it('shows an error as soon as a future time is picked', async () => {
    await renderImpalaForm();

    await pickSeenAt('time', '2027-01-08T10:05');

    expect(screen.getByText('The time cannot be in the future')).toBeVisible();
  });
});

describe('notes', () => {
  it('counts an emoji as one character', async () => {
    await renderImpalaForm();

    await enterText('Notes', 'Cub 🦁');

    expect(screen.getByText('5 / 500')).toBeVisible();
  });

  it('rejects 501 characters without truncating them', async () => {
    await renderImpalaForm();
    await enterText('Notes', 'a'.repeat(501));

    await pressButton('Save');

    expect(screen.getByText('Shorten your notes to 500 characters')).toBeVisible();
    expect(screen.getByText('501 / 500')).toBeVisible();
  });
});
