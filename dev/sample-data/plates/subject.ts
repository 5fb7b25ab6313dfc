import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { baselineY, getFigure, type Figure, type Support } from '../../assets/figures/figures';
import { formatPath, getBounds, type Bounds } from '../../assets/figures/shapes';
import { getGameIconPath } from '../../assets/iconPaths';
import type { Species } from '../content';
import type { SeededRandom } from '../random';
import { buildAloe, buildFlower, buildGrass } from './herbs';
import { buildPattern } from './patterns';
import { buildEuphorbia, buildPalm, buildTree } from './trees';

/** A figure or icon as SVG path data in its own coordinates. */
export interface Subject {
  support: Support;
  bounds: Bounds;
  baselineY: number;
  bodyPath: string;
  markingsPath: string;
  accentsPath: string;
  highlightsPath: string;
}

/** `top` and `bottom` are the vertical extent of each icon in its 512 × 512 view box. */
const gameIcons: Record<string, { support: Support; top: number; bottom: number } | undefined> = {
  ant: { support: 'air', top: 21, bottom: 491 },
  bat: { support: 'air', top: 149, bottom: 361 },
  bee: { support: 'air', top: 17, bottom: 476 },
  cricket: { support: 'ground', top: 86, bottom: 426 },
  dragonfly: { support: 'air', top: 21, bottom: 491 },
  flamingo: { support: 'ground', top: 19, bottom: 494 },
  fly: { support: 'air', top: 20, bottom: 492 },
  gecko: { support: 'air', top: 23, bottom: 495 },
  ladybug: { support: 'air', top: 20, bottom: 462 },
  'long-antennae-bug': { support: 'air', top: 22, bottom: 488 },
  lotus: { support: 'water', top: 40, bottom: 495 },
  ostrich: { support: 'ground', top: 22, bottom: 490 },
  rabbit: { support: 'ground', top: 27, bottom: 471 },
  rat: { support: 'ground', top: 31, bottom: 481 },
  reed: { support: 'ground', top: 22, bottom: 490 },
  'scarab-beetle': { support: 'air', top: 20, bottom: 488 },
  squirrel: { support: 'ground', top: 23, bottom: 489 },
  tortoise: { support: 'ground', top: 111, bottom: 401 },
};

const plantBuilders: Record<string, ((random: SeededRandom) => Figure) | undefined> = {
  aloe: buildAloe,
  euphorbia: buildEuphorbia,
  flower: buildFlower,
  grass: buildGrass,
  palm: buildPalm,
  roundTree: random => buildTree('roundTree', random),
  shrub: random => buildTree('shrub', random),
  slenderTree: random => buildTree('slenderTree', random),
  thornTree: random => buildTree('thornTree', random),
};

const plantSubjectsBySize = {
  xs: 'flower',
  s: 'shrub',
  m: 'shrub',
  l: 'slenderTree',
  xl: 'roundTree',
};

const subjectNamesByTaxon = new Map(
  Object.entries<string>(
    parse(readFileSync(path.join(__dirname, 'subjects.yaml'), 'utf8')),
  ).flatMap(([subjectName, taxa]) => taxa.split(' ').map(taxon => [taxon, subjectName] as const)),
);

function getSubjectName({ id, scientificName, family, category, sizeClass }: Species): string {
  const [genus] = scientificName.split(' ');
  return (
    [id, genus, family, category].map(taxon => subjectNamesByTaxon.get(taxon)).find(Boolean) ??
    plantSubjectsBySize[sizeClass]
  );
}

export function usesGameIcon(species: Species): boolean {
  return getSubjectName(species) in gameIcons;
}

export function buildSubject(species: Species, random: SeededRandom): Subject {
  const name = getSubjectName(species);
  const icon = gameIcons[name];
  if (icon) {
    return {
      support: icon.support,
      bounds: { left: 0, right: 512, top: icon.top, bottom: icon.bottom },
      baselineY: icon.bottom,
      bodyPath: getGameIconPath(name),
      markingsPath: '',
      accentsPath: '',
      highlightsPath: '',
    };
  }
  const figure = plantBuilders[name]?.(random) ?? getFigure(name);
  const bounds = getBounds(figure.body);
  const pattern = figure.pattern ? buildPattern(figure.pattern, bounds, random) : [];
  return {
    support: figure.support,
    bounds,
    baselineY,
    bodyPath: formatPath(figure.body),
    markingsPath: formatPath([...figure.markings, ...pattern]),
    accentsPath: formatPath(figure.accents ?? []),
    highlightsPath: formatPath(figure.highlights),
  };
}
