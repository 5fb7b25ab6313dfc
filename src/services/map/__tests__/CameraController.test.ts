import { offsetNorth, SATARA, SKUKUZA } from '../../../../test/factories';
import { buildCircle, getBounds } from '../../../utils/geo';
import {
  areBoundsVisible,
  buildPointTarget,
  buildUniformPadding,
  getScaleBar,
  MAX_ZOOM,
} from '../camera';
import { CameraController } from '../CameraController';

const VIEWPORT = { width: 400, height: 800 };
const SHEET_PADDING = { top: 100, right: 20, bottom: 480, left: 20 };

function createController({ zoom = 11, isReady = true } = {}) {
  const controller = new CameraController(
    buildPointTarget(SKUKUZA, zoom),
    [30.7, -25.7, 32.2, -22.1],
  );
  const moveCanvas = jest.fn();
  controller.setViewport(VIEWPORT);
  if (isReady) {
    controller.attachCanvas(moveCanvas);
  }
  return { controller, moveCanvas };
}

it('holds a request until the canvas is ready', () => {
  const { controller, moveCanvas } = createController({ isReady: false });
  controller.centerOn(SATARA);

  controller.attachCanvas(moveCanvas);

  expect(moveCanvas.mock.calls).toEqual([[{ center: SATARA, zoom: 11 }]]);
});

it('does not repeat a held request on the next canvas', () => {
  const { controller, moveCanvas } = createController({ isReady: false });
  controller.centerOn(SATARA);
  controller.attachCanvas(jest.fn());

  controller.detachCanvas();
  controller.attachCanvas(moveCanvas);

  expect(moveCanvas).not.toHaveBeenCalled();
});

it('stops at the maximum zoom', () => {
  const { controller } = createController({ zoom: MAX_ZOOM });

  controller.changeZoom(1);

  expect(controller.store.getState()?.zoom).toBe(MAX_ZOOM);
});

it('moves back after a pan off the map', () => {
  const { controller, moveCanvas } = createController();

  controller.handleMoveEnd({ center: { lat: -25, lon: 28 }, zoom: 11 });

  expect(moveCanvas.mock.calls).toEqual([
    [{ center: { lat: expect.closeTo(-25), lon: expect.closeTo(30.65) }, zoom: 11 }],
  ]);
});

it('lets a selection at the southern edge stay above its sheet', () => {
  const { controller, moveCanvas } = createController({ zoom: 6 });
  controller.revealBounds([31.5, -25.5, 31.5, -25.5], () => SHEET_PADDING);

  controller.handleMoveEnd(moveCanvas.mock.lastCall[0]);

  expect(moveCanvas).toHaveBeenCalledTimes(1);
});

it('leaves the camera alone when the bounds to reveal are visible', () => {
  const { controller, moveCanvas } = createController();

  controller.revealBounds(
    buildPointTarget(offsetNorth(SKUKUZA, 7000), 0).bounds,
    () => SHEET_PADDING,
  );

  expect(moveCanvas).not.toHaveBeenCalled();
});

it('moves hidden bounds into the area above the sheet', () => {
  const { controller } = createController();
  const ringBounds = getBounds(buildCircle(SKUKUZA, 5000).coordinates[0]);

  controller.revealBounds(ringBounds, () => SHEET_PADDING);

  const tolerantPadding = { ...buildUniformPadding(0), top: 99, bottom: 479 };
  expect(
    areBoundsVisible(ringBounds, tolerantPadding, controller.store.getState()!, VIEWPORT),
  ).toBe(true);
});

it('picks a round scale bar that fits', () => {
  // One point is 34.6 m at zoom 11 and Skukuza's latitude.
  expect(getScaleBar({ center: SKUKUZA, zoom: 11 }, 84)).toEqual({
    label: '2 km',
    width: expect.closeTo(57.8, 1),
  });
});
