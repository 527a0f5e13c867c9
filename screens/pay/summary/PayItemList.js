import sumBy from 'lodash/sumBy';

import { TotalRow } from './TotalRow';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { formatDate, formatDuration, formatMoney, formatShiftTimes } from '../../../domain/format';
import { describeLeave } from '../../../domain/leave';

export const getPayItemRoute = ({ shift, date }) =>
  shift ? ['ShiftDetail', { shiftId: shift.id, date }] : ['LeaveForm', { date }];

function describeItem(item, minutesField) {
  const name = item.shift ? formatShiftTimes(item.shift) : describeLeave(item.leave);
  return item[minutesField] ? `${name} · ${formatDuration(item[minutesField])}` : name;
}

/** Lists the amount `field` of each of `items`, and their sum. */
export function PayItemList({ items, field, minutesField, onOpen }) {
  return (
    <ListCard>
      {items.map((item) => (
        <ListRow
          key={item.id}
          title={formatDate(item.date)}
          subtitle={describeItem(item, minutesField)}
          value={formatMoney(item[field])}
          onPress={() => onOpen(item)}
        />
      ))}
      <TotalRow cents={sumBy(items, field)} />
    </ListCard>
  );
}
