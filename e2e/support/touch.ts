import type { Page } from '@playwright/test';

const MOVE_STEP_COUNT = 16;

interface Point {
  x: number;
  y: number;
}

/** Moves one finger along each path at the same time, with the browser's own touch events. */
export async function dragFingers(page: Page, ...paths: [start: Point, end: Point][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    const fraction = step / MOVE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function swipeHorizontally(page: Page, y: number, startX: number, endX: number) {
  await dragFingers(page, [
    { x: startX, y },
    { x: endX, y },
  ]);
}

/** The fingers are above and below `center`; each radius is their distance from it. */
export async function pinchAt(page: Page, center: Point, startRadius: number, endRadius: number) {
  const { x, y } = center;
  await dragFingers(
    page,
    [
      { x, y: y - startRadius },
      { x, y: y - endRadius },
    ],
    [
      { x, y: y + startRadius },
      { x, y: y + endRadius },
    ],
  );
}

export async function doubleTapAt(page: Page, point: Point) {
  const session = await page.context().newCDPSession(page);
  // Sent without waiting, so that a busy machine cannot exceed the delay allowed between the taps.
  await Promise.all(
    (['touchStart', 'touchEnd', 'touchStart', 'touchEnd'] as const).map(type =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchStart' ? [point] : [],
      }),
    ),
  );
}
