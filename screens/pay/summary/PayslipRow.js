import { useIsFocused, useNavigation } from '@react-navigation/native';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { formatDateRange } from '../../../domain/format';
import { getPeriodAtOffset } from '../../../domain/payPeriods';
import { formatPayslipGap, isWithinRounding } from '../../../domain/payslips';
import { usePayslipCheck } from '../../../services/payslips.service';
import { useSettings } from '../../../services/profile.service';

/** Links to the payslip of `date` or, if its period is not over, of the last finished period. */
export function PayslipRow({ date, today }) {
  const navigation = useNavigation();
  const { preferences } = useSettings();
  const lastPeriod = getPeriodAtOffset(preferences, -1, today);
  const payslipDate = date < lastPeriod.from ? date : lastPeriod.from;
  const { period, comparison } =
    usePayslipCheck(payslipDate, { enabled: useIsFocused() }).data ?? {};
  return (
    <ListRow
      icon="receipt-outline"
      title={period ? `Payslip for ${formatDateRange(period, today)}` : 'Payslip'}
      subtitle={
        comparison ? <GapText gapCents={comparison.gapCents} /> : 'Check it against your estimate'
      }
      onPress={() => navigation.navigate('PayslipCheck', { date: payslipDate })}
    />
  );
}

function GapText({ gapCents }) {
  return (
    <AppText variant="secondary" color={isWithinRounding(gapCents) ? 'success' : 'warning'}>
      {formatPayslipGap(gapCents)}
    </AppText>
  );
}
