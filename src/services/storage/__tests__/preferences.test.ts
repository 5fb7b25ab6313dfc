import { createFakeDevice } from '../../../../test/fakeDevice';
import { loadPreferences } from '../preferences';
import { openUserDatabase } from '../userDatabase';

it('restores a stored value and keeps the defaults of the others', async () => {
  const database = await openUserDatabase(createFakeDevice().sqlite);
  const preferences = await loadPreferences(database);
  const defaultValues = preferences.store.getState();
  await preferences.setValue('locationPermission', 'granted');

  const { store } = await loadPreferences(database);

  expect(store.getState()).toEqual({ ...defaultValues, locationPermission: 'granted' });
});

it('keeps a value in memory when it cannot be stored', async () => {
  const { sqlite } = createFakeDevice();
  const preferences = await loadPreferences(await openUserDatabase(sqlite));
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  sqlite.failingPattern = /^INSERT/;

  await preferences.setValue('hasAcceptedCallNotice', true);

  expect(preferences.store.getState().hasAcceptedCallNotice).toBe(true);
  expect(warnSpy).toHaveBeenCalledTimes(1);
});
