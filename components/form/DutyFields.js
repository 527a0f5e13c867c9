import { FieldArray, useFormikContext } from 'formik';
import { StyleSheet } from 'react-native';

import { EMPTY_BREAK_FORM, MAX_BREAK_COUNT } from '../../domain/dutyForm';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { SwitchField } from './SwitchField';
import { TextField } from './TextField';
import { TimeField } from './TimeField';

/** The fields of a form whose values follow `dutyFormSchema`. */
export function DutyFields() {
  const { values } = useFormikContext();
  return (
    <>
      <Row align="flex-start">
        <TimeField name="sign_on" label="Sign on" style={styles.field} />
        <TimeField name="sign_off" label="Sign off" style={styles.field} />
      </Row>
      <FieldArray name="breaks">
        {({ push, remove }) => (
          <>
            {values.breaks.map((_, index) => (
              <BreakFields key={index} index={index} onRemove={() => remove(index)} />
            ))}
            {values.breaks.length < MAX_BREAK_COUNT && (
              <Button
                variant="outline"
                icon="cafe-outline"
                label="Add a break"
                onPress={() => push(EMPTY_BREAK_FORM)}
              />
            )}
          </>
        )}
      </FieldArray>
      <Row align="flex-start">
        <TextField
          name="routes"
          label="Routes"
          autoCapitalize="characters"
          autoCorrect={false}
          style={styles.field}
        />
        <TextField
          name="duty_number"
          label="Duty number"
          autoCapitalize="characters"
          autoCorrect={false}
          style={styles.field}
        />
      </Row>
    </>
  );
}

function BreakFields({ index, onRemove }) {
  const name = `breaks[${index}]`;
  return (
    <Card style={styles.breakCard}>
      <Row justify="space-between">
        <AppText variant="heading">Break {index + 1}</AppText>
        <IconButton
          icon="trash-outline"
          size={20}
          color="secondary"
          label={`Remove break ${index + 1}`}
          onPress={onRemove}
        />
      </Row>
      <Row align="flex-start">
        <TimeField name={`${name}.start`} label="Break start" style={styles.field} />
        <TimeField name={`${name}.end`} label="Break end" style={styles.field} />
      </Row>
      <Column gap="none">
        <SwitchField name={`${name}.paid`} label="Paid break" />
        <SwitchField name={`${name}.outside_depot`} label="Outside the depot" />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  breakCard: { gap: 0, paddingVertical: 0 },
});
