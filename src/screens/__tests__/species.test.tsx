import { screen } from '@testing-library/react-native';
import { buildSpecies } from '../../../test/factories';
import { openSpecies } from '../../../test/guideActions';
import { pressButton, renderApp } from '../../../test/renderApp';
import type { TestSpecies } from '../../../test/testContent';

const SPECIES: TestSpecies[] = [
  {
    ...buildSpecies({
      commonName: 'Leopard',
      scientificName: 'Panthera pardus',
      afrikaansName: 'Luiperd',
      family: 'Felidae',
      iucnCategory: 'VU',
      activity: 'night',
    }),
    otherNames: ['Panther'],
    photoCount: 3,
    text: { similarSpeciesIds: ['cheetah'] },
  },
  buildSpecies({ commonName: 'Cheetah' }),
  {
    ...buildSpecies({ commonName: 'Tamboti', category: 'plant' }),
    text: { warning: 'The sap is poisonous.' },
  },
];

async function renderSpecies(commonName: string) {
  await renderApp({ species: SPECIES });
  await openSpecies(commonName);
}

function expectTexts(texts: string[]) {
  expect(texts.filter(text => screen.queryByText(text))).toEqual(texts);
}

describe('species page', () => {
  it('shows the names and tags', async () => {
    await renderSpecies('Leopard');

    expectTexts([
      'Leopard',
      'Panthera pardus · Luiperd',
      'Also called Panther',
      'Vulnerable',
      'Night',
    ]);
  });

  it('shows the six sections, field notes first', async () => {
    await renderSpecies('Leopard');

    expect(
      screen.getAllByText(/^(Leopard|Felidae) .+\.$/).map(text => text.props.children),
    ).toEqual([
      'Leopard field notes.',
      'Leopard behaviour.',
      'Leopard feeding.',
      'Leopard habitat.',
      'Leopard conservation.',
      'Felidae notes.',
    ]);
  });

  it('uses plant headings for a plant', async () => {
    await renderSpecies('Tamboti');

    expectTexts(['Growth and flowering', 'Eaten by', 'Where it grows']);
  });

  it('shows the safety warning as an alert', async () => {
    await renderSpecies('Tamboti');

    expect(screen.getByRole('alert')).toHaveTextContent(/The sap is poisonous/);
  });

  it('shows a placeholder and no player for a species without media', async () => {
    await renderSpecies('Cheetah');

    expect(screen.getByText('No photo of this species yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Play call|Enlarge/ })).toBeNull();
  });

  it('opens a similar species above the current one', async () => {
    await renderSpecies('Leopard');

    await pressButton(/^Cheetah,/);
    expect(screen.getByRole('heading', { name: 'Cheetah' })).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Leopard' })).toBeOnTheScreen();
  });

  it('marks the species as seen, also in the list, once it is on the checklist', async () => {
    await renderSpecies('Leopard');

    await pressButton('Add to checklist');
    await pressButton(/^Save/);
    expect(screen.getByText('Seen')).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.getByRole('button', { name: /^Leopard,.* seen$/ })).toBeOnTheScreen();
  });
});

describe('photo viewer', () => {
  it('opens at the pressed photo with its credit', async () => {
    await renderSpecies('Leopard');

    await pressButton('Enlarge photo 2 of 3');

    expect(screen.getByRole('img', { name: 'Leopard, photo 2 of 3' })).toBeOnTheScreen();
    expect(screen.getByText('2 / 3 · A. Author, CC BY 4.0')).toBeOnTheScreen();
  });

  it('steps as far as the last photo', async () => {
    await renderSpecies('Leopard');
    await pressButton('Enlarge photo 2 of 3');

    await pressButton('Next photo');

    expect(screen.getByRole('img', { name: 'Leopard, photo 3 of 3' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });
});
