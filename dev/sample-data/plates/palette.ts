import type { Colour } from '../../../src/types/species';
import type { Species } from '../content';
import type { SeededRandom } from '../random';

export interface Palette {
  zenith: string;
  sky: string;
  horizon: string;
  sun: string;
  /** Terrain colours from the farthest layer to the nearest. */
  terrain: [string, string, string];
  silhouette: string;
  marking: string;
  accent: string;
  highlight: string;
}

type Scheme = [zenith: string, sky: string, horizon: string, terrain: string, silhouette: string];

const schemes = {
  dusk: ['#343A58', '#C0653B', '#F4C05C', '#9A5830', '#1C1610'],
  amber: ['#9C5524', '#E09A3E', '#F8DC8E', '#B0722C', '#24170C'],
  gold: ['#4E7F7C', '#D9BE62', '#FAE49A', '#A08A36', '#1F1D0D'],
  ember: ['#55233A', '#C8493A', '#F7B267', '#A8452F', '#220F10'],
  apricot: ['#70445A', '#E8834A', '#FCD48C', '#BA6438', '#25130F'],
  rose: ['#5C4673', '#DB8494', '#FBD3B4', '#A45F76', '#23131F'],
  violet: ['#2F2C5E', '#8E68AA', '#F2BFB0', '#75548F', '#181229'],
  azure: ['#24507F', '#62A6C9', '#E6EDD3', '#4B8794', '#0D1C26'],
  forest: ['#28564F', '#7FAE7C', '#EDE8A8', '#5C8A4C', '#101E13'],
  olive: ['#4F6B55', '#B4BA78', '#F6E3A0', '#7F8A43', '#181D0F'],
  mist: ['#46596B', '#9FB0B0', '#F3E3C4', '#74877F', '#151C1E'],
  dawn: ['#55698C', '#D3A99A', '#FBE2B6', '#97796F', '#1F181B'],
  midnight: ['#0F1733', '#35528A', '#A6C0D4', '#54749E', '#090E1A'],
  moonlight: ['#0D2029', '#2F6670', '#B0D0BE', '#528884', '#081315'],
  twilight: ['#181536', '#54488A', '#D2AEB8', '#726098', '#0F0C1C'],
} satisfies Record<string, Scheme>;

const nightSchemes = [schemes.midnight, schemes.moonlight, schemes.twilight];

const stylesByColour: Record<Colour, { marking: string; schemes: Scheme[] }> = {
  black: { marking: '#4C5058', schemes: [schemes.dusk, schemes.mist, schemes.apricot] },
  white: { marking: '#D9D2C0', schemes: [schemes.dawn, schemes.mist, schemes.azure] },
  grey: { marking: '#868B8C', schemes: [schemes.mist, schemes.dawn, schemes.dusk] },
  brown: { marking: '#8C5E38', schemes: [schemes.olive, schemes.dusk, schemes.amber] },
  tan: { marking: '#C4934F', schemes: [schemes.amber, schemes.gold, schemes.dusk] },
  red: { marking: '#CC4634', schemes: [schemes.ember] },
  orange: { marking: '#E08434', schemes: [schemes.apricot, schemes.amber] },
  yellow: { marking: '#E6B63E', schemes: [schemes.gold, schemes.amber] },
  green: { marking: '#56853F', schemes: [schemes.forest, schemes.olive] },
  blue: { marking: '#3C92C8', schemes: [schemes.azure] },
  purple: { marking: '#9468BE', schemes: [schemes.violet] },
  pink: { marking: '#E58CA4', schemes: [schemes.rose] },
};

const flowerColours: Colour[] = ['red', 'orange', 'yellow', 'pink', 'purple', 'blue', 'white'];

export function mixColours(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map(offset => {
    const [start, end] = [from, to].map(colour => parseInt(colour.slice(offset, offset + 2), 16));
    return Math.round(start + (end - start) * fraction);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Consecutive values of `schemeIndex` select different schemes among those that suit the species. */
export function buildPalette(
  species: Species,
  isNight: boolean,
  schemeIndex: number,
  random: SeededRandom,
): Palette {
  const candidates = isNight
    ? nightSchemes
    : [...new Set(species.colours.slice(0, 2).flatMap(colour => stylesByColour[colour].schemes))];
  const tint = random.pickItem(candidates);
  const [zenith, sky, horizon, terrain, silhouette] = candidates[
    schemeIndex % candidates.length
  ].map((colour, index) => mixColours(colour, tint[index], 0.12));
  const sun = mixColours(horizon, '#FFF8DC', isNight ? 0.8 : 0.62);
  const isPlant = species.category === 'plant';
  const flowerColour = species.colours.find(colour => flowerColours.includes(colour)) ?? 'tan';
  const coatColour =
    species.colours.slice(0, 2).find(colour => colour !== 'black' && colour !== 'white') ??
    species.colours[0];
  const accentColour =
    species.colours.find(colour => colour !== coatColour && colour !== 'black') ?? coatColour;
  return {
    zenith,
    sky,
    horizon,
    sun,
    terrain: [
      mixColours(mixColours(horizon, sky, 0.4), terrain, 0.25),
      mixColours(horizon, terrain, 0.68),
      terrain,
    ],
    silhouette,
    marking: mixColours(
      stylesByColour[isPlant ? 'green' : coatColour].marking,
      silhouette,
      isPlant ? 0.45 : 0.1,
    ),
    accent: stylesByColour[accentColour].marking,
    highlight: isPlant ? stylesByColour[flowerColour].marking : sun,
  };
}
