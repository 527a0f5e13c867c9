import { Image, KeyboardAvoidingView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { InputScrollView } from '../../components/InputScrollView';
import { Column, Row } from '../../components/Stack';
import { colors, radius, spacing } from '../../styles/theme';

const SHORT_WINDOW_HEIGHT = 780;

/** Returns whether the window needs the compact banner and keys to show the whole PIN pad. */
export const useIsShortWindow = () => useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

/** The logo banner above a rounded sheet, shared by the sign-in and PIN screens. */
export function AuthLayout({ title, message, children }) {
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <InputScrollView bounces={false} contentContainerStyle={styles.content}>
        <Row justify="center" gap="md" style={isShort ? styles.shortBanner : styles.banner}>
          <Image source={require('../../assets/splash-icon.png')} style={styles.logo} aria-hidden />
          <AppText variant="figure" allowFontScaling={false}>
            Dutyline
          </AppText>
        </Row>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.sm }]}>
          <Column gap="sm">
            <AppText variant="title" role="heading" align="center">
              {title}
            </AppText>
            {Boolean(message) && (
              <AppText color="secondary" align="center">
                {message}
              </AppText>
            )}
          </Column>
          {children}
        </View>
      </InputScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.authBanner },
  content: { flexGrow: 1 },
  banner: { height: 136 },
  shortBanner: { height: 64 },
  logo: { width: 40, height: 40 },
  sheet: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
});
