import { openTab, pressButton } from './renderApp';

export async function openAbout() {
  await openTab('Guide');
  await pressButton('About Veldmark');
}
