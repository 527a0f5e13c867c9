import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { ScrollContext } from '../context/ScrollContext';
import { spacing } from '../styles/theme';

/**
 * A ScrollView that scrolls its focused input into view when the keyboard opens. On iOS, a
 * `KeyboardAvoidingView` only shrinks the viewport, which can leave the input below it.
 */
export function InputScrollView(props) {
  const scrollViewRef = useRef(null);
  const viewportHeight = useRef(0);
  const scrollOffset = useRef(0);
  const isRevealing = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      // The callback runs only if `input` is inside this ScrollView.
      input?.measureLayout(scrollView.getInnerViewRef(), (_left, top, _width, height) => {
        const minimumOffset = top + height + spacing.xl - viewportHeight.current;
        if (minimumOffset > scrollOffset.current) scrollView.scrollTo({ y: minimumOffset });
      });
    });
    return () => subscription.remove();
  }, []);

  // Every invalid field of a form calls this in one commit, from the top down. The first call wins.
  const revealView = useCallback((view) => {
    if (isRevealing.current) return;
    isRevealing.current = true;
    queueMicrotask(() => (isRevealing.current = false));
    const scrollView = scrollViewRef.current;
    view.measureLayout(scrollView.getInnerViewRef(), (_left, top, _width, height) => {
      const viewportBottom = scrollOffset.current + viewportHeight.current;
      const isVisible = top >= scrollOffset.current && top + height <= viewportBottom;
      if (!isVisible) scrollView.scrollTo({ y: Math.max(top - spacing.xl, 0) });
    });
  }, []);

  return (
    <ScrollContext.Provider value={revealView}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        {...props}
      />
    </ScrollContext.Provider>
  );
}
