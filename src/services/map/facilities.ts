import type { Facility } from '../../types/park';

export const FACILITY_LABELS: Record<Facility, string> = {
  fuel: 'Fuel',
  shop: 'Shop',
  food: 'Food',
  toilets: 'Toilets',
  braai: 'Braai',
  pool: 'Pool',
  camping: 'Camping',
  atm: 'ATM',
  doctor: 'Doctor',
};

const SEARCH_KEYS: [Facility, string[]][] = [
  ['fuel', ['fuel', 'petrol', 'diesel']],
  ['shop', ['shops']],
  ['food', ['food', 'restaurants']],
  ['toilets', ['toilets', 'restrooms']],
  ['braai', ['braai', 'barbecue']],
  ['pool', ['pools', 'swimming pools']],
  ['camping', ['camping', 'campsites']],
  ['atm', ['atm', 'cash']],
  ['doctor', ['doctor']],
];

/** Returns the facilities of which `queryKey` starts a name or a synonym. */
export function findFacilities(queryKey: string): Facility[] {
  return SEARCH_KEYS.filter(([, keys]) => keys.some(key => key.startsWith(queryKey))).map(
    ([facility]) => facility,
  );
}
