export const CATEGORIES = ['mammal', 'bird', 'plant', 'reptile', 'frog', 'insect'] as const;
export type Category = (typeof CATEGORIES)[number];

export const SIZE_CLASSES = ['xs', 's', 'm', 'l', 'xl'] as const;
export type SizeClass = (typeof SIZE_CLASSES)[number];

export const COLOURS = [
  'black',
  'white',
  'grey',
  'brown',
  'tan',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
] as const;
export type Colour = (typeof COLOURS)[number];

export const HABITATS = [
  'grassland',
  'woodland',
  'thicket',
  'mopane',
  'riverine',
  'water',
  'rocky',
  'camp',
] as const;
export type Habitat = (typeof HABITATS)[number];

export type Activity = 'day' | 'night' | 'both';

export type IucnCategory = 'LC' | 'NT' | 'VU' | 'EN' | 'CR' | 'DD';

/** The part of a species that is kept in memory for lists, search and Identify. */
export interface Species {
  id: string;
  commonName: string;
  scientificName: string;
  afrikaansName: string | null;
  category: Category;
  family: string;
  iucnCategory: IucnCategory | null;
  sizeClass: SizeClass;
  /** The adjacent class, for a species near the limit between the two. */
  otherSizeClass: SizeClass | null;
  colours: Colour[];
  habitats: Habitat[];
  /** Null for plants. */
  activity: Activity | null;
  isLocationSensitive: boolean;
  thumbnailPath: string | null;
  soundId: string | null;
  sortKey: string;
  searchKeys: string[];
}

export interface MediaFile {
  id: string;
  speciesId: string;
  filePath: string;
  caption: string;
  author: string;
  license: string;
  sourceUrl: string;
}

export interface Photo extends MediaFile {
  width: number;
  height: number;
}

export interface Sound extends MediaFile {
  durationSec: number;
}

/** The part of a species that is read when its page opens. */
export interface SpeciesDetail {
  feeding: string;
  behaviour: string;
  habitat: string;
  conservation: string;
  fieldNotes: string;
  familyCommonName: string;
  familyNotes: string;
  warning: string | null;
  similarSpeciesIds: string[];
  otherNames: string[];
  photos: Photo[];
  sound: Sound | null;
}
