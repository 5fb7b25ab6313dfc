import { expect, type Page, test } from '@playwright/test';
import path from 'node:path';
import { BUILD_DIRECTORY } from '../../dev/environment/paths';
import { getMapCanvas, waitForMap } from './map';

const TRANSITION_DURATION_MS = 500;
const LARGE_TEXT_SCALE = 1.3;

/** Lists controls that lack a label or are smaller than 48 points. Runs in the page. */
function findControlViolations() {
  const selector =
    '[role=button],[role=link],[role=tab],[role=switch],[role=radio],[role=checkbox],input,textarea';
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter(control => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap(control => {
      // Icon glyphs are private-use characters, which a screen reader cannot speak.
      const label = (control.ariaLabel ?? control.innerText).replace(/\p{Co}/gu, '').trim();
      const { offsetWidth: width, offsetHeight: height } = control;
      return label === '' || Math.min(width, height) < 48
        ? [`"${label}" is ${width} × ${height}`]
        : [];
    });
}

/** Imitates large system text, which react-native-web ignores. Returns an undo. Runs in the page. */
function enlargeText(scale: number) {
  const texts = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] *, input, textarea'),
  ]
    .filter(element => !element.closest('[role=tablist]'))
    .map(element => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight, cssText: element.style.cssText };
    })
    .filter(({ fontFamily }) => !fontFamily.includes('MaterialDesignIcons'));
  for (const { element, fontSize, lineHeight } of texts) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
  return () => texts.forEach(({ element, cssText }) => (element.style.cssText = cssText));
}

/**
 * Saves the current state as build/screenshots/<pack>/<width>/<name>.png and checks its controls.
 * The wider phone is saved a second time with large text.
 */
export async function captureState(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  if ((await getMapCanvas(page).count()) > 0) {
    await waitForMap(page);
  }
  const { width } = page.viewportSize()!;
  const directory = path.join(BUILD_DIRECTORY, 'screenshots', path.basename(process.env.PACK_DIR!));
  await page.screenshot({ path: path.join(directory, String(width), `${name}.png`) });
  expect.soft(await page.evaluate(findControlViolations), `controls in ${name}`).toEqual([]);

  if (test.info().project.name === 'screens-390') {
    const undo = await page.evaluateHandle(enlargeText, LARGE_TEXT_SCALE);
    await page.waitForTimeout(200);
    await page.screenshot({ path: path.join(directory, `${width}-large-text`, `${name}.png`) });
    await undo.evaluate(restoreText => restoreText());
  }
}
