import { screen } from '@testing-library/react-native';
import { buildSpecies } from '../../../test/factories';
import { pressHardwareBack } from '../../../test/hardwareBack';
import { pressOption } from '../../../test/identifyActions';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';

const NO_MATCH_MESSAGE = 'No species match – remove a filter';

const species = [
  buildSpecies({
    commonName: 'Blue Waxbill',
    category: 'bird',
    sizeClass: 'xs',
    colours: ['blue'],
  }),
  buildSpecies({ commonName: 'Genet', activity: 'night' }),
  buildSpecies({ commonName: 'Marula', category: 'plant' }),
  buildSpecies({ commonName: 'Owl', category: 'bird', activity: 'night' }),
  buildSpecies({ commonName: 'Ring-necked Dove', id: 'ring-necked-dove', category: 'bird' }),
  buildSpecies({ commonName: 'Roller', category: 'bird', colours: ['blue', 'purple'] }),
];

async function openIdentify() {
  await renderApp({ species });
  await openTab('Identify');
}

async function selectBirdColours(...colours: string[]) {
  await openIdentify();
  await pressOption('Birds');
  await pressButton('Skip');
  for (const colour of colours) {
    await pressOption(colour);
  }
}

function listResultLabels() {
  return screen.getAllByTestId('identify-match').map(row => row.props.accessibilityLabel);
}

describe('steps', () => {
  it('updates the count with each answer', async () => {
    await selectBirdColours();
    expect(screen.getByText('Show 4 matches')).toBeOnTheScreen();

    await pressOption('Purple');

    expect(screen.getByText('Show 1 match')).toBeOnTheScreen();
  });

  it('explains a size by its measure and a familiar species', async () => {
    await openIdentify();

    await pressOption('Birds');

    expect(
      screen.getByRole('radio', { name: 'Dove-sized, 25–40 cm · Ring-necked Dove' }),
    ).toBeOnTheScreen();
  });

  it('lists every species when all five steps are skipped', async () => {
    await openIdentify();

    for (let skipCount = 0; skipCount < 4; skipCount++) {
      await pressButton('Skip');
    }
    expect(screen.getByText('Step 5 of 5')).toBeOnTheScreen();
    await pressButton('Show 6 matches');

    expect(listResultLabels()).toHaveLength(species.length);
  });

  it('disables the other colours once three are selected', async () => {
    await selectBirdColours('Blue', 'Purple', 'Green');

    expect(screen.getByRole('checkbox', { name: 'Red' })).toBeDisabled();
    expect(screen.getByRole('checkbox', { name: 'Blue' })).toBeEnabled();
  });

  it('omits the activity step for plants', async () => {
    await openIdentify();

    await pressOption('Plants');

    expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  });

  it('shows the answer of a revisited step', async () => {
    await selectBirdColours();

    await pressButton('Step 1: Kind');

    expect(screen.getByRole('radio', { name: 'Birds' })).toBeChecked();
  });

  it('clears the answers on Start again', async () => {
    await selectBirdColours('Blue');

    await pressButton('Start again');

    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
    expect(screen.getByText('Show 6 matches')).toBeOnTheScreen();
  });

  it('shows the no-match message before the results are opened', async () => {
    await selectBirdColours('Pink');

    expect(screen.getByText(NO_MATCH_MESSAGE)).toBeOnTheScreen();
  });
});

describe('Android Back', () => {
  it('opens the previous step', async () => {
    await selectBirdColours();

    await pressHardwareBack();

    expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
  });

  it('returns from the results to the step that opened them', async () => {
    await selectBirdColours();
    await pressButton('Show 4 matches');

    await pressHardwareBack();

    expect(screen.getByText('Step 3 of 5')).toBeOnTheScreen();
  });

  it('leaves the tab from the first step', async () => {
    await openIdentify();

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: /^Map, tab/ })).toBeSelected();
  });

  it('returns from a species page to the results', async () => {
    await selectBirdColours();
    await pressButton('Show 4 matches');
    await pressButton('Owl');
    expect(screen.queryByText('4 matches')).toBeNull();

    await pressHardwareBack();

    expect(screen.getByText('4 matches')).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('ranks by score and shows what matched', async () => {
    await selectBirdColours('Blue', 'Purple');

    await pressButton('Show 2 matches');

    expect(listResultLabels()).toEqual(['Roller, Blue, Purple', 'Blue Waxbill, Blue, not Purple']);
    expect(screen.getByText('Fits every answer')).toBeOnTheScreen();
    expect(screen.getByText('Fits 2 of 3 answers')).toBeOnTheScreen();
  });

  it('recovers from no match when a filter is removed in place', async () => {
    await selectBirdColours('Pink');
    await pressButton('Show 0 matches');
    expect(screen.getByRole('heading', { name: NO_MATCH_MESSAGE })).toBeOnTheScreen();

    await pressButton('Remove Pink');

    expect(listResultLabels()).toHaveLength(4);
  });

  it('offers to remove the size filter at the end of the list', async () => {
    await openIdentify();
    await pressOption('Birds');
    await pressOption(/^Sparrow-sized/);
    await pressButton('Show 1 match');

    await pressButton('Show all sizes');

    expect(screen.getByText('4 matches')).toBeOnTheScreen();
  });
});
