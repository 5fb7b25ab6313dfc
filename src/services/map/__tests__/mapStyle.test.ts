import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import styleSpecification from '@maplibre/maplibre-gl-style-spec/src/reference/v8.json';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildFieldNote, buildPlace } from '../../../../test/factories';
import { createFakeDevice } from '../../../../test/fakeDevice';
import { mapPalettes } from '../../../theme';
import type { PlaceType } from '../../../types/park';
import { PackStorage } from '../../pack/PackStorage';
import { buildBaseStyle } from '../baseStyle';
import { buildPlacesOverlay } from '../overlays/placesOverlay';
import { buildPositionOverlay } from '../overlays/positionOverlay';
import { buildPridesOverlay } from '../overlays/pridesOverlay';
import { buildRoadStatisticsOverlay } from '../overlays/roadStatisticsOverlay';
import {
  buildSelectedMarkerOverlay,
  buildSelectedShapeOverlay,
} from '../overlays/selectionOverlay';
import { buildSightingsOverlay } from '../overlays/sightingsOverlay';
import { PLACE_TYPE_LABELS } from '../placeLabels';

const ASSETS_DIRECTORY = path.join(__dirname, '../../../../content/map-assets');

function isSupportedNatively(definition) {
  const { android, ios } = definition['sdk-support']['basic functionality'];
  // An unsupported feature has an issue URL or nothing in place of a version.
  return /^\d/.test(android) && /^\d/.test(ios);
}

function listOperators(value) {
  if (!Array.isArray(value)) {
    return [];
  }
  const operators = value[0] in styleSpecification.expression_name.values ? [value[0]] : [];
  return [...operators, ...value.flatMap(listOperators)];
}

describe.each(Object.entries(mapPalettes))('the %s style with every overlay', (_, palette) => {
  const { fileSystem } = createFakeDevice();
  fileSystem.dataDirectory = '/app data';
  const baseStyle = buildBaseStyle(new PackStorage(fileSystem), 'map/abc', palette);
  const places = Object.keys(PLACE_TYPE_LABELS).map(type =>
    buildPlace({ type: type as PlaceType }),
  );
  const overlays = [
    buildRoadStatisticsOverlay(true),
    buildPridesOverlay([], palette),
    buildSelectedShapeOverlay(undefined, palette),
    buildPlacesOverlay(places, [buildFieldNote()], palette),
    buildSightingsOverlay([], 0, palette),
    buildSelectedMarkerOverlay(undefined, palette),
    buildPositionOverlay({ status: 'notAsked', fix: null }),
  ];
  const layers = [...baseStyle.layers, ...overlays.flatMap(overlay => overlay.layers)];

  it('is valid', () => {
    const overlaySources = overlays
      .filter(({ data }) => data)
      .map(({ id, data }) => [id, { type: 'geojson', data }]);
    const sources = { ...baseStyle.sources, ...Object.fromEntries(overlaySources) };

    expect(validateStyleMin({ ...baseStyle, sources, layers })).toEqual([]);
  });

  it('loads local files only, encoding spaces but not template braces', () => {
    expect(JSON.stringify(baseStyle).match(/\w+:\/\/[^"]+/g)).toEqual([
      'file:///app%20data/pack/map/abc/glyphs/{fontstack}/{range}.pbf',
      'file:///app%20data/pack/map/abc/sprite',
      'mbtiles:///app%20data/pack/map/abc/tiles.mbtiles',
    ]);
  });

  it('uses only properties that MapLibre Native supports', () => {
    const unsupportedProperties = layers.flatMap(layer =>
      ['layout', 'paint'].flatMap(group =>
        Object.keys(layer[group] ?? {}).filter(
          name => !isSupportedNatively(styleSpecification[`${group}_${layer.type}`][name]),
        ),
      ),
    );

    expect(unsupportedProperties).toEqual([]);
  });

  it('uses only expressions that MapLibre Native supports', () => {
    const operators = layers.flatMap(layer =>
      listOperators([layer.filter, ...Object.values({ ...layer.layout, ...layer.paint })]),
    );

    expect(operators).toContain('interpolate');
    expect(
      operators.filter(
        name => !isSupportedNatively(styleSpecification.expression_name.values[name]),
      ),
    ).toEqual([]);
  });

  it('gives every label one font whose glyph ranges are in the pack', () => {
    const fontStacks = new Set(
      layers
        .filter(layer => layer.layout?.['text-field'])
        .map(layer => String(layer.layout['text-font'])),
    );

    expect(fontStacks.size).toBeGreaterThan(0);
    for (const fontStack of fontStacks) {
      expect(readdirSync(path.join(ASSETS_DIRECTORY, 'glyphs', fontStack))).toEqual([
        '0-255.pbf',
        '256-511.pbf',
        '7680-7935.pbf',
        '8192-8447.pbf',
      ]);
    }
  });

  it.each(['sprite.json', 'sprite@2x.json'])('names exactly the icons in %s', fileName => {
    const constantIcons = layers.map(layer => layer.layout?.['icon-image']);
    const featureIcons = overlays.flatMap(({ data }) =>
      data?.features.map(feature => feature.properties.icon),
    );
    const icons = [...constantIcons, ...featureIcons].filter(icon => typeof icon === 'string');
    const sprite = JSON.parse(readFileSync(path.join(ASSETS_DIRECTORY, fileName), 'utf8'));

    expect(new Set(icons)).toEqual(new Set(Object.keys(sprite)));
  });
});
