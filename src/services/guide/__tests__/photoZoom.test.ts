import { fitPhoto, MAX_SCALE, NO_ZOOM, panPhoto, scalePhoto } from '../photoZoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };
const LANDSCAPE_LAYOUT = fitPhoto({ width: 800, height: 600 }, VIEWPORT);
const FULL_LAYOUT = fitPhoto(VIEWPORT, VIEWPORT);

describe('fitPhoto', () => {
  it('fits a landscape photo to the width', () => {
    expect(LANDSCAPE_LAYOUT.fittedSize).toEqual({ width: 400, height: 300 });
  });

  it('fits a narrow photo to the height', () => {
    expect(fitPhoto({ width: 100, height: 400 }, VIEWPORT).fittedSize).toEqual({
      width: 200,
      height: 800,
    });
  });
});

describe('scalePhoto', () => {
  it('keeps the pixel under the focal point fixed', () => {
    // The focal point is over the pixel at (50, -50) from the photo's centre.
    const zoom = scalePhoto({ scale: 2, x: 20, y: 40 }, 3, { x: 320, y: 340 }, FULL_LAYOUT);

    expect(zoom).toEqual({ scale: 3, x: 120 - 50 * 3, y: -60 + 50 * 3 });
  });

  it('stops at MAX_SCALE', () => {
    expect(scalePhoto(NO_ZOOM, 100, CENTER, FULL_LAYOUT).scale).toBe(MAX_SCALE);
  });

  it('centres the photo at scale 1 and shrinks it no further', () => {
    expect(scalePhoto({ scale: 2, x: 200, y: -90 }, 0.3, CENTER, FULL_LAYOUT)).toEqual(NO_ZOOM);
  });
});

describe('panPhoto', () => {
  const zoom = { scale: 2, x: 0, y: 0 };

  it('stops at the edges of the photo', () => {
    expect(panPhoto(zoom, { x: 999, y: -999 }, FULL_LAYOUT)).toEqual({ scale: 2, x: 200, y: -400 });
  });

  it('ignores an axis on which the photo fits the viewport', () => {
    expect(panPhoto(zoom, { x: 30, y: 30 }, LANDSCAPE_LAYOUT)).toEqual({ scale: 2, x: 30, y: 0 });
  });
});
