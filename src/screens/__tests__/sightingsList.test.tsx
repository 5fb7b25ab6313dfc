import { fireEvent, screen } from '@testing-library/react-native';
import { buildDailySighting } from '../../../test/dailyFeed';
import { offsetNorth, SATARA } from '../../../test/factories';
import { emitFix } from '../../../test/mapActions';
import { actAndSettle, advanceTime, pressButton } from '../../../test/renderApp';
import { openSightings } from '../../../test/sightingActions';
import { colors } from '../../theme';
import { MINUTE_MS } from '../../utils/parkTime';

function openSightingsWithAges(...ages: number[]) {
  return openSightings(ages.map(ageHours => buildDailySighting({ ageHours })));
}

async function openSightingsWithFix() {
  const device = await openSightings();
  await pressButton(/Turn on location/);
  await emitFix(device, offsetNorth(SATARA, 4200));
  return device;
}

async function selectPeriod(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await actAndSettle();
}

function listAgeLabels() {
  return screen.queryAllByText(/^(\d+ \w+ ago|Yesterday)$/).map(text => text.props.children);
}

describe('rows', () => {
  it('shows the species, place and age', async () => {
    await openSightings();

    expect(screen.getByRole('button', { name: /Lion/ })).toHaveTextContent(
      /S100 near Satara.*2 h ago/,
    );
  });

  it('lists the last 72 hours, newest first', async () => {
    await openSightingsWithAges(30, 80, 0.5, 2);

    expect(listAgeLabels()).toEqual(['30 min ago', '2 h ago', 'Yesterday']);
  });

  it('omits an unknown species and keeps the other entries', async () => {
    await openSightings([
      buildDailySighting({ speciesId: 'tiger', ageHours: 1 }),
      buildDailySighting(),
    ]);

    expect(listAgeLabels()).toEqual(['2 h ago']);
  });

  it('updates ages as time passes', async () => {
    await openSightingsWithAges(0.5);

    await advanceTime(5.5 * MINUTE_MS);

    expect(listAgeLabels()).toEqual(['35 min ago']);
  });

  it('removes an entry when its age passes 72 hours', async () => {
    await openSightingsWithAges(2, 71.95);

    await advanceTime(4 * MINUTE_MS);

    expect(listAgeLabels()).toEqual(['2 h ago']);
  });

  it('uses the accent colour for recent ages only', async () => {
    await openSightingsWithAges(3, 9);

    expect(screen.getByText('3 h ago')).toHaveStyle({ color: colors.accent });
    expect(screen.getByText('9 h ago')).toHaveStyle({ color: colors.text });
  });
});

describe('period filter', () => {
  it.each([
    ['24 hours', ['2 h ago']],
    ['48 hours', ['2 h ago', 'Yesterday']],
    ['72 hours', ['2 h ago', 'Yesterday', '2 days ago']],
  ])('hides entries older than %s', async (name, expected) => {
    await openSightingsWithAges(2, 25, 49, 73);

    await selectPeriod(name);

    expect(screen.getByRole('radio', { name })).toBeChecked();
    expect(listAgeLabels()).toEqual(expected);
  });

  it('offers 72 hours when the period has no entries', async () => {
    await openSightingsWithAges(30);
    await selectPeriod('24 hours');
    expect(screen.getByText('None in the last 24 hours')).toBeOnTheScreen();

    await pressButton('Show 72 hours');

    expect(listAgeLabels()).toEqual(['Yesterday']);
  });
});

describe('distance', () => {
  it('appears once location is turned on', async () => {
    await openSightingsWithFix();

    expect(screen.getByText('4.2 km')).toBeOnTheScreen();
    expect(screen.queryByText(/Turn on location|last position/)).toBeNull();
  });

  it('updates on a fix without re-rendering the row', async () => {
    const device = await openSightingsWithFix();
    const titleProps = screen.getByText('Lion').props;

    await emitFix(device, offsetNorth(SATARA, 3000));

    expect(screen.getByText('3.0 km')).toBeOnTheScreen();
    expect(screen.getByText('Lion').props).toBe(titleProps);
  });

  it('states the age of a stale fix', async () => {
    await openSightingsWithFix();

    await advanceTime(4.5 * MINUTE_MS);

    expect(screen.getByText('Distances from your last position, 4 min ago')).toBeOnTheScreen();
  });
});
