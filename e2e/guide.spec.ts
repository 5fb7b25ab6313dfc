import type { Page } from '@playwright/test';
import { getButton, getVisibleText, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { openFirstPhoto, openSpecies, playFirstCall } from './support/guide';
import { doubleTapAt, pinchAt, swipeHorizontally } from './support/touch';

const VIEWPORT_WIDTH = 390;
const FOCAL_POINT = { x: 100, y: 422 };

/** Sorts by position, because the list recycles its rows out of document order. */
function listMountedRowLabels(page: Page) {
  return page
    .locator('[data-testid=guide-list] [role=button]')
    .evaluateAll(rows =>
      rows
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map(row => row.ariaLabel),
    );
}

/** Scrolls to the end of `list` and counts the distinct rows. Runs in the page. */
async function countRowsByScrolling(list: Element) {
  const labels = new Set<string | null>();
  const scroller = [list, ...list.querySelectorAll('div')].find(
    element => getComputedStyle(element).overflowY === 'auto',
  )!;
  let mountedHeight = 0;
  while (mountedHeight < scroller.scrollHeight - 2) {
    scroller.scrollTop = mountedHeight;
    await new Promise(requestAnimationFrame);
    const contentTop = scroller.getBoundingClientRect().top - scroller.scrollTop;
    for (const row of list.querySelectorAll('[role=button]')) {
      labels.add(row.ariaLabel);
      mountedHeight = Math.max(mountedHeight, row.getBoundingClientRect().bottom - contentTop);
    }
  }
  return labels.size;
}

async function getPhotoBox(page: Page, photoNumber = 1) {
  return (await page.getByRole('img', { name: `Leopard, photo ${photoNumber}` }).boundingBox())!;
}

async function expectPhotoBox(page: Page, x: number, scale: number, photoNumber = 1) {
  await expect
    .poll(() => getPhotoBox(page, photoNumber))
    .toMatchObject({ x: expect.closeTo(x, 1), width: expect.closeTo(VIEWPORT_WIDTH * scale, 1) });
}

test('the guide lists 718 species, of which 68 are mammals', async ({ app }) => {
  await openTab(app, 'Guide');
  await expect(getVisibleText(app, '718 species')).toBeVisible();
  expect(await app.getByTestId('guide-list').evaluate(countRowsByScrolling)).toBe(718);

  await getButton(app, 'Mammals 68').click();

  await expect(getButton(app, /^Aardvark,/)).toBeInViewport();
  expect(await app.getByTestId('guide-list').evaluate(countRowsByScrolling)).toBe(68);
});

test('search ranks the expected species first for familiar names', async ({ app }) => {
  const expectedNames = {
    lourie: 'Grey Go-away-bird',
    dikkop: 'Spotted Thick-knee',
    bushbaby: 'Galago',
    dassie: 'Rock Hyrax',
    elephant: 'African Elephant',
    rhino: 'Rhinoceros',
    hippo: 'Hippopotamus',
    'verreaux’s': "Verreaux's Eagle",
    wilddog: 'African Wild Dog',
    lions: 'Lion, Panthera leo',
  };
  await openTab(app, 'Guide');

  for (const [query, expectedName] of Object.entries(expectedNames)) {
    await app.getByRole('searchbox').fill(query);
    await expect.poll(async () => (await listMountedRowLabels(app))[0]).toContain(expectedName);
  }
});

test('a species plays its call, and tapping its photo opens the zoom view', async ({ app }) => {
  await openSpecies(app, 'Leopard');

  await playFirstCall(app);
  await app.waitForFunction(() => (document.querySelector('audio')?.currentTime ?? 0) > 0);

  await openFirstPhoto(app);
  await expectPhotoBox(app, 0, 1);
  expect(await app.locator('audio').count()).toBe(0);
});

test('swiping the carousel shows the credit of the next photo', async ({ app }) => {
  await openSpecies(app, 'Leopard');

  await swipeHorizontally(app, 180, 350, 80);

  await expect(getVisibleText(app, /^2 \/ \d · /)).toBeVisible();
});

test.describe('photo viewer', () => {
  test.beforeEach(async ({ app }) => {
    await openSpecies(app, 'Leopard');
    await openFirstPhoto(app);
  });

  test('a pinch zooms about its focal point, and back out to the whole photo', async ({ app }) => {
    await pinchAt(app, FOCAL_POINT, 50, 180);

    const { x, width } = await getPhotoBox(app);
    expect(width).toBeGreaterThan(2 * VIEWPORT_WIDTH);
    expect((FOCAL_POINT.x - x) / width).toBeCloseTo(FOCAL_POINT.x / VIEWPORT_WIDTH);

    await pinchAt(app, FOCAL_POINT, 250, 25);
    await expectPhotoBox(app, 0, 1);
  });

  test('a double tap zooms in at the tapped point, and another zooms out', async ({ app }) => {
    await doubleTapAt(app, FOCAL_POINT);
    await expectPhotoBox(app, -150, 2.5);

    await doubleTapAt(app, FOCAL_POINT);
    await expectPhotoBox(app, 0, 1);
  });

  test('a zoomed photo pans as far as its edge', async ({ app }) => {
    await doubleTapAt(app, { ...FOCAL_POINT, x: 300 });
    await expectPhotoBox(app, -450, 2.5);

    await swipeHorizontally(app, FOCAL_POINT.y, 370, 20);

    await expectPhotoBox(app, -1.5 * VIEWPORT_WIDTH, 2.5);
  });

  test('a swipe shows the next photo', async ({ app }) => {
    await swipeHorizontally(app, FOCAL_POINT.y, 330, 100);

    await expectPhotoBox(app, 0, 1, 2);
  });

  test('Close returns to the species', async ({ app }) => {
    await getButton(app, 'Close photo').tap();

    await expect(getButton(app, 'Add to checklist')).toBeVisible();
  });
});
