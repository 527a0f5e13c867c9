import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** Returns the navigation actions of a day. The object is stable, so memoised rows can take it. */
export function useRosterLinks() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openShift: ({ id, date }) => navigation.navigate('ShiftDetail', { shiftId: id, date }),
      addShift: (date) => navigation.navigate('ShiftForm', { date }),
      openLeave: (date) => navigation.navigate('LeaveForm', { date }),
      openLine: ({ pattern_id, line_no }) =>
        navigation.navigate('RosterEditor', { patternId: pattern_id, lineNumber: line_no }),
      importRoster: () => navigation.navigate('RosterImport'),
    }),
    [navigation],
  );
}
