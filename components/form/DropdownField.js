import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';

import { STATE_NAMES } from '../../constants/states';
import { TOUCH_TARGET, colors, radius, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';
import { toOptions } from './ChoiceField';
import { FieldFrame, fieldStyles } from './FieldFrame';
import { useFormField } from './useFormField';

// Shows all eight states without scrolling.
const MAX_LIST_HEIGHT = 8.5 * TOUCH_TARGET;
const STATE_OPTIONS = toOptions(STATE_NAMES);

const ArrowDownIcon = () => <Icon name="chevron-down" color="secondary" />;
const ArrowUpIcon = () => <Icon name="chevron-up" color="secondary" />;

function Option({ item, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress(item)}
      style={styles.option}
    >
      <Column gap="none" isFlexible>
        <AppText color={isSelected ? 'accent' : 'text'}>{item.label}</AppText>
        {Boolean(item.description) && <AppText variant="secondary">{item.description}</AppText>}
      </Column>
      {isSelected && <Icon name="checkmark" color="accent" />}
    </Touchable>
  );
}

/**
 * Chooses one of `options`, each `{ value, label, description? }`, from a list that opens in the
 * form's flow. `footer` shows below the open list. Other props go to `DropDownPicker`.
 */
export function DropdownBox({ label, options, value, onChange, error, hint, footer, ...props }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <FieldFrame error={error} hint={hint}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, isOpen && fieldStyles.focused, error && fieldStyles.invalid]}
      >
        <AppText variant="secondary" aria-hidden>
          {label}
        </AppText>
        <DropDownPicker
          open={isOpen}
          setOpen={setIsOpen}
          items={options}
          value={value || null}
          onSelectItem={onChange}
          listMode="SCROLLVIEW"
          dropDownDirection="BOTTOM"
          maxHeight={MAX_LIST_HEIGHT}
          placeholder="Choose"
          props={{
            // The picker's TouchableOpacity does not forward `role`.
            accessibilityRole: 'button',
            'aria-label': `${label}, ${selectedLabel ?? 'not chosen'}`,
            'aria-expanded': isOpen,
          }}
          scrollViewProps={{ keyboardShouldPersistTaps: 'handled' }}
          renderListItem={Option}
          ArrowDownIconComponent={ArrowDownIcon}
          ArrowUpIconComponent={ArrowUpIcon}
          searchPlaceholderTextColor={colors.placeholder}
          style={styles.picker}
          textStyle={styles.text}
          placeholderStyle={styles.placeholder}
          dropDownContainerStyle={styles.list}
          searchContainerStyle={styles.searchContainer}
          searchTextInputStyle={styles.searchInput}
          {...props}
        />
        {isOpen && footer}
      </Pressable>
    </FieldFrame>
  );
}

/** Chooses an Australian state or territory for the Formik field `name`. */
export function StateField({ name, ...props }) {
  const { value, error, setValue } = useFormField(name);
  return (
    <DropdownBox
      options={STATE_OPTIONS}
      value={value}
      error={error}
      onChange={(option) => setValue(option.value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: 24,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderWidth: 0,
    backgroundColor: colors.input,
  },
  text: { fontSize: 16, color: colors.text },
  placeholder: { color: colors.placeholder },
  list: { position: 'relative', top: 0, borderWidth: 0, backgroundColor: colors.input },
  searchContainer: { padding: 0, marginVertical: spacing.sm, borderBottomWidth: 0 },
  searchInput: {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    fontSize: 16,
    borderRadius: radius.control,
    borderColor: colors.muted,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
  },
  option: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
