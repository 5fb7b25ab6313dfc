import { type ReactElement, useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { colors } from '../../theme';

/** On Android, ScrollView passes itself and its layout style as `children` and `style`. */
interface FeedRefreshControlProps extends Pick<ViewProps, 'children' | 'style'> {
  onRefresh(): Promise<void>;
}

export function FeedRefreshControl({
  onRefresh,
  ...viewProps
}: FeedRefreshControlProps): ReactElement {
  // Automatic refreshes do not show the spinner: on iOS it would shift the content.
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);

  async function handlePull(): Promise<void> {
    setIsPullRefreshing(true);
    await onRefresh();
    setIsPullRefreshing(false);
  }

  return (
    <RefreshControl
      {...viewProps}
      refreshing={isPullRefreshing}
      onRefresh={handlePull}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
