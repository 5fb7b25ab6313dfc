import { buildDailySighting } from '../../../../test/dailyFeed';
import { buildSpecies } from '../../../../test/factories';
import { resolveFeedEntries } from '../recentSightings';

it('omits a cached entry whose species is location-sensitive in the installed pack', () => {
  const species = buildSpecies({ commonName: 'Ground Pangolin', isLocationSensitive: true });
  const entry = { ...buildDailySighting({ speciesId: species.id }), reportedAt: Date.now() };

  expect(resolveFeedEntries([entry], new Map([[species.id, species]]))).toEqual([]);
});
