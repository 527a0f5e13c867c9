import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { ChoiceChip } from '../ChoiceChip';
import { Row } from '../Stack';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

/** Converts `{ value: label }` to a list of options. */
export const toOptions = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

/** Chooses one of a few `{ value, label }` options for the Formik field `name`. */
export function ChoiceField({ name, label, options, hint }) {
  const { value, error, setValue } = useFormField(name);
  return (
    <FieldFrame error={error} hint={hint}>
      <AppText variant="secondary">{label}</AppText>
      <Row role="radiogroup" aria-label={label} isWrapping>
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => setValue(option.value)}
            style={styles.chip}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
