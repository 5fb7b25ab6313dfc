import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { parseShape, type Polygon } from './shapes';

/** Every figure faces right and stands, perches or floats at this y coordinate. */
export const baselineY = 400;

export type Support = 'ground' | 'branch' | 'water' | 'air';
export type Pattern = 'spots' | 'rosettes' | 'patches' | 'blotches' | 'bands' | 'scales';

export interface Figure {
  support: Support;
  pattern?: Pattern;
  body: Polygon[];
  /** Mid-tone details, clipped to the body. */
  markings: Polygon[];
  /** Details in a second colour, such as a bird's breast. */
  accents?: Polygon[];
  /** Light details such as eyes, tusks and flowers. */
  highlights: Polygon[];
}

/** A YAML entry. Shapes use the notation of `parseShape` and add to those of `extends`. */
interface FigureEntry {
  extends?: string;
  support?: Support;
  pattern?: Pattern;
  body?: string[];
  markings?: string[];
  accents?: string[];
  highlights?: string[];
}

const entries: Record<string, FigureEntry | undefined> = Object.assign(
  {},
  ...readdirSync(__dirname)
    .filter(fileName => fileName.endsWith('.yaml'))
    .map(fileName => parse(readFileSync(path.join(__dirname, fileName), 'utf8'))),
);

export function getFigure(name: string): Figure {
  const entry = entries[name];
  if (!entry) {
    throw new Error(`No YAML file in ${__dirname} defines the figure "${name}"`);
  }
  const parent = entry.extends ? getFigure(entry.extends) : undefined;
  const [body, markings, accents, highlights] = (
    ['body', 'markings', 'accents', 'highlights'] as const
  ).map(layer => [...(parent?.[layer] ?? []), ...(entry[layer] ?? []).map(parseShape)]);
  return {
    support: entry.support ?? parent?.support ?? 'ground',
    pattern: entry.pattern,
    body,
    markings,
    accents,
    highlights,
  };
}
