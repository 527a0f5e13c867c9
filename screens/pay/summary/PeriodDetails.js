import { useNavigation } from '@react-navigation/native';

import { PayItemList, getPayItemRoute } from './PayItemList';
import { Banner } from '../../../components/Banner';
import { Section } from '../../../components/Section';
import { hasUnpricedMealAllowance, listPayItems } from '../../../domain/payItems';
import { PayPeriodExportButtons } from '../../exports/PayPeriodExportButtons';

/** The shifts and leave behind the gross estimate of `days`. */
export function PeriodDetails({ days, range }) {
  const navigation = useNavigation();
  const items = listPayItems(days);
  const unpricedDay = days.find(hasUnpricedMealAllowance);

  if (items.length === 0) return null;
  return (
    <Section title="Shifts in this estimate">
      <PayItemList
        items={items}
        field="total_cents"
        minutesField="total_minutes"
        onOpen={(item) => navigation.navigate(...getPayItemRoute(item))}
      />
      {unpricedDay && (
        <Banner
          color="warning"
          message="Meal allowances aren’t counted until you set the amount."
          actionLabel="Set amount"
          onAction={() =>
            navigation.navigate('RateForm', {
              rateTableId: unpricedDay.rateTable.id,
              focusField: 'meal_allowance_cents',
            })
          }
        />
      )}
      <PayPeriodExportButtons range={range} />
    </Section>
  );
}
