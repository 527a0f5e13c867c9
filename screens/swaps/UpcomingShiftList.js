import { useNavigation } from '@react-navigation/native';

import { ShiftHeading } from './SwapParts';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useAccount } from '../../context/AccountContext';
import { addDays, getDatePart } from '../../domain/calendar';
import { formatRoutes } from '../../domain/format';
import { listUpcomingEntries } from '../../domain/swapFit';
import { useNow } from '../../hooks/useNow';
import { useSchedule } from '../../services/schedule.service';
import { useSwapSummary } from '../../services/swaps.service';
import { IconText } from '../roster/IconText';

const UPCOMING_DAY_COUNT = 8 * 7;

/**
 * Lists the driver's shifts that have not started, for 8 weeks or to `lastDate` if that is later.
 * `shiftIds`, if not empty, restricts the list. `onSelect` gets the schedule entry.
 */
export function UpcomingShiftList({ header, lastDate = '', shiftIds = [], disabled, onSelect }) {
  const navigation = useNavigation();
  const { sync } = useAccount();
  const now = useNow();
  const defaultLastDate = addDays(getDatePart(now), UPCOMING_DAY_COUNT);
  // Yesterday's roster day can sign on after midnight.
  const query = useSchedule({
    from: addDays(getDatePart(now), -1),
    to: lastDate > defaultLastDate ? lastDate : defaultLastDate,
  });
  const swappedShiftIds = useSwapSummary().data?.given_shift_ids ?? [];
  const entries =
    query.data &&
    listUpcomingEntries(query.data, now).filter(
      ({ shift }) => shiftIds.length === 0 || shiftIds.includes(shift.id),
    );

  function renderEntry({ item: entry }) {
    const { shift, pay } = entry;
    const isInSwap = swappedShiftIds.includes(shift.id);
    return (
      <Card onPress={() => onSelect(entry)} disabled={disabled || isInSwap}>
        <ShiftHeading shift={shift} pay={pay} />
        {shift.routes.length > 0 && (
          <AppText variant="secondary">{formatRoutes(shift.routes)}</AppText>
        )}
        {isInSwap && <IconText icon="swap-horizontal">Already in a swap</IconText>}
      </Card>
    );
  }

  return (
    <PagedList
      query={{ ...query, data: entries }}
      header={header}
      keyExtractor={({ shift }) => shift.id}
      renderItem={renderEntry}
      onRefresh={sync.synchronize}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title="No shifts to swap"
          message="Only a shift on your roster that hasn’t started can be swapped."
        >
          <Button
            variant="outline"
            label="Open roster"
            onPress={() =>
              navigation.popTo('Home', { screen: 'DriverTabs', params: { screen: 'Roster' } })
            }
          />
        </EmptyState>
      }
    />
  );
}
