import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openAbout } from '../../../test/aboutActions';
import { buildSpecies } from '../../../test/factories';
import { actAndSettle, pressButton, renderApp } from '../../../test/renderApp';
import { DEFAULT_CONTENT } from '../../../test/testContent';
import { MediaCreditLine } from '../../components/about/MediaCreditLine';

describe('Credits screen', () => {
  beforeEach(async () => {
    const zebra = { ...buildSpecies({ commonName: 'Zebra' }), photoCount: 1 };
    await renderApp({ species: [...DEFAULT_CONTENT.species, zebra] });
    await openAbout();
    await pressButton('Photo and call credits');
  });

  async function searchCredits(query: string) {
    await actAndSettle(() => fireEvent.changeText(screen.getByLabelText('Species name'), query));
  }

  it('lists every photo and call with its author and licence', () => {
    expect(screen.getAllByLabelText('Photo by A. Author, CC BY 4.0')).toHaveLength(3);
    expect(screen.getAllByLabelText('Call by A. Author, CC BY 4.0')).toHaveLength(1);
  });

  it('searches by species', async () => {
    await searchCredits('panthera');

    expect(screen.getByText('Lion')).toBeOnTheScreen();
    expect(screen.queryByText('Zebra')).toBeNull();
  });

  it('offers all credits again when the species has no photo or call', async () => {
    await searchCredits('impala');

    await pressButton('Show all credits');

    expect(screen.getByText('Zebra')).toBeOnTheScreen();
  });
});

describe('a credit', () => {
  function renderCredit(sourceUrl: string) {
    render(
      <MediaCreditLine
        credit={{ kind: 'photo', speciesId: 'lion', author: 'A', license: 'CC0', sourceUrl }}
      />,
    );
  }

  it('opens its source page', () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    renderCredit('https://example.org/photos/1');

    fireEvent.press(screen.getByRole('link'));

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/photos/1');
  });

  it.each(['', 'tel:123'])('is not a link for sourceUrl %j', sourceUrl => {
    renderCredit(sourceUrl);

    expect(screen.queryByRole('link')).toBeNull();
  });
});
