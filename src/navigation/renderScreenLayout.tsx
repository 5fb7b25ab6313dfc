import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard';

function FocusGuard(): ReactElement | null {
  return useIsFocused() ? <DoubleTapGuard /> : null;
}

/** A navigator's `screenLayout`: a screen ignores the rest of the double tap that focused it. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <FocusGuard />
    </>
  );
}
