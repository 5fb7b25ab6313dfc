import type { ReactElement } from 'react';
import { useIsOutsidePark } from '../../../hooks/useIsOutsidePark';
import { useNow } from '../../../hooks/useNow';
import { usePosition } from '../../../hooks/usePosition';
import {
  formatAccuracyWarning,
  formatFixAge,
  isFixApproximate,
  LOCATION_OFF_HINTS,
} from '../../../services/position/positionStatus';
import { NoticePill } from './NoticePill';

interface PositionNoticeProps {
  onLocatePress(): void;
}

export function PositionNotice({ onLocatePress }: PositionNoticeProps): ReactElement | null {
  const status = usePosition(state => state.status);
  const lastFix = usePosition(state => (state.status === 'current' ? null : state.fix));
  const accuracyWarning = usePosition(({ fix }) =>
    fix && isFixApproximate(fix) ? formatAccuracyWarning(fix) : null,
  );
  const isOutsidePark = useIsOutsidePark();
  const now = useNow();
  const lastFixLabel = lastFix ? `Last position ${formatFixAge(lastFix, now)}` : undefined;

  if (status === 'searching') {
    return (
      <NoticePill icon="satellite-variant" title="Finding your position…" detail={lastFixLabel} />
    );
  }
  if (isOutsidePark) {
    return (
      <NoticePill
        icon="map-marker-off-outline"
        title="You are outside the park map"
        detail={lastFixLabel}
      />
    );
  }
  if (lastFixLabel) {
    return <NoticePill icon="crosshairs-question" title={lastFixLabel} />;
  }
  if (accuracyWarning) {
    return (
      <NoticePill
        icon="crosshairs-question"
        title={accuracyWarning}
        detail="Check that precise location is on"
      />
    );
  }
  if (status === 'noFix') {
    return (
      <NoticePill
        icon="satellite-variant"
        title="No GPS signal yet"
        detail="Hold your phone near a window"
      />
    );
  }
  if (status === 'denied' || status === 'blocked' || status === 'servicesOff') {
    return (
      <NoticePill
        icon="crosshairs-off"
        title="Location is off"
        detail={LOCATION_OFF_HINTS[status]}
        onPress={onLocatePress}
      />
    );
  }
  return null;
}
