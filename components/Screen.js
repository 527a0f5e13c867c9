import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InputScrollView } from './InputScrollView';
import { ScreenHeader } from './ScreenHeader';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { colors, spacing } from '../styles/theme';

/**
 * A screen inside the safe area and above the keyboard. `footer` stays below the scrolling content.
 * Pass `isScrollable={false}` when the content is a list that scrolls by itself.
 */
export function Screen({ title, actions, footer, onRefresh, isScrollable = true, children }) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {title && <ScreenHeader title={title} actions={actions} />}
        {isScrollable ? (
          <InputScrollView
            contentContainerStyle={screenContentStyle}
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          >
            {children}
          </InputScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export const screenContentStyle = styles.content;
