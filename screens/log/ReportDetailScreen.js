import { useNavigation } from '@react-navigation/native';

import { UploadNotice } from './UploadNotice';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../context/AccountContext';
import { formatDate, formatShiftTimes } from '../../domain/format';
import { useShiftEntry } from '../../services/shifts.service';

/** The frame of a driver's own check or incident. `noun` is `check` or `incident`. */
export function ReportDetailScreen({ title, noun, query, renderActions, children }) {
  const navigation = useNavigation();
  const { sync } = useAccount();
  return (
    <Screen title={title} onRefresh={sync.synchronize}>
      <QueryState query={query}>
        {(report) =>
          report ? (
            <>
              <UploadNotice report={report} noun={noun} />
              {children(report)}
              <ShiftLink shiftId={report.shift_id} />
              {renderActions?.(report)}
            </>
          ) : (
            <EmptyState
              icon="search-outline"
              title={`This ${noun} isn’t on this phone`}
              message="If you made it on another phone, pull down to refresh."
            >
              <Button variant="outline" label="Go back" onPress={() => navigation.goBack()} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}

function ShiftLink({ shiftId }) {
  const navigation = useNavigation();
  const shift = useShiftEntry({ shiftId }).data?.shift;
  if (!shift) return null;
  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        title={`Shift on ${formatDate(shift.date)}`}
        subtitle={formatShiftTimes(shift)}
        onPress={() =>
          navigation.navigate('ShiftDetail', { shiftId, date: shift.date }, { pop: true })
        }
      />
    </ListCard>
  );
}
