import { markerColors } from '../../theme';
import type { PlaceType } from '../../types/park';
import type { IconBadgeProps } from '../common/IconBadge';

/** Props of the `IconBadge` that stands for each kind of map feature. */
export const MARKER_BADGES: Record<PlaceType | 'fieldNote' | 'pride' | 'road', IconBadgeProps> = {
  camp: { icon: 'home', color: markerColors.camp },
  gate: { icon: 'gate', color: markerColors.gate },
  picnic: { icon: 'table-picnic', color: markerColors.picnic },
  waterhole: { icon: 'water', color: markerColors.waterhole },
  viewpoint: { icon: 'binoculars', color: markerColors.viewpoint },
  historical: { icon: 'pillar', color: markerColors.historical },
  other: { icon: 'map-marker', color: markerColors.other },
  fieldNote: { icon: 'leaf', color: markerColors.fieldNote },
  pride: { icon: 'paw', color: markerColors.pride },
  road: { icon: 'road-variant', color: markerColors.road },
};
