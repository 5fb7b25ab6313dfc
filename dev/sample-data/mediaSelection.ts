import { EXPECTED_COUNTS } from '../../src/services/pack/manifest';
import type { Species } from './content';
import { SeededRandom } from './random';

const threePlateIds = new Set([
  'african-buffalo',
  'african-elephant',
  'african-fish-eagle',
  'african-wild-dog',
  'baobab',
  'black-rhinoceros',
  'blue-wildebeest',
  'chacma-baboon',
  'cheetah',
  'common-warthog',
  'giraffe',
  'greater-kudu',
  'hippopotamus',
  'impala',
  'leopard',
  'lilac-breasted-roller',
  'lion',
  'nile-crocodile',
  'plains-zebra',
  'southern-ground-hornbill',
  'southern-yellow-billed-hornbill',
  'spotted-hyena',
  'white-rhinoceros',
]);

/** These species show the app's no-photo placeholder. */
const noPlateIds = new Set([
  'baboons-tail',
  'black-file-snake',
  'bushveld-carpet-flower',
  'cactus-vine',
  'carrot-seed-grass',
  'dusky-indigobird',
  'east-african-shovel-snout',
  'four-toed-sengi',
  'giant-carrion-flower',
  'hairy-caterpillar-pod',
  'knobbly-creeper',
  'leopard-orchid',
  'malaria-mosquito',
  'millipede-assassin-bug',
  'nine-awned-grass',
  'olive-tree-warbler',
  'schlegels-beaked-blind-snake',
  'silky-burweed',
  'sundevalls-writhing-skink',
  'tropical-platanna',
]);

const requiredToneIds = new Set([
  'african-buffalo',
  'african-elephant',
  'african-fish-eagle',
  'african-wild-dog',
  'black-backed-jackal',
  'chacma-baboon',
  'cheetah',
  'hippopotamus',
  'impala',
  'leopard',
  'lilac-breasted-roller',
  'lion',
  'plains-zebra',
  'southern-ground-hornbill',
  'spotted-hyena',
  'woodland-kingfisher',
]);

export interface PlateSelection {
  species: Species;
  plateIndex: number;
}

/** The plates that remain after the fixed allocations go to mammals first, as second plates. */
export function selectPlates(speciesList: Species[]): PlateSelection[] {
  const illustrated = speciesList.filter(species => !noPlateIds.has(species.id));
  const fixedPlates = illustrated.flatMap(species =>
    (threePlateIds.has(species.id) ? [0, 1, 2] : [0]).map(plateIndex => ({ species, plateIndex })),
  );
  const secondPlates = new SeededRandom('second plates')
    .shuffleItems(illustrated.filter(species => !threePlateIds.has(species.id)))
    .sort((a, b) => Number(b.category === 'mammal') - Number(a.category === 'mammal'))
    .map(species => ({ species, plateIndex: 1 }));
  return takeExactly([...fixedPlates, ...secondPlates], EXPECTED_COUNTS.photos, 'plates');
}

export function selectToneSpecies(speciesList: Species[]): Species[] {
  const required = speciesList.filter(species => requiredToneIds.has(species.id));
  const otherBirds = speciesList.filter(
    species => species.category === 'bird' && !requiredToneIds.has(species.id),
  );
  return takeExactly(
    [...required, ...new SeededRandom('tones').shuffleItems(otherBirds)],
    EXPECTED_COUNTS.sounds,
    'tones',
  );
}

function takeExactly<T>(items: T[], count: number, itemName: string): T[] {
  if (items.length < count) {
    throw new Error(`The species list allows ${items.length} ${itemName}, expected ${count}`);
  }
  return items.slice(0, count);
}
