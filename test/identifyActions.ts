import { fireEvent, screen } from '@testing-library/react-native';
import { actAndSettle } from './renderApp';

export async function pressOption(name: string | RegExp) {
  fireEvent.press(screen.getByRole(/^(radio|checkbox)$/, { name }));
  await actAndSettle();
}
