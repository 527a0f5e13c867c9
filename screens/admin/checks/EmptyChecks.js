import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export function EmptyChecks({ day, isFiltered, isAllDates, onClear, onSearchAllDates }) {
  if (isFiltered) {
    return (
      <EmptyState
        icon="search-outline"
        title={isAllDates ? 'No checks match' : 'No checks match on this day'}
      >
        {!isAllDates && (
          <Button variant="outline" label="Search all dates" onPress={onSearchAllDates} />
        )}
        <Button variant="text" label="Clear search and filters" onPress={onClear} />
      </EmptyState>
    );
  }
  if (isAllDates || day.date === day.today) {
    return (
      <EmptyState
        icon="clipboard-outline"
        title={isAllDates ? 'No checks yet' : 'No checks yet today'}
        message="Drivers’ pre-trip and post-trip checks show here as they come in."
      />
    );
  }
  return (
    <EmptyState icon="clipboard-outline" title="No checks on this day">
      <Button variant="outline" label="Go to today" onPress={() => day.select(day.today)} />
    </EmptyState>
  );
}
