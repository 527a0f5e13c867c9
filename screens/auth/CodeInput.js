import times from 'lodash/times';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { fieldStyles } from '../../components/form/FieldFrame';
import { CODE_LENGTH, extractDigits } from '../../domain/accountForms';

/** Six boxes drawn below one invisible input, so that paste and autofill work. */
export function CodeInput({ code, isInvalid, onChange }) {
  return (
    <View>
      <Row aria-hidden>
        {times(CODE_LENGTH, (index) => (
          <View
            key={index}
            style={[
              fieldStyles.box,
              styles.box,
              index <= code.length && fieldStyles.focused,
              isInvalid && fieldStyles.invalid,
            ]}
          >
            <AppText variant="title" align="center">
              {code[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={(text) => onChange(extractDigits(text).slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
