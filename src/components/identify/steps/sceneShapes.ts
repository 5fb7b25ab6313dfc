import { silhouettePaths } from '../../../assets/silhouettes.generated';
import type { TimeOfDay } from '../../../services/identify/answers';
import type { sceneColors } from '../../../theme';
import type { Habitat } from '../../../types/species';

export type SceneName = Habitat | TimeOfDay;
type SceneColor = keyof typeof sceneColors;
type Shape = [color: SceneColor, path: string, transform?: string];

export const SCENE_VIEW_BOX = '0 0 160 60';

const SKY = 'M0 0H160V60H0Z';
const HILLS = 'M0 38Q28 28 58 37T116 35T160 34V60H0Z';
const GROUND = 'M0 45Q80 39 160 45V60H0Z';
const SUN = 'M104 24a10 10 0 1 0 20 0a10 10 0 1 0-20 0Z';

// Figures fill a 512 × 512 box, like the silhouettes.
const { gazelle, grass, heron, lion, shrub, tree } = silhouettePaths;
const THORN_TREE =
  'M0 250Q40 190 130 185Q250 130 370 180Q480 185 512 250L390 262L275 390V512H238V390L125 262ZM170 264L242 345V266ZM272 266V345L345 264Z';
const MOPANE_LEAF = 'M248 512V400Q20 380 70 40Q250 130 256 370Q262 130 442 40Q492 380 264 400V512Z';
const HUT_WALL = 'M80 300H432V512H80Z';
const HUT_ROOF_AND_DOOR = 'M10 330L256 80L502 330Q256 370 10 330ZM215 512V395H297V512Z';
const STAR = 'M256 0L320 192L512 256L320 320L256 512L192 320L0 256L192 192Z';

/** Returns the transform that scales a figure to `size` and sets the midpoint of its base. */
function buildTransform(centerX: number, baseY: number, size: number): string {
  return `translate(${centerX - size / 2} ${baseY - size}) scale(${size / 512})`;
}

const DAY_BACKGROUND: Shape[] = [
  ['sky', SKY],
  ['distantHills', HILLS],
];

/** Shapes are in paint order. */
export const SCENE_SHAPES: Record<SceneName, Shape[]> = {
  grassland: [
    ...DAY_BACKGROUND,
    ['grass', 'M0 39H160V60H0Z'],
    ['foliage', THORN_TREE, buildTransform(116, 40, 26)],
    ['grassTuft', grass, buildTransform(26, 62, 26)],
    ['grassTuft', grass, buildTransform(56, 55, 15)],
    ['grassTuft', grass, buildTransform(88, 61, 19)],
    ['grassTuft', grass, buildTransform(138, 59, 16)],
  ],
  woodland: [
    ...DAY_BACKGROUND,
    ['greenGround', GROUND],
    ['foliageLight', tree, buildTransform(58, 45, 24)],
    ['foliage', tree, buildTransform(30, 53, 42)],
    ['foliageDark', THORN_TREE, buildTransform(92, 54, 56)],
    ['foliage', tree, buildTransform(136, 49, 30)],
  ],
  thicket: [
    ['sky', SKY],
    ['foliageLight', shrub, buildTransform(34, 58, 66)],
    ['foliageLight', shrub, buildTransform(112, 60, 76)],
    ['foliage', HILLS],
    ['foliage', shrub, buildTransform(72, 68, 68)],
    ['foliageDark', shrub, buildTransform(20, 80, 70)],
    ['foliageDark', shrub, buildTransform(84, 80, 52)],
    ['foliageDark', shrub, buildTransform(140, 78, 70)],
  ],
  mopane: [
    ...DAY_BACKGROUND,
    ['grass', GROUND],
    ['mopaneLeaf', shrub, buildTransform(20, 56, 34)],
    ['foliageLight', shrub, buildTransform(46, 50, 24)],
    ['mopaneLeaf', shrub, buildTransform(118, 52, 28)],
    ['foliageLight', shrub, buildTransform(144, 58, 34)],
    ['foliage', MOPANE_LEAF, buildTransform(81, 60, 56)],
  ],
  riverine: [
    ...DAY_BACKGROUND,
    ['greenGround', 'M0 37H160V60H0Z'],
    ['water', 'M82 37H92Q80 42 98 47T112 60H50Q84 53 72 47T82 37Z'],
    ['foliage', tree, buildTransform(56, 43, 28)],
    ['foliageDark', tree, buildTransform(26, 56, 52)],
    ['foliageDark', tree, buildTransform(130, 51, 44)],
  ],
  water: [
    ...DAY_BACKGROUND,
    ['water', 'M0 39H160V60H0Z'],
    ['ripple', 'M50 45h24v1H50ZM64 53h20v1H64ZM96 54h32v1H96ZM128 45h18v1h-18Z'],
    ['foliage', grass, buildTransform(22, 63, 38)],
    ['foliageDark', heron, buildTransform(110, 55, 40)],
  ],
  rocky: [
    ...DAY_BACKGROUND,
    ['grass', GROUND],
    ['rockShade', 'M62 40Q58 10 80 8T102 40Z'],
    ['rock', 'M34 52Q34 24 58 25T80 52ZM84 52Q84 27 104 28T126 52Z'],
    ['rockShade', 'M64 55Q66 39 82 39T100 55ZM20 54Q22 44 31 44T42 54Z'],
    ['foliage', shrub, buildTransform(134, 59, 26)],
  ],
  camp: [
    ...DAY_BACKGROUND,
    ['greenGround', GROUND],
    ['foliage', tree, buildTransform(30, 52, 44)],
    ['wall', HUT_WALL, buildTransform(78, 53, 50)],
    ['rockShade', HUT_ROOF_AND_DOOR, buildTransform(78, 53, 50)],
    ['wall', HUT_WALL, buildTransform(126, 49, 34)],
    ['rockShade', HUT_ROOF_AND_DOOR, buildTransform(126, 49, 34)],
  ],
  day: [
    ...DAY_BACKGROUND,
    ['sun', SUN],
    ['grass', GROUND],
    ['foliageDark', THORN_TREE, buildTransform(42, 51, 50)],
    ['rockShade', gazelle, buildTransform(86, 54, 24)],
  ],
  night: [
    ['nightSky', SKY],
    ['moon', 'M116 13a9 9 0 1 0 8 13a8 8 0 0 1-8-13Z'],
    ['moon', STAR, buildTransform(12, 18, 3)],
    ['moon', STAR, buildTransform(76, 17, 4)],
    ['moon', STAR, buildTransform(94, 27, 2.5)],
    ['moon', STAR, buildTransform(144, 20, 3.5)],
    ['nightHills', HILLS],
    ['nightGround', GROUND],
    ['nightGround', THORN_TREE, buildTransform(42, 51, 50)],
    ['nightGround', lion, buildTransform(84, 48, 24)],
  ],
};
