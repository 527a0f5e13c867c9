import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PayslipComparison } from './PayslipComparison';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { HolidayCoverageNotice } from '../../../components/HolidayCoverageNotice';
import { IconButton } from '../../../components/IconButton';
import { PeriodNavigator } from '../../../components/PeriodNavigator';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Column } from '../../../components/Stack';
import { SwipeArea } from '../../../components/SwipeArea';
import { useAccount } from '../../../context/AccountContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { addDays } from '../../../domain/calendar';
import { formatCount, formatDateRange, formatMoney } from '../../../domain/format';
import { useToday } from '../../../hooks/useNow';
import { useDeletePayslip, usePayslipCheck } from '../../../services/payslips.service';
import { PayPeriodExportButtons } from '../../exports/PayPeriodExportButtons';
import { UnenteredDaysNotice } from '../UnenteredDaysNotice';

export function PayslipCheckScreen({ route }) {
  const { sync } = useAccount();
  const today = useToday();
  const [date, setDate] = useState(route.params.date);
  const query = usePayslipCheck(date);

  function stepPeriod(step) {
    const { from, to } = query.data.period;
    setDate(addDays(step < 0 ? from : to, step));
  }

  return (
    <Screen
      title="Payslip check"
      actions={query.data?.payslip && <PayslipActions check={query.data} />}
      onRefresh={() => sync.synchronize()}
    >
      <QueryState query={query}>
        {(check) => (
          <SwipeArea onStep={stepPeriod}>
            <Column>
              <PeriodNavigator
                title={formatDateRange(check.period, today)}
                subtitle={formatCount(check.totals.shift_count, 'shift')}
                unit="pay period"
                onStep={stepPeriod}
                onTitlePress={() => setDate(route.params.date)}
              />
              <HolidayCoverageNotice date={check.period.to} />
              <UnenteredDaysNotice days={check.days} />
              {check.comparison ? (
                <PayslipComparison {...check.comparison} />
              ) : (
                <MissingPayslip check={check} />
              )}
              <PayPeriodExportButtons range={check.period} />
            </Column>
          </SwipeArea>
        )}
      </QueryState>
    </Screen>
  );
}

function MissingPayslip({ check: { period, totals } }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="receipt-outline"
      title={`Your estimate is ${formatMoney(totals.total_cents)}`}
      message="Enter the gross pay from your payslip to see how it compares."
    >
      <Button
        label="Enter payslip"
        onPress={() => navigation.navigate('PayslipForm', { period })}
      />
      <Button
        variant="text"
        label="My payslip covers different dates"
        onPress={() => navigation.navigate('PayPeriodSettings')}
      />
    </EmptyState>
  );
}

function PayslipActions({ check: { period, payslip } }) {
  const navigation = useNavigation();
  const { confirm, showError } = useFeedback();
  const deletePayslip = useDeletePayslip();

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this payslip?',
      message: 'Your shifts and estimate stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletePayslip.mutate(payslip.id, { onError: showError });
  }

  return (
    <>
      <IconButton icon="trash-outline" label="Delete payslip" onPress={handleDelete} />
      <IconButton
        icon="create-outline"
        label="Edit payslip"
        onPress={() => navigation.navigate('PayslipForm', { period, payslip })}
      />
    </>
  );
}
