import { fireEvent, screen } from '@testing-library/react-native';
import { ChecklistRepository } from '../src/services/checklist/ChecklistRepository';
import { openUserDatabase } from '../src/services/storage/userDatabase';
import type { ChecklistDraft } from '../src/types/checklist';
import type { FakeDevice } from './fakeDevice';
import { actAndSettle, createDeviceWithPack, launchApp, openTab, pressButton } from './renderApp';

const MAX_STORED_ENTRY_COUNT = 100_000;

export async function openRepository(device: FakeDevice) {
  return new ChecklistRepository(await openUserDatabase(device.sqlite));
}

export async function storeDrafts(device: FakeDevice, drafts: readonly ChecklistDraft[]) {
  const repository = await openRepository(device);
  await Promise.all(drafts.map(draft => repository.addEntry(draft)));
}

export async function listStoredEntries(device: FakeDevice) {
  return (await openRepository(device)).listEntries(0, MAX_STORED_ENTRY_COUNT);
}

/** Launches the app with `drafts` stored and opens the Checklist tab. */
export async function renderChecklist(drafts: readonly ChecklistDraft[] = []) {
  const device = await createDeviceWithPack();
  await storeDrafts(device, drafts);
  await launchApp(device);
  await openTab('Checklist');
  return device;
}

export async function chooseSpecies(commonName: string) {
  await pressButton(/^(Choose a species|Species: )/);
  await pressButton(commonName);
}

/** Opens the Add form from any tab and chooses the impala. */
export async function startImpalaEntry() {
  await openTab('Checklist');
  await pressButton('Add a sighting');
  await chooseSpecies('Impala');
}

export async function enterText(label: 'How many' | 'Notes', text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await actAndSettle();
}

/** `parkTime` is YYYY-MM-DDTHH:MM. */
export async function pickSeenAt(mode: 'date' | 'time', parkTime: string) {
  await pressButton(new RegExp(`^${mode}: `, 'i'));
  fireEvent(screen.getByTestId(`${mode}-input`), 'confirm', new Date(`${parkTime}:00+02:00`));
  await actAndSettle();
}
