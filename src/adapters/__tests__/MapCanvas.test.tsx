import { Camera, GeoJSONSource, Layer, Map as MapLibreMap } from '@maplibre/maplibre-react-native';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { buildPositionOverlay } from '../../services/map/overlays/positionOverlay';
import { buildRoadStatisticsOverlay } from '../../services/map/overlays/roadStatisticsOverlay';
import { buildSelectedMarkerOverlay } from '../../services/map/overlays/selectionOverlay';
import { mapPalettes } from '../../theme';
import type { MapCanvasHandle, MapCanvasProps, OverlayLayer } from '../../types/map';
import { MapCanvas } from '../map/MapCanvas';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  Camera: 'Camera',
  Layer: 'Layer',
  GeoJSONSource: jest.fn(({ children }) => children),
}));

const FEATURE = { type: 'Feature', properties: { id: 'satara' } };
const nativeMethods = { easeTo: jest.fn(), queryRenderedFeatures: jest.fn(async () => [FEATURE]) };
const roadOverlay = buildRoadStatisticsOverlay(true);
const markerOverlay = buildSelectedMarkerOverlay(undefined, mapPalettes.day);
const positionOverlay = buildPositionOverlay({ status: 'notAsked', fix: null });

function renderCanvas(overrides: Partial<MapCanvasProps> = {}) {
  const handle = createRef<MapCanvasHandle>();
  const props: MapCanvasProps = {
    ref: handle,
    baseStyle: { version: 8, sources: {}, layers: [] },
    overlays: [roadOverlay, markerOverlay, positionOverlay],
    initialCamera: { center: { lat: -24, lon: 31.5 }, zoom: 7 },
    minZoom: 5,
    maxZoom: 16,
    isInteractive: true,
    tappableLayerIds: ['places'],
    tapRadius: 12,
    onReady: jest.fn(),
    onCameraChange: jest.fn(),
    onUserGesture: jest.fn(),
    onTap: jest.fn(),
    ...overrides,
  };
  render(<MapCanvas {...props} />, { createNodeMock: () => nativeMethods });
  return { props, handle };
}

function getMapProps() {
  return screen.UNSAFE_getByType(MapLibreMap).props;
}

function listLayerProps() {
  return screen.UNSAFE_getAllByType(Layer).map(layer => layer.props);
}

function emitEvent(name: string, nativeEvent: unknown = null) {
  return getMapProps()[name]({ nativeEvent });
}

beforeEach(() => jest.clearAllMocks());

it('is north-up and has no ornaments', () => {
  renderCanvas();

  expect(getMapProps()).toMatchObject({
    touchRotate: false,
    touchPitch: false,
    attribution: false,
    compass: false,
    logo: false,
    scaleBar: false,
  });
});

it('leaves touches to its parent when it is not interactive', () => {
  renderCanvas({ isInteractive: false });

  expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
});

describe('overlays', () => {
  it('mounts layers in order, each with the beforeId of its overlay', () => {
    const { props } = renderCanvas();

    expect(listLayerProps().map(({ id, beforeId }) => [id, beforeId])).toEqual(
      props.overlays.flatMap(({ layers, beforeId }) => layers.map(({ id }) => [id, beforeId])),
    );
  });

  it('renders, and therefore serializes, only the overlay that changed', () => {
    const { props } = renderCanvas();
    const sourceMock = (GeoJSONSource as unknown as jest.Mock).mockClear();

    screen.rerender(
      <MapCanvas {...props} overlays={[roadOverlay, markerOverlay, { ...positionOverlay }]} />,
    );

    expect(sourceMock.mock.calls.map(([{ id }]) => id)).toEqual([positionOverlay.id]);
  });

  it('passes icon-padding as the array that Android requires', () => {
    const layer: OverlayLayer = {
      id: 'icons',
      type: 'symbol',
      source: 'tiles',
      layout: { 'icon-padding': 8 },
    };

    renderCanvas({ overlays: [{ id: 'icons', data: null, layers: [layer] }] });

    expect(listLayerProps()[0].layout).toEqual({ 'icon-padding': [8] });
  });
});

describe('camera', () => {
  it.each([
    [['onDidFinishRenderingFrame', 'onDidFinishLoadingStyle'], 0],
    [['onDidFinishLoadingStyle', 'onDidFinishRenderingFrame'], 1],
    [['onDidFinishLoadingMap'], 1],
    [['onDidFinishLoadingStyle', 'onDidFinishRenderingFrame', 'onDidFinishLoadingMap'], 1],
  ])('after %j calls onReady %d times', (eventNames, expectedCount) => {
    const { props } = renderCanvas();

    eventNames.forEach(name => emitEvent(name));

    expect(props.onReady).toHaveBeenCalledTimes(expectedCount);
  });

  it('starts at the initial camera, longitude first', () => {
    renderCanvas();

    expect(screen.UNSAFE_getByType(Camera).props.initialViewState).toEqual({
      center: [31.5, -24],
      zoom: 7,
    });
  });

  it('reports camera changes only once it is ready', () => {
    const { props } = renderCanvas();

    emitEvent('onRegionDidChange', { center: [0, 0], zoom: 0 });
    emitEvent('onDidFinishLoadingMap');
    emitEvent('onRegionDidChange', { center: [31, -25], zoom: 9 });

    expect(jest.mocked(props.onCameraChange).mock.calls).toEqual([
      [{ center: { lat: -25, lon: 31 }, zoom: 9 }],
    ]);
  });

  it.each([
    ['android', 'a pan', { userInteraction: true, animated: false }, 1],
    ['android', 'a developer animation', { userInteraction: true, animated: true }, 0],
    ['ios', 'a double tap', { userInteraction: true, animated: true }, 1],
    ['ios', 'a command', { userInteraction: false, animated: true }, 0],
  ] as const)('on %s classifies %s', (platform, _, event, expectedGestureCount) => {
    const platformMock = jest.replaceProperty(Platform, 'OS', platform);
    const { props } = renderCanvas();

    emitEvent('onRegionWillChange', event);
    platformMock.restore();

    expect(props.onUserGesture).toHaveBeenCalledTimes(expectedGestureCount);
  });
});

describe('taps', () => {
  const PRESS_EVENT = { lngLat: [31, -25], point: [100, 200] };

  it('queries the tappable layers in a box from top left to bottom right', async () => {
    const { props } = renderCanvas();

    await emitEvent('onPress', PRESS_EVENT);

    expect(nativeMethods.queryRenderedFeatures).toHaveBeenCalledWith(
      [
        [88, 188],
        [112, 212],
      ],
      { layers: ['places'] },
    );
    expect(props.onTap).toHaveBeenCalledWith({
      coordinate: { lat: -25, lon: 31 },
      features: [FEATURE],
    });
  });

  it('reports no features when no layer is tappable', async () => {
    const { props } = renderCanvas({ tappableLayerIds: [] });

    await emitEvent('onPress', PRESS_EVENT);

    expect(props.onTap).toHaveBeenCalledWith(expect.objectContaining({ features: [] }));
  });
});
