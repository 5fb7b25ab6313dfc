import type { PositionChoice } from '../../types/checklist';
import type { PositionStatus } from '../../types/position';
import {
  formatAccuracyWarning,
  formatFixAge,
  isFixApproximate,
  isLocationOff,
} from '../position/positionStatus';
import { isFixNearTime } from './positionChoice';

export interface PositionHint {
  text: string;
  isWarning?: boolean;
}

interface HintContext {
  status: PositionStatus;
  isOutsidePark: boolean;
  seenAt: number;
  now: number;
}

const CURRENT_FIX_HINT = { text: 'From your GPS position' };

function explainMissingPosition({ status, isOutsidePark }: HintContext): string {
  if (isLocationOff(status)) {
    return 'Location is off. Pick the spot on the map.';
  }
  if (status === 'searching') {
    return 'Finding your position…';
  }
  if (status !== 'current') {
    return 'No GPS signal at the moment';
  }
  return isOutsidePark ? 'You are outside the park map' : 'You can save without one';
}

/** States the origin of the form's position, or the reason that it has none. */
export function getPositionHint(choice: PositionChoice, context: HintContext): PositionHint {
  switch (choice.source) {
    case 'automatic':
      if (!choice.fix) {
        return { text: explainMissingPosition(context) };
      }
      return isFixNearTime(choice.fix, context.seenAt)
        ? CURRENT_FIX_HINT
        : {
            text: 'GPS position left out: you may have been elsewhere at that time',
            isWarning: true,
          };
    case 'currentFix':
      if (isFixApproximate(choice.fix)) {
        return { text: formatAccuracyWarning(choice.fix), isWarning: true };
      }
      return isFixNearTime(choice.fix, context.seenAt)
        ? CURRENT_FIX_HINT
        : { text: 'Your position now, not at the time of the sighting', isWarning: true };
    case 'staleFix':
      return {
        text: `Your last position, ${formatFixAge(choice.fix, context.now)}`,
        isWarning: true,
      };
    case 'map':
      return { text: 'Picked on the map' };
    case 'saved':
      return { text: 'Saved with this sighting' };
    case 'none':
      return { text: explainMissingPosition(context) };
  }
}
