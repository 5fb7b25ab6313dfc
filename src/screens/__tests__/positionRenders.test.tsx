import { screen } from '@testing-library/react-native';
import { offsetNorth, SATARA } from '../../../test/factories';
import { emitFix, locateAt, tapPlace } from '../../../test/mapActions';
import { advanceTime, openTab, renderApp } from '../../../test/renderApp';
import { AppText } from '../../components/common/AppText';

/** A text gets a new props object exactly when the component that shows it renders. */
function listTextProps() {
  return screen.UNSAFE_getAllByType(AppText).map(text => text.props);
}

async function openEveryTabAndPlaceSheet() {
  const device = await renderApp();
  await locateAt(device, offsetNorth(SATARA, 2000));
  for (const tabName of ['Guide', 'Identify', 'Sightings', 'Checklist', 'Map'] as const) {
    await openTab(tabName);
  }
  await tapPlace(device, 'satara');
  await advanceTime(1000);
  return device;
}

it('renders no text but the distance and direction on a GPS fix', async () => {
  const device = await openEveryTabAndPlaceSheet();
  const previousProps = new Set(listTextProps());

  await emitFix(device, offsetNorth(SATARA, 1000));

  const renderedTexts = listTextProps().filter(props => !previousProps.has(props));
  expect(renderedTexts.map(props => props.children)).toEqual([
    '1.0 km',
    'south, in a straight line',
  ]);
});

it('replaces only the position overlay on a GPS fix', async () => {
  const device = await openEveryTabAndPlaceSheet();
  const previousOverlays = device.map.props.overlays;

  await emitFix(device, offsetNorth(SATARA, 1000));

  const newOverlays = device.map.props.overlays.filter(
    overlay => !previousOverlays.includes(overlay),
  );
  expect(newOverlays.map(overlay => overlay.id)).toEqual(['position']);
});
