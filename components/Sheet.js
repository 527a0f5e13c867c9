import { useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { InputScrollView } from './InputScrollView';
import { Row } from './Stack';
import { useBackButton } from '../hooks/useBackButton';
import { colors, radius, spacing } from '../styles/theme';

/**
 * A bottom sheet, open while it is mounted. It renders in the portal host, below the PIN pad and
 * outside the screen's Formik and navigation contexts, so pass what it needs as props.
 */
export function Sheet({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  // `KeyboardAvoidingView` ignores a keyboard that was open before it mounted. A layout effect runs
  // before the portal mounts `children`, so it does not blur an input with `autoFocus`.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={styles.dismissArea} onPress={onClose} />
        <View role="dialog" aria-modal style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row justify="space-between" style={styles.header}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <InputScrollView contentContainerStyle={styles.content}>{children}</InputScrollView>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, minHeight: spacing.xl },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
