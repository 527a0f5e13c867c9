import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { formatDateRange } from '../../../domain/format';
import {
  formatPayslipForm,
  parsePayslipForm,
  payslipFormSchema,
} from '../../../domain/payslipForm';
import { useToday } from '../../../hooks/useNow';
import { useSavePayslip } from '../../../services/payslips.service';

/** Takes the figures of the payslip for `period`. `payslip` is the stored one, or null. */
export function PayslipFormScreen({ navigation, route }) {
  const { period, payslip } = route.params;
  const today = useToday();
  const savePayslip = useSavePayslip();

  async function handleSubmit(values) {
    await savePayslip.mutateAsync({ id: payslip?.id, period, figures: parsePayslipForm(values) });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={`Payslip for ${formatDateRange(period, today)}`}
      submitLabel="Compare with estimate"
      initialValues={formatPayslipForm(payslip)}
      validationSchema={payslipFormSchema}
      onSubmit={handleSubmit}
    >
      <TextField
        name="gross"
        label="Gross pay"
        prefix="$"
        inputMode="decimal"
        autoFocus={!payslip}
        hint="The total before tax and deductions, without super."
      />
      <Section title="Optional, to compare line by line">
        <TextField
          name="hours"
          label="Hours paid"
          inputMode="decimal"
          hint="Including overtime and paid leave. 38.5 is 38 h 30 min."
        />
        <TextField name="overtime" label="Overtime" prefix="$" inputMode="decimal" />
        <TextField name="allowances" label="Allowances" prefix="$" inputMode="decimal" />
      </Section>
      <AppText variant="secondary">Only you can see your payslips. Your depot admin can’t.</AppText>
    </FormScreen>
  );
}
