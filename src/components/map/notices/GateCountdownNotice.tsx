import type { ReactElement } from 'react';
import { useContent } from '../../../context/ContentContext';
import { useIsOutsidePark } from '../../../hooks/useIsOutsidePark';
import { useNow } from '../../../hooks/useNow';
import { getGateCountdown } from '../../../services/map/gateTimes';
import { formatDuration } from '../../../utils/parkTime';
import { NoticePill } from './NoticePill';

interface GateCountdownNoticeProps {
  onPress(): void;
}

export function GateCountdownNotice({ onPress }: GateCountdownNoticeProps): ReactElement | null {
  const countdown = getGateCountdown(useContent().gateTimes, useNow());
  const isOutsidePark = useIsOutsidePark();
  if (!countdown || isOutsidePark) {
    return null;
  }
  return (
    <NoticePill
      icon="clock-outline"
      title={`Gates close ${countdown.closes} · ${formatDuration(countdown.remainingMs)} left`}
      detail="Check your permit"
      onPress={onPress}
    />
  );
}
