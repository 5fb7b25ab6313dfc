import type { ReactElement } from 'react';
import { Image } from 'react-native';
import launchMark from '../../assets/launch_mark.png';

interface AppMarkProps {
  size: number;
}

/** Decorative: the text or container around it carries the label. */
export function AppMark({ size }: AppMarkProps): ReactElement {
  return (
    <Image aria-hidden source={launchMark} fadeDuration={0} style={{ width: size, height: size }} />
  );
}
