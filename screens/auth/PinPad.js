import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from './AuthLayout';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { colors, radius, typography } from '../../styles/theme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

/** `extraKey` holds the `IconButton` props of the key to the left of 0. */
export function PinPad({ pin, dotCount, error, extraKey, onChange }) {
  const isShort = useIsShortWindow();
  const keyStyle = isShort ? styles.shortKey : styles.key;

  const renderDigit = (digit) => (
    <Touchable
      key={digit}
      aria-label={digit}
      onPress={() => onChange(pin + digit)}
      style={[keyStyle, styles.digitKey]}
    >
      <AppText variant="figure" maxFontSizeMultiplier={1.3} style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <Column gap={isShort ? 'sm' : 'md'}>
      <Row
        accessible
        role="status"
        aria-label={`${pin.length} of ${dotCount} digits entered`}
        aria-live="polite"
        justify="center"
        gap="lg"
        style={styles.dots}
      >
        {times(dotCount, (index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </Row>
      <AppText variant="secondary" color="error" align="center" role="alert" style={styles.error}>
        {error}
      </AppText>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]} justify="center" gap="xl">
          {digits.map(renderDigit)}
        </Row>
      ))}
      <Row justify="center" gap="xl">
        {extraKey ? (
          <IconButton color="accent" size={32} style={keyStyle} {...extraKey} />
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigit('0')}
        <IconButton
          icon="backspace-outline"
          label="Delete last digit"
          size={28}
          style={keyStyle}
          onPress={() => onChange(pin.slice(0, -1))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  dots: { height: 24 },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  filledDot: { backgroundColor: colors.accent },
  // Keeps the keys still when a message appears.
  error: { minHeight: typography.secondary.lineHeight },
  key: { width: 80, height: 80 },
  shortKey: { width: 64, height: 64 },
  digitKey: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  digit: { fontWeight: '400' },
});
