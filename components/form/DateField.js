import { useState } from 'react';

import { useIsLocked } from '../../context/LockContext';
import { useDevice } from '../../context/RuntimeContext';
import { formatDateWithYear } from '../../domain/format';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { FieldFrame, fieldStyles } from './FieldFrame';
import { useFormField } from './useFormField';

/** Picks a `YYYY-MM-DD` date for the Formik field `name`. An empty field opens at `defaultDate`. */
export function DateField({
  name,
  label,
  hint,
  placeholder = 'Choose',
  defaultDate,
  style,
  ...limits
}) {
  const { DatePicker } = useDevice();
  const { value, error, setValue, setTouched } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  // Android's picker is a native dialog, which would stay above the PIN pad.
  const isLocked = useIsLocked();
  const text = value ? formatDateWithYear(value) : placeholder;

  function handlePick(date) {
    setIsOpen(false);
    setTouched(true, false);
    setValue(date);
  }

  return (
    <FieldFrame error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, error && fieldStyles.invalid]}
      >
        <Row>
          <Column gap="none" isFlexible>
            <AppText variant="secondary">{label}</AppText>
            <AppText color={value ? 'text' : 'placeholder'}>{text}</AppText>
          </Column>
          <Icon name="calendar-outline" size={18} color="secondary" />
        </Row>
      </Touchable>
      {isOpen && !isLocked && (
        <DatePicker
          title={label}
          value={value || defaultDate}
          onPick={handlePick}
          onCancel={() => setIsOpen(false)}
          {...limits}
        />
      )}
    </FieldFrame>
  );
}
