import { stringify } from 'csv-stringify/sync';
import type { Place, Species } from './content';
import {
  getNearestDistance,
  projectCoordinate,
  unprojectPoint,
  type MapShape,
  type Point,
} from './map/geometry';
import { SeededRandom } from './random';

interface RoadPosition {
  points: Point[];
  index: number;
}

const recordCountsBySpeciesId: Record<string, number | undefined> = {
  lion: 7000,
  leopard: 4500,
  'african-elephant': 4000,
  'african-buffalo': 3500,
  impala: 3000,
  'african-wild-dog': 2000,
  cheetah: 1600,
  'spotted-hyena': 1600,
  giraffe: 1000,
  'plains-zebra': 1000,
  'greater-kudu': 600,
  hippopotamus: 500,
  'lilac-breasted-roller': 400,
  'african-fish-eagle': 400,
  'southern-ground-hornbill': 400,
};
const otherBirdCount = 150;
const firstDate = Date.UTC(2013, 0, 1);
const lastDate = Date.UTC(2026, 8, 30);
const olifantsRiverLatitude = -24;

/** Lists positions on numbered roads, repeated in proportion to their visitor traffic. */
function listWeightedPositions(roads: MapShape[], places: Place[]): RoadPosition[] {
  const camps = places.filter(place => place.type === 'camp').map(projectCoordinate);
  return roads
    .filter(road => road.tags.ref)
    .flatMap(({ tags, points }) =>
      points.flatMap((point, index) => {
        const surfaceWeight = tags.surface === 'asphalt' ? 2 : 1;
        const regionWeight = unprojectPoint(point).lat < olifantsRiverLatitude ? 2.5 : 1;
        const campWeight = 1 + 3 * Math.exp(-getNearestDistance(point, camps) / 10);
        return Array<RoadPosition>(Math.round(surfaceWeight * regionWeight * campWeight)).fill({
          points,
          index,
        });
      }),
    );
}

function buildSpeciesRecords(
  species: Species,
  positions: RoadPosition[],
): Record<string, string | number>[] {
  const random = new SeededRandom(`records ${species.id}`);
  const recordCount = recordCountsBySpeciesId[species.id] ?? random.generateInteger(5, 80);
  const clusters = Array.from({ length: Math.ceil(2 * Math.sqrt(recordCount)) }, () =>
    random.pickItem(positions),
  );
  return Array.from({ length: recordCount }, (_, recordIndex) => {
    const { points, index } = random.pickItem(random.generateFloat() < 0.65 ? clusters : positions);
    const [x, y] = points[index + Math.round(random.generateOffset(30))] ?? points[index];
    const { lat, lon } = unprojectPoint([
      x + random.generateOffset(0.25),
      y + random.generateOffset(0.25),
    ]);
    return {
      occurrenceID: `${species.id}-${recordIndex + 1}`,
      scientificName: species.scientificName,
      decimalLatitude: lat,
      decimalLongitude: lon,
      eventDate: new Date(random.generateFloat(firstDate, lastDate)).toISOString().slice(0, 10),
    };
  });
}

/** Returns invented Darwin Core records of mammals and birds, clustered along `roads`. */
export function buildRecordsCsv(
  speciesList: Species[],
  places: Place[],
  roads: MapShape[],
): string {
  const candidates = speciesList.filter(species => !species.isLocationSensitive);
  const birds = new SeededRandom('recorded birds')
    .shuffleItems(candidates.filter(species => species.category === 'bird'))
    .slice(0, otherBirdCount);
  const positions = listWeightedPositions(roads, places);
  const records = candidates
    .filter(
      species =>
        species.category === 'mammal' ||
        species.id in recordCountsBySpeciesId ||
        birds.includes(species),
    )
    .flatMap(species => buildSpeciesRecords(species, positions));
  return stringify(records, { header: true });
}
