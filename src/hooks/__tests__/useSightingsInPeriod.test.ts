import { act, renderHook } from '@testing-library/react-native';
import { buildSpecies, SATARA } from '../../../test/factories';
import { MINUTE_MS } from '../../utils/parkTime';
import { useSightingsInPeriod } from '../useSightingsInPeriod';

it('keeps the identity of its result while no sighting expires', () => {
  const sightings = [
    {
      id: 'impala-1',
      species: buildSpecies(),
      ...SATARA,
      placeName: 'Satara',
      reportedAt: Date.now(),
    },
  ];
  const { result } = renderHook(() => useSightingsInPeriod(sightings, 72));
  const firstResult = result.current;

  act(() => jest.advanceTimersByTime(5 * MINUTE_MS));

  expect(result.current).toBe(firstResult);
});
