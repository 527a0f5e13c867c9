import { useState } from 'react';

import { AdminList } from './AdminList';
import { AdminTabScreen } from './AdminTabScreen';
import { SearchBox } from './SearchBox';
import { FaultGroupCard } from './faults/FaultGroupCard';
import { useSearch } from './useSearch';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFaultGroups } from '../../services/admin.service';

const LIST_OPTIONS = [
  { value: 'unresolved', label: 'To fix' },
  { value: 'resolved', label: 'Resolved' },
];

const EMPTY_STATES = {
  unresolved: {
    icon: 'checkmark-done-outline',
    color: 'success',
    title: 'No faults to fix',
    message: 'When a driver fails an item in a bus check, it shows here and you’re notified.',
  },
  resolved: {
    icon: 'time-outline',
    title: 'No resolved faults',
    message: 'Faults that you mark as resolved show here.',
  },
  search: {
    icon: 'search-outline',
    title: 'No faults match',
    message: 'Check the fleet number, or look in the other list.',
  },
};

export function FaultsScreen({ navigation }) {
  const [listName, setListName] = useState('unresolved');
  const search = useSearch();
  const query = useFaultGroups({ is_resolved: listName === 'resolved', search: search.term });
  return (
    <AdminTabScreen title="Faults" search={search}>
      <AdminList
        query={query}
        scrollKey={search.isOpen}
        header={
          <>
            {search.isOpen && <SearchBox label="Fleet number" search={search} />}
            <SegmentedControl options={LIST_OPTIONS} value={listName} onChange={setListName} />
          </>
        }
        renderItem={({ item: group }) => (
          <FaultGroupCard
            group={group}
            onPress={() => navigation.navigate('FaultDetail', { group })}
          />
        )}
        emptyState={<EmptyState {...EMPTY_STATES[search.term ? 'search' : listName]} />}
      />
    </AdminTabScreen>
  );
}
