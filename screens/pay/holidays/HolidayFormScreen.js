import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { TimeField } from '../../../components/form/TimeField';
import { useFeedback } from '../../../context/FeedbackContext';
import { formatDateWithYear } from '../../../domain/format';
import {
  EMPTY_HOLIDAY_FORM,
  holidayFormSchema,
  parseHolidayForm,
} from '../../../domain/holidayForm';
import { useToday } from '../../../hooks/useNow';
import { useSaveHolidayOverride } from '../../../services/holidays.service';

export function HolidayFormScreen({ navigation, route }) {
  const today = useToday();
  const { showToast } = useFeedback();
  const saveOverride = useSaveHolidayOverride();

  async function handleSubmit(values) {
    await saveOverride.mutateAsync({ ...parseHolidayForm(values), state: route.params.state });
    showToast(`Holiday added on ${formatDateWithYear(values.date)}`);
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Add a holiday"
      submitLabel="Save holiday"
      initialValues={EMPTY_HOLIDAY_FORM}
      validationSchema={holidayFormSchema}
      onSubmit={handleSubmit}
    >
      <TextField name="name" label="Name" placeholder="Show day" autoCapitalize="words" />
      <DateField name="date" label="Date" defaultDate={today} />
      <TimeField
        name="start_time"
        label="Starts at (optional)"
        hint="Leave it empty if the holiday lasts all day."
      />
    </FormScreen>
  );
}
