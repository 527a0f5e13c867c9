import { useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput } from 'react-native';

import { colors } from '../../styles/theme';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { FieldFrame, fieldStyles } from './FieldFrame';
import { useFormField } from './useFormField';

/** A labelled text input that is not bound to a form. Other props go to `TextInput`. */
export function TextBox({
  label,
  prefix,
  suffix,
  error,
  hint,
  isCompact,
  style,
  onBlur,
  ...props
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const isPrefixVisible = Boolean(prefix) && !props.value?.trimStart().startsWith(prefix);
  return (
    <FieldFrame error={error} hint={hint} style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={[fieldStyles.box, isFocused && fieldStyles.focused, error && fieldStyles.invalid]}
      >
        <AppText variant="secondary" aria-hidden>
          {label}
        </AppText>
        <Row gap="xs">
          {isPrefixVisible && <AppText color="secondary">{prefix}</AppText>}
          <TextInput
            ref={inputRef}
            aria-label={label}
            keyboardAppearance="dark"
            placeholderTextColor={colors.placeholder}
            selectionColor={colors.accent}
            style={[styles.input, props.multiline && !isCompact && styles.multiline]}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            {...props}
          />
          {suffix && <AppText color="secondary">{suffix}</AppText>}
        </Row>
      </Pressable>
    </FieldFrame>
  );
}

/** A `TextBox` bound to the Formik field `name`. `tidy` rewrites the text when focus leaves. */
export function TextField({ name, tidy, ...props }) {
  const { value, error, setValue, setTouched } = useFormField(name);
  function handleBlur() {
    // An empty field is reported on submit, so that passing over it does not shift the layout.
    if (!value) return;
    setTouched(true, false);
    setValue(tidy ? tidy(value) : value);
  }
  return (
    <TextBox
      value={value}
      error={error}
      onChangeText={(text) => setValue(text)}
      onBlur={handleBlur}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 24,
    padding: 0,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
});
