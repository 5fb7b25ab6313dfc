import type { ComponentProps, ReactElement } from 'react';
import { usePosition } from '../../hooks/usePosition';
import type { Coordinate } from '../../types/geo';
import { formatDistance } from '../../utils/format';
import { getDistanceM } from '../../utils/geo';
import { AppText } from '../common/AppText';

interface DistanceTextProps extends ComponentProps<typeof AppText> {
  destination: Coordinate;
}

/** Subscribes to the position itself, so that a fix re-renders this text and not its row. */
export function DistanceText({
  destination,
  ...textProps
}: DistanceTextProps): ReactElement | null {
  const distance = usePosition(({ fix }) => fix && formatDistance(getDistanceM(fix, destination)));
  return distance === null ? null : <AppText {...textProps}>{distance}</AppText>;
}
