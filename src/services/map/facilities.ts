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

export const FACILITY_NAMES: { facility: Facility; searchKeys: string[] }[] = [
  { facility: 'fuel', searchKeys: ['fuel', 'petrol', 'diesel'] },
  { facility: 'shop', searchKeys: ['shops'] },
  { facility: 'food', searchKeys: ['food', 'restaurants'] },
  { facility: 'toilets', searchKeys: ['toilets', 'restrooms'] },
  { facility: 'braai', searchKeys: ['braai', 'barbecue'] },
  { facility: 'pool', searchKeys: ['pools', 'swimming pools'] },
  { facility: 'camping', searchKeys: ['camping', 'campsites'] },
  { facility: 'atm', searchKeys: ['atm', 'cash'] },
  { facility: 'doctor', searchKeys: ['doctor'] },
];

/** Returns the facilities of which `queryKey` starts a name or a synonym. */
export function findFacilities(queryKey: string): Facility[] {
  return FACILITY_NAMES.filter(({ searchKeys }) =>
    searchKeys.some(key => key.startsWith(queryKey)),
  ).map(({ facility }) => facility);
}
