import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { formatDate } from '../../../domain/format';
import {
  PAY_CYCLE_LABELS,
  formatPeriodOffset,
  getPayPeriod,
  getPeriodAtOffset,
  getPeriodUnit,
} from '../../../domain/payPeriods';
import { useToday } from '../../../hooks/useNow';
import { useSettings, useUpdatePreferences } from '../../../services/profile.service';

const CYCLE_OPTIONS = [7, 14].map((value) => ({ value, label: PAY_CYCLE_LABELS[value] }));

export function PayPeriodSettingsScreen({ navigation }) {
  const today = useToday();
  const { preferences } = useSettings();
  const updatePreferences = useUpdatePreferences();

  async function handleSubmit(values) {
    await updatePreferences.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Pay period"
      submitLabel="Save pay period"
      initialValues={{
        pay_period_days: preferences.pay_period_days,
        pay_period_start: getPayPeriod(preferences, today).from,
      }}
      onSubmit={handleSubmit}
    >
      {({ values }) => (
        <>
          <ChoiceField
            name="pay_period_days"
            label="How often are you paid?"
            options={CYCLE_OPTIONS}
          />
          <DateField
            name="pay_period_start"
            label="First day of a pay period"
            hint="Use the first day that any payslip covers, not the day you were paid."
          />
          <PeriodPreview cycle={values} today={today} />
          <AppText variant="secondary">Payslips you’ve already entered keep their dates.</AppText>
        </>
      )}
    </FormScreen>
  );
}

function PeriodPreview({ cycle, today }) {
  return (
    <ListCard>
      {[-1, 0, 1].map((offset) => {
        const { from, to } = getPeriodAtOffset(cycle, offset, today);
        return (
          <ListRow
            key={offset}
            title={`${formatDate(from)} – ${formatDate(to)}`}
            subtitle={formatPeriodOffset(offset, getPeriodUnit(cycle))}
          />
        );
      })}
    </ListCard>
  );
}
