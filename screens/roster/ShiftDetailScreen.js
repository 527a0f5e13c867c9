import { useState } from 'react';

import { AllowanceSheet, AutomaticAllowanceSheet } from './AllowanceSheets';
import { HolidayChoices } from './HolidayChoices';
import { OvertimeSheet } from './OvertimeSheet';
import { PayBreakdown } from './PayBreakdown';
import { RestWarnings } from './RestWarnings';
import { InactiveShiftNotice, ShiftChangeList, ShiftTiles } from './ShiftActions';
import { ShiftSummaryCard } from './ShiftSummaryCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HolidayCoverageNotice } from '../../components/HolidayCoverageNotice';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { formatLongDate } from '../../domain/format';
import { useShiftEntry } from '../../services/shifts.service';
import { ShiftLogSection } from '../log/ShiftLogSection';
import { ShiftSwapSection } from '../swaps/ShiftSwapSection';

const SHEETS = {
  overtime: OvertimeSheet,
  allowance: AllowanceSheet,
  automaticAllowance: AutomaticAllowanceSheet,
};

export function ShiftDetailScreen({ route, navigation }) {
  const query = useShiftEntry(route.params);
  const shift = query.data?.shift;
  const editShift = () => navigation.navigate('ShiftForm', { shiftId: shift.id, date: shift.date });
  return (
    <Screen
      title={shift ? formatLongDate(shift.date) : 'Shift'}
      actions={
        query.data?.pay && (
          <IconButton icon="create-outline" label="Edit times" onPress={editShift} />
        )
      }
    >
      <QueryState query={query}>
        {(entry) => {
          if (!entry) return <MissingShift onBack={navigation.goBack} />;
          return (
            <>
              <ShiftSummaryCard entry={entry} />
              {entry.pay ? (
                <WorkedShift entry={entry} navigation={navigation} onEdit={editShift} />
              ) : (
                <InactiveShiftNotice entry={entry} />
              )}
              <ShiftSwapSection shift={entry.shift} />
              <ShiftLogSection shift={entry.shift} />
              {entry.pay && <ShiftChangeList entry={entry} />}
              <OfflineBanner message="Changes are saved on this phone and will upload later." />
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}

export function MissingShift({ onBack }) {
  return (
    <EmptyState
      icon="calendar-outline"
      title="This shift isn’t on your roster"
      message="Your roster may have changed since it was linked."
    >
      <Button variant="outline" label="Go back" onPress={onBack} />
    </EmptyState>
  );
}

function WorkedShift({ entry, navigation, onEdit }) {
  const [sheet, setSheet] = useState(null);
  const openSheet = (name, record) => setSheet({ name, record });
  const OpenSheet = SHEETS[sheet?.name];
  const { rateTable } = entry.day;
  // A first amount corrects this shift's rates. A new one is a change from a chosen date.
  const openRates = (focusField) =>
    navigation.navigate('RateForm', {
      rateTableId: rateTable[focusField] === null ? rateTable.id : undefined,
      focusField,
    });
  return (
    <>
      <HolidayChoices entry={entry} onEdit={onEdit} />
      <PayBreakdown entry={entry} onOpenSheet={openSheet} />
      <HolidayCoverageNotice date={entry.shift.date} />
      <ShiftTiles shift={entry.shift} onOpenSheet={openSheet} />
      <RestWarnings shift={entry.shift} />
      {sheet && (
        <OpenSheet
          entry={entry}
          record={sheet.record}
          onOpenRates={openRates}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
