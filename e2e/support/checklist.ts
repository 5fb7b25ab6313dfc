import type { Page } from '@playwright/test';
import initSqlJs from 'sql.js';
import { ChecklistRepository } from '../../src/services/checklist/ChecklistRepository';
import type { SqlDatabase } from '../../src/types/adapters';
import type { ChecklistDraft } from '../../src/types/checklist';
import { wrapSqlJsDatabase } from '../../test/fakes/sqlJsDatabase';
import { getButton, openTab, USER_DATABASE_PATH, waitForApp } from './app';

/** Closes the app, applies `editDatabase` to its user database and launches it again. */
export async function editUserDatabase(
  page: Page,
  editDatabase: (database: SqlDatabase) => Promise<unknown>,
) {
  await page.goto('/serviceWorker.js');
  const storedBase64 = await page.evaluate(async path => {
    const bytes = new Uint8Array(await (await caches.match(path))!.arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  }, USER_DATABASE_PATH);
  const database = new (await initSqlJs()).Database(Buffer.from(storedBase64, 'base64'));
  await editDatabase(wrapSqlJsDatabase(database));
  await page.evaluate(
    async ([path, base64]) => {
      const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
      const headers = { 'Content-Location': path, 'Content-Length': String(bytes.length) };
      await (await caches.open('device')).put(path, new Response(bytes, { headers }));
    },
    [USER_DATABASE_PATH, Buffer.from(database.export()).toString('base64')],
  );
  await page.goto('/');
  await waitForApp(page);
}

export async function seedChecklist(page: Page, drafts: readonly ChecklistDraft[]) {
  await editUserDatabase(page, database => {
    const repository = new ChecklistRepository(database);
    return Promise.all(drafts.map(draft => repository.addEntry(draft)));
  });
}

export function getCountInput(page: Page) {
  return page.getByRole('textbox', { name: 'How many' });
}

export async function openAddForm(page: Page) {
  await openTab(page, 'Checklist');
  await getButton(page, 'Add a sighting').click();
}

export async function chooseSpecies(page: Page, commonName: string) {
  await getButton(page, 'Choose a species').click();
  await page.getByRole('searchbox').fill(commonName);
  await getButton(page, commonName).click();
}

/** `value` is YYYY-MM-DD or HH:MM in park time. */
export async function pickSeenAt(page: Page, part: 'Date' | 'Time', value: string) {
  await getButton(page, new RegExp(`^${part}: `)).click();
  await page.getByLabel(`Pick a ${part}`).fill(value);
  await getButton(page, 'OK').click();
}

/** Scrolls to the end of the rows that have been read so far. */
export async function scrollChecklistToEnd(page: Page) {
  await page.getByTestId('checklist-entries').evaluate(list => {
    list.scrollTop = list.scrollHeight;
  });
}
