import { fireEvent, screen } from '@testing-library/react-native';
import type { Feature } from 'geojson';
import type { Coordinate } from '../src/types/geo';
import type { Fix } from '../src/types/position';
import { buildFix, SKUKUZA } from './factories';
import type { FakeDevice } from './fakeDevice';
import { actAndSettle, pressButton } from './renderApp';

export async function emitFix(device: FakeDevice, fix: Partial<Fix>) {
  await actAndSettle(() => device.positionSource.emitFix(buildFix(fix)));
}

/** Taps Locate on the Map tab and delivers the first fix. */
export async function locateAt(device: FakeDevice, fix: Partial<Fix>) {
  await pressButton('Locate me');
  await emitFix(device, fix);
}

export async function tapMap(device: FakeDevice, coordinate: Coordinate, features: Feature[] = []) {
  await actAndSettle(() => device.map.props.onTap({ coordinate, features }));
}

/** Taps the feature `featureId`, which the overlay `overlayId` must be drawing. */
export async function tapFeature(
  device: FakeDevice,
  overlayId: string,
  featureId: string,
  coordinate = SKUKUZA,
) {
  const overlay = device.map.props.overlays.find(({ id }) => id === overlayId);
  const feature = overlay?.data?.features.find(({ properties }) => properties?.id === featureId);
  if (!feature) {
    throw new Error(`Overlay ${overlayId} does not draw feature ${featureId}`);
  }
  await tapMap(device, coordinate, [feature]);
}

export async function tapPlace(device: FakeDevice, placeId: string) {
  await tapFeature(device, 'places', placeId);
}

export async function toggleLayer(name: string) {
  await pressButton('Map layers');
  await actAndSettle(() => fireEvent.press(screen.getByRole('switch', { name })));
  await pressButton('Close');
}
