import { StyleSheet } from 'react-native';

import { CHECK_ITEM_ICONS } from './checkIcons';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormField } from '../../components/form/useFormField';
import { CHECK_ITEMS, CHECK_ITEM_LABELS } from '../../domain/checks';
import { TOUCH_TARGET, colors, radius, spacing } from '../../styles/theme';

const RESULTS = [
  { value: 'pass', label: 'Pass', color: colors.success },
  { value: 'fail', label: 'Fail', color: colors.error },
];

/** Marks each item of the Formik field `items` as passed or failed. */
export function ChecklistField() {
  const { value: items, error, setValue } = useFormField('items');
  return (
    <FieldFrame error={error}>
      <ListCard style={styles.card}>
        {CHECK_ITEMS.map((item) => (
          <ChecklistRow
            key={item}
            item={item}
            result={items[item]}
            isInvalid={Boolean(error) && !items[item]}
            onChange={(result) => setValue({ ...items, [item]: result })}
          />
        ))}
      </ListCard>
    </FieldFrame>
  );
}

function ChecklistRow({ item, result, isInvalid, onChange }) {
  const label = CHECK_ITEM_LABELS[item];
  return (
    <Row role="radiogroup" aria-label={label} style={styles.row}>
      <Icon
        name={isInvalid ? 'alert-circle' : CHECK_ITEM_ICONS[item]}
        color={isInvalid ? 'error' : 'secondary'}
      />
      <AppText color={isInvalid ? 'error' : 'text'} style={styles.label}>
        {label}
      </AppText>
      {RESULTS.map(({ value, label: resultLabel, color }) => {
        const isSelected = value === result;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={`${label}: ${resultLabel}`}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.result, isSelected && { backgroundColor: color, borderColor: color }]}
          >
            <AppText variant="strong" color={isSelected ? 'onAccent' : 'secondary'}>
              {resultLabel}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
  row: { paddingVertical: spacing.xs },
  label: { flex: 1 },
  result: {
    minWidth: 72,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.muted,
  },
});
