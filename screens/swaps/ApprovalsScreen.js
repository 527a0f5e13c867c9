import { useState } from 'react';

import { ApprovalCard, SwapStatusCard } from './SwapCards';
import { SwapOfflineBanner } from './SwapParts';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSwapList } from '../../services/swaps.service';
import { DepotButton } from '../admin/DepotButton';

const LIST_OPTIONS = [
  { value: 'pending', label: 'Waiting' },
  { value: 'history', label: 'History' },
];

const LISTS = {
  pending: {
    renderItem: ({ item }) => <ApprovalCard swap={item} />,
    emptyState: (
      <EmptyState
        icon="checkmark-done-outline"
        color="success"
        title="No swaps to approve"
        message="When two drivers agree on a swap, it shows here and you’re notified."
      />
    ),
  },
  history: {
    renderItem: ({ item }) => <SwapStatusCard swap={item} />,
    emptyState: (
      <EmptyState
        icon="time-outline"
        title="No past swaps"
        message="Swaps that were approved, declined or called off show here."
      />
    ),
  },
};

export function ApprovalsScreen() {
  const [listName, setListName] = useState('pending');
  const query = useSwapList(listName);
  return (
    <Screen title="Approvals" actions={<DepotButton />} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <>
            <SegmentedControl options={LIST_OPTIONS} value={listName} onChange={setListName} />
            <SwapOfflineBanner />
          </>
        }
        {...LISTS[listName]}
      />
    </Screen>
  );
}
