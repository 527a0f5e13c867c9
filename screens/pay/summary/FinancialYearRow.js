import { useIsFocused } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';

import { TotalRow } from './TotalRow';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Sheet } from '../../../components/Sheet';
import { getDatePart } from '../../../domain/calendar';
import { formatMoney, formatMonth } from '../../../domain/format';
import { splitByEarned, sumTotalCents } from '../../../domain/payItems';
import { formatFinancialYear } from '../../../domain/payPeriods';
import { useNow } from '../../../hooks/useNow';
import { useFinancialYearPay } from '../../../services/pay.service';

/** Pay earned since 1 July. It does not depend on the selected week, so a swipe never reloads it. */
export function FinancialYearRow() {
  const now = useNow();
  const today = getDatePart(now);
  const [isOpen, setIsOpen] = useState(false);
  const query = useFinancialYearPay(today, { enabled: useIsFocused() });
  const months = query.data?.map(({ from, items }) => ({
    from,
    cents: sumTotalCents(splitByEarned(items, now).earned),
  }));
  const totalCents = sumBy(months, 'cents');
  const pendingText = query.isError ? 'Couldn’t add it up' : 'Adding it up…';
  const title = `Financial year ${formatFinancialYear(today)}`;

  return (
    <>
      <ListRow
        icon="trending-up-outline"
        title={title}
        subtitle={months ? `${formatMoney(totalCents)} earned since 1 July` : pendingText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <QueryState query={query}>
            {() => (
              <ListCard>
                {months.map(({ from, cents }) => (
                  <ListRow key={from} title={formatMonth(from)} value={formatMoney(cents)} />
                ))}
                <TotalRow cents={totalCents} />
              </ListCard>
            )}
          </QueryState>
          <AppText variant="secondary">
            Finished shifts and leave in Dutyline, by the day you worked. Your income statement goes
            by the day you were paid, so it will differ.
          </AppText>
        </Sheet>
      )}
    </>
  );
}
