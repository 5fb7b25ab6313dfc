import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { colors, radii, spacing } from '../../../theme';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { useSheet } from './SheetContext';

interface SheetLayoutProps {
  title: string;
  subtitle?: string;
  /** Omitted on a small screen, and replaced by Back when there is an earlier sheet. */
  leading?: ReactNode;
  /** Rows span the full width and have no gaps. */
  isList?: boolean;
  children: ReactNode;
}

export function SheetLayout({
  title,
  subtitle,
  leading,
  isList = false,
  children,
}: SheetLayoutProps): ReactElement {
  const { scrollOffset, dragHandlers, goBack, close } = useSheet();
  const isCompact = useIsCompactHeight();
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <View {...dragHandlers}>
        <View style={styles.handle} />
        <View style={styles.header}>
          {goBack ? (
            <IconButton icon="arrow-left" label="Back" onPress={goBack} />
          ) : (
            !isCompact && leading
          )}
          <View style={styles.titles}>
            <AppText role="heading" variant="heading" numberOfLines={3}>
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="small" color={colors.textSubtle} maxFontSizeMultiplier={1.3}>
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton icon="close" label="Close" onPress={close} />
        </View>
      </View>
      <ScrollView
        ref={scrollView}
        onLayout={() => scrollView.current?.scrollTo({ y: scrollOffset.current, animated: false })}
        onScroll={event => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
        scrollEventThrottle={16}
        contentContainerStyle={isList ? styles.list : styles.content}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.textHint,
    opacity: 0.55,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  titles: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  list: { paddingBottom: spacing.lg },
});
