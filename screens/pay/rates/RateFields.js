import { useFormikContext } from 'formik';
import groupBy from 'lodash/groupBy';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../../components/Section';
import { Row } from '../../../components/Stack';
import { ChoiceField, toOptions } from '../../../components/form/ChoiceField';
import { StateField } from '../../../components/form/DropdownField';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { TimeField } from '../../../components/form/TimeField';
import { RATE_GROUP_LABELS, listApplicableFields } from '../../../domain/rateFields';
import { EMPLOYMENT_LABELS } from '../../../domain/rates';

const HALF_WIDTH_TYPES = ['multiplier', 'percentage', 'time'];

const NUMBER_FIELD_PROPS = {
  hourly_rate: { prefix: '$' },
  amount: { prefix: '$', placeholder: 'Not set' },
  multiplier: { prefix: '×' },
  percentage: { suffix: '%' },
};

const HINTS = {
  base_rate_millicents: 'Before any casual loading or penalty.',
  meal_allowance_cents: 'Added for each break outside the depot.',
  broken_shift_allowance_cents: 'Added to a shift with an unpaid break of 90 minutes or more.',
};

/** The fields that apply to the form's employment type. */
export function RateFields({ focusField }) {
  const { values } = useFormikContext();
  return Object.entries(groupBy(listApplicableFields(values), 'group')).map(([group, fields]) => (
    <Section key={group} title={RATE_GROUP_LABELS[group]}>
      <Row align="flex-start" isWrapping>
        {fields.map((field) => (
          <View
            key={field.name}
            style={HALF_WIDTH_TYPES.includes(field.type) ? styles.half : styles.full}
          >
            <RateField field={field} autoFocus={field.name === focusField} />
          </View>
        ))}
      </Row>
    </Section>
  ));
}

function RateField({ field: { name, label, type }, autoFocus }) {
  switch (type) {
    case 'employment':
      return <ChoiceField name={name} label={label} options={toOptions(EMPLOYMENT_LABELS)} />;
    case 'state':
      return <StateField name={name} label={label} />;
    case 'switch':
      return <SwitchField name={name} label={label} />;
    case 'time':
      return <TimeField name={name} label={label} autoFocus={autoFocus} />;
    default:
      return (
        <TextField
          name={name}
          label={label}
          hint={HINTS[name]}
          inputMode="decimal"
          selectTextOnFocus
          autoFocus={autoFocus}
          {...NUMBER_FIELD_PROPS[type]}
        />
      );
  }
}

const styles = StyleSheet.create({
  full: { width: '100%' },
  half: { flexBasis: '40%', flexGrow: 1 },
});
