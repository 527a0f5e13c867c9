import { AppText } from '../../components/AppText';
import { ChoiceChip } from '../../components/ChoiceChip';
import { Row } from '../../components/Stack';
import { TextField } from '../../components/form/TextField';
import { useFormField } from '../../components/form/useFormField';
import { MAX_BUS_NUMBER_LENGTH, normalizeBusNumber } from '../../domain/checks';

export function BusNumberField(props) {
  return (
    <TextField
      name="bus_no"
      autoCapitalize="characters"
      autoCorrect={false}
      // Opens on digits on iOS, with letters one key away. Some fleets use them.
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      maxLength={MAX_BUS_NUMBER_LENGTH}
      tidy={normalizeBusNumber}
      {...props}
    />
  );
}

/** Fills the form's `bus_no` with one tap. */
export function RecentBusChips({ busNumbers }) {
  const { value, setValue } = useFormField('bus_no');
  if (busNumbers.length === 0) return null;
  return (
    <Row role="radiogroup" aria-label="Recent buses" isWrapping>
      <AppText variant="secondary">Recent</AppText>
      {busNumbers.map((busNumber) => (
        <ChoiceChip
          key={busNumber}
          label={busNumber}
          aria-label={`Bus ${busNumber}`}
          isSelected={busNumber === normalizeBusNumber(value)}
          onPress={() => setValue(busNumber)}
        />
      ))}
    </Row>
  );
}
