import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { buildSpecies } from '../../../test/factories';
import { openSpecies, searchGuide } from '../../../test/guideActions';
import { actAndSettle, openTab, pressButton, renderApp } from '../../../test/renderApp';
import { DEFAULT_CONTENT } from '../../../test/testContent';

const SPECIES = [
  ...DEFAULT_CONTENT.species,
  buildSpecies({ commonName: 'Impala Lily', category: 'plant' }),
  {
    ...buildSpecies({
      commonName: 'Grey Go-away-bird',
      category: 'bird',
      searchKeys: ['grey go away bird', 'grey lourie'],
    }),
    otherNames: ['Grey Lourie'],
  },
];

async function renderGuide() {
  const device = await renderApp({ species: SPECIES });
  await openTab('Guide');
  return device;
}

function listSpeciesNames() {
  return SPECIES.map(species => species.commonName).filter(name => screen.queryByText(name));
}

it('reads no species text or observations to launch and list the species', async () => {
  const { sqlite } = await renderGuide();

  const executedSql = sqlite.executedStatements.join('\n');
  expect(executedSql).toMatch(/FROM species\b/);
  expect(executedSql).not.toMatch(/species_texts|families|observations/);
});

it('lists every species under its initial', async () => {
  await renderGuide();

  expect(screen.getByText('4 species')).toBeOnTheScreen();
  expect(listSpeciesNames()).toHaveLength(4);
  expect(screen.getAllByRole('heading', { name: /^[GIL]$/ })).toHaveLength(3);
});

it('marks only the species that have a call', async () => {
  await renderGuide();

  expect(screen.getByRole('button', { name: /has a call$/ })).toHaveTextContent(/^Lion/);
});

it('filters by category', async () => {
  await renderGuide();

  await pressButton('Mammals 2');

  expect(listSpeciesNames()).toEqual(['Impala', 'Lion']);
  expect(screen.getByText('2 of 4 species')).toBeOnTheScreen();
});

it('counts the matches of the query on the chips', async () => {
  await renderGuide();

  await searchGuide('impala');

  expect(screen.getByRole('button', { name: 'Mammals 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Plants 1' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Birds/ })).toBeNull();
});

it('shows the older name that matched', async () => {
  await renderGuide();

  await searchGuide('lourie');

  expect(listSpeciesNames()).toEqual(['Grey Go-away-bird']);
  expect(screen.getByText('Also called Grey Lourie')).toBeOnTheScreen();
});

it('shows the results of a corrected spelling, and says so', async () => {
  await renderGuide();

  await searchGuide('loerie');

  expect(screen.getByText('Showing results for “lourie”')).toBeOnTheScreen();
  expect(screen.getByText('Also called Grey Lourie')).toBeOnTheScreen();
});

it('offers the matches of other categories', async () => {
  await renderGuide();
  await pressButton('Birds 1');
  await searchGuide('impala');

  await pressButton('Show 2 other matches');

  expect(listSpeciesNames()).toEqual(['Impala', 'Impala Lily']);
});

it('offers the whole guide when nothing matches', async () => {
  await renderGuide();
  await pressButton('Birds 1');
  await searchGuide('tiger');

  await pressButton('Browse all species');

  expect(listSpeciesNames()).toHaveLength(4);
});

it('keeps the query after a visit to a species', async () => {
  await renderGuide();
  await openSpecies('Lion');

  await pressButton('Back');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('Lion');
});

it('hides the title while the keyboard is open', async () => {
  const keyboardEvent = { endCoordinates: { screenX: 0, screenY: 315, width: 320, height: 253 } };
  await renderGuide();

  await actAndSettle(() => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
  expect(screen.queryByText('Field guide')).toBeNull();

  await actAndSettle(() => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));
  expect(screen.getByText('Field guide')).toBeOnTheScreen();
});
