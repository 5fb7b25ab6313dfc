import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useIsOutsidePark } from '../../hooks/useIsOutsidePark';
import { useNow } from '../../hooks/useNow';
import { usePosition } from '../../hooks/usePosition';
import { formatFixAge, isLocationOff } from '../../services/position/positionStatus';
import type { PositionChoice } from '../../types/checklist';
import { Chip } from '../common/Chip';

interface GpsChipProps {
  isStaleFixChosen: boolean;
  onChoose(choice: PositionChoice): void;
}

/** Offers what the GPS has: a current fix, a stale one with its age, or "Turn on location". */
export function GpsChip({ isStaleFixChosen, onChoose }: GpsChipProps): ReactElement | null {
  const { positionTracker } = useServices();
  const { status, fix } = usePosition(state => state);
  const isOutsidePark = useIsOutsidePark();
  const now = useNow();

  if (isLocationOff(status)) {
    return <Chip label="Turn on location" onPress={() => positionTracker.requestLocation()} />;
  }
  if (!fix || isOutsidePark) {
    return null;
  }
  if (status === 'current') {
    return <Chip label="Use GPS now" onPress={() => onChoose({ source: 'currentFix', fix })} />;
  }
  return isStaleFixChosen ? null : (
    <Chip
      label={`Use position from ${formatFixAge(fix, now)}`}
      onPress={() => onChoose({ source: 'staleFix', fix })}
    />
  );
}
