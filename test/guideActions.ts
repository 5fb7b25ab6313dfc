import { fireEvent, screen } from '@testing-library/react-native';
import { actAndSettle, openTab, pressButton } from './renderApp';

export async function searchGuide(query: string) {
  await openTab('Guide');
  await actAndSettle(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
}

export async function openSpecies(commonName: string) {
  await searchGuide(commonName);
  await pressButton(new RegExp(`^${commonName},`));
}
