import mapValues from 'lodash/mapValues';

import { DayCards } from './DayCards';
import { IconText } from './IconText';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { formatLongDate } from '../../domain/format';
import { doesPickOwnShifts } from '../../domain/rates';

/** What is on one day, and what the driver can add to it. */
export function DaySheet({ day, links, onClose }) {
  const closingLinks = mapValues(links, (openLink) => (target) => {
    onClose();
    openLink(target);
  });
  const isRosteredOff = day.entries.length === 0 && !doesPickOwnShifts(day.rateTable.employment);
  return (
    <Sheet title={formatLongDate(day.date)} onClose={onClose}>
      {day.holidays.map(({ name }) => (
        <IconText key={name} icon="star" color="success">
          {name}
        </IconText>
      ))}
      <DayCards day={day} links={closingLinks} />
      {!day.leave && (
        <ListCard>
          <ListRow
            icon="bus-outline"
            title={isRosteredOff ? 'Work this day' : 'Add shift'}
            onPress={() => closingLinks.addShift(day.date)}
          />
          <ListRow
            icon="airplane-outline"
            title="Mark leave"
            onPress={() => closingLinks.openLeave(day.date)}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
