import type { Page } from '@playwright/test';
import type { Map as MapLibreMap } from 'maplibre-gl';
import type { Coordinate } from '../../src/types/geo';
import { getButton, simulateDevice } from './app';

type MapElement = HTMLElement & { map: MapLibreMap };

export const NEAR_LOWER_SABIE = { lat: -25.0859, lon: 31.8687 };

/** The map of the current screen. */
export function getMapCanvas(page: Page) {
  return page.locator('[data-testid="map-canvas"]:visible').last();
}

export function getSheet(page: Page) {
  return page.getByTestId('map-sheet');
}

/** Waits until the camera has stopped and every tile and label is drawn. */
export async function waitForMap(page: Page) {
  await getMapCanvas(page).evaluate(async ({ map }: MapElement) => {
    map.triggerRepaint();
    await map.once('idle');
  });
}

export async function getCamera(page: Page) {
  await waitForMap(page);
  return getMapCanvas(page).evaluate(({ map }: MapElement) => ({
    lat: map.getCenter().lat,
    lon: map.getCenter().lng,
    zoom: map.getZoom(),
  }));
}

export async function moveCamera(page: Page, center: Coordinate, zoom: number) {
  await getMapCanvas(page).evaluate(
    ({ map }: MapElement, camera) => {
      map.jumpTo(camera);
    },
    { center, zoom },
  );
  await waitForMap(page);
}

/** Returns the properties of the features that `layerId` draws in the viewport. */
export async function listRenderedFeatures(page: Page, layerId: string) {
  await waitForMap(page);
  return getMapCanvas(page).evaluate(
    ({ map }: MapElement, id) =>
      map.queryRenderedFeatures({ layers: [id] }).map(feature => feature.properties),
    layerId,
  );
}

export async function tapMap(page: Page, coordinate: Coordinate) {
  await waitForMap(page);
  const canvas = getMapCanvas(page);
  const position = await canvas.evaluate(
    ({ map }: MapElement, target) => ({ ...map.project(target) }),
    coordinate,
  );
  await canvas.click({ position });
}

export async function toggleLayer(page: Page, name: string) {
  await getButton(page, 'Map layers').click();
  await page.getByRole('switch', { name }).click();
  await closeSheet(page);
}

export async function closeSheet(page: Page) {
  await getButton(page, 'Close').click();
  await getSheet(page).waitFor({ state: 'detached' });
}

/** Opens the first search result whose row starts with `query`. */
export async function openSearchResult(page: Page, query: string) {
  await getButton(page, 'Search places and roads').click();
  await page.getByRole('searchbox').fill(query);
  await getButton(page, new RegExp(`^${query}`))
    .first()
    .click();
  await getSheet(page).waitFor();
}

export async function locateAt(page: Page, coordinate: Coordinate) {
  await simulateDevice(page, { gpsMode: 'parked', coordinate });
  await getButton(page, 'Locate me').click();
  await getButton(page, 'Following your position').waitFor();
  await waitForMap(page);
}

export async function panMap(page: Page) {
  await page.mouse.move(120, 300);
  await page.mouse.down();
  await page.mouse.move(160, 260, { steps: 4 });
  await page.mouse.up();
}

/** Taps a road east of Satara, at a vertex that no marker covers. Road statistics must be on. */
export async function tapRoadSegment(page: Page) {
  await moveCamera(page, { lat: -24.4, lon: 31.85 }, 9.9);
  const coordinate = await getMapCanvas(page).evaluate(({ map }: MapElement) => {
    const vertices = map
      .queryRenderedFeatures({ layers: ['road-statistics'] })
      .flatMap(({ geometry }) => (geometry.type === 'LineString' ? geometry.coordinates : []))
      .map(([lon, lat]) => ({ lon, lat, point: map.project([lon, lat]) }));
    const center = map.project(map.getCenter());
    return vertices
      .sort((first, second) => first.point.dist(center) - second.point.dist(center))
      .find(({ point: { x, y } }) =>
        map
          .queryRenderedFeatures([
            [x - 20, y - 20],
            [x + 20, y + 20],
          ])
          .every(feature => feature.source !== 'places'),
      )!;
  });
  await tapMap(page, coordinate);
}
