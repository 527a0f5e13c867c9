import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AdminList } from './AdminList';
import { AdminTabScreen } from './AdminTabScreen';
import { ExpandableCheckCard } from './checks/AdminCheckCard';
import { CheckCounts } from './checks/CheckCounts';
import { CheckDayNavigator } from './checks/CheckDayNavigator';
import { CheckSearch, NO_FILTERS, getFilterParam } from './checks/CheckSearch';
import { EmptyChecks } from './checks/EmptyChecks';
import { useCheckDay } from './checks/useCheckDay';
import { useSearch } from './useSearch';
import { Banner } from '../../components/Banner';
import { SwipeArea } from '../../components/SwipeArea';
import { useAdminChecks, useCheckDaySummary } from '../../services/admin.service';
import { useDepot } from '../../services/depot.service';

export function AdminChecksScreen({ navigation }) {
  const depotQuery = useDepot();
  const depot = depotQuery.data;
  const day = useCheckDay(depot);
  const search = useSearch();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [expandedId, setExpandedId] = useState(null);
  const { isAllDates } = filters;
  const filter = getFilterParam(filters);
  const summaryQuery = useCheckDaySummary(day.date);
  const query = useAdminChecks({
    date: isAllDates ? undefined : day.date,
    search: search.term,
    filter,
  });

  const changeFilters = (changes) => setFilters({ ...filters, ...changes });
  function clearSearch() {
    search.close();
    setFilters(NO_FILTERS);
  }

  const header = (
    <>
      {search.isOpen && <CheckSearch search={search} filters={filters} onChange={changeFilters} />}
      {!isAllDates && <CheckDayNavigator day={day} depotName={depot?.name} />}
      {!isAllDates && (
        <CheckCounts summary={summaryQuery.data} filters={filters} onChange={changeFilters} />
      )}
      {depot?.lat === null && (
        <Banner
          color="accent"
          icon="location-outline"
          message="Set the depot’s location to see which checks were done there."
          actionLabel="Set location"
          onAction={() => navigation.navigate('DepotLocation')}
        />
      )}
    </>
  );

  return (
    <AdminTabScreen title="Checks" search={search} onCloseSearch={clearSearch}>
      <SwipeArea onStep={(step) => !isAllDates && day.step(step)} style={styles.fill}>
        <AdminList
          query={query}
          header={header}
          scrollKey={`${day.date}/${search.isOpen}`}
          onRefresh={() =>
            Promise.all([query.refetch(), summaryQuery.refetch(), depotQuery.refetch()])
          }
          renderItem={({ item: check }) => (
            <ExpandableCheckCard
              check={check}
              depot={depot}
              timeZone={isAllDates ? undefined : day.timeZone}
              isExpanded={check.id === expandedId}
              onExpand={setExpandedId}
            />
          )}
          emptyState={
            <EmptyChecks
              day={day}
              isFiltered={Boolean(search.term) || filter !== 'all'}
              isAllDates={isAllDates}
              onClear={clearSearch}
              onSearchAllDates={() => {
                search.open();
                changeFilters({ isAllDates: true });
              }}
            />
          }
        />
      </SwipeArea>
    </AdminTabScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
