import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { OfferCard, SwapStatusCard } from './SwapCards';
import { SwapNotices } from './SwapParts';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDepot } from '../../services/depot.service';
import { useCanStartSwap, useSwapList, useSwapSummary } from '../../services/swaps.service';

const LISTS = {
  offers: {
    renderItem: ({ item }) => <OfferCard swap={item} />,
    emptyTitle: 'No shifts on offer',
    emptyMessage:
      'When a driver at your depot offers a shift, it shows here with what it would pay.',
  },
  mine: {
    renderItem: ({ item }) => <SwapStatusCard swap={item} />,
    emptyTitle: 'No swaps yet',
    emptyMessage: 'Shifts that you offer or take show here, with where each one is up to.',
  },
};

export function SwapsScreen() {
  const navigation = useNavigation();
  const [listName, setListName] = useState('offers');
  const query = useSwapList(listName);
  const summaryQuery = useSwapSummary();
  const depotQuery = useDepot();
  const canStartSwap = useCanStartSwap();
  const { renderItem, emptyTitle, emptyMessage } = LISTS[listName];
  const swapCount = summaryQuery.data?.swap_count;
  const isDisabledAtDepot = depotQuery.data !== undefined && !depotQuery.data?.has_admin;
  const offerButtonProps = {
    label: 'Offer a shift',
    disabled: !canStartSwap,
    onPress: () => navigation.navigate('PickOfferShift'),
  };

  return (
    <Screen
      title="Swaps"
      isScrollable={false}
      actions={<IconButton icon="add" size={28} {...offerButtonProps} />}
    >
      <PagedList
        query={query}
        renderItem={renderItem}
        onRefresh={() =>
          Promise.all([query.refetch(), summaryQuery.refetch(), depotQuery.refetch()])
        }
        header={
          <>
            <SegmentedControl
              options={[
                { value: 'offers', label: 'At the depot' },
                { value: 'mine', label: swapCount ? `Mine · ${swapCount}` : 'Mine' },
              ]}
              value={listName}
              onChange={setListName}
            />
            <SwapNotices />
          </>
        }
        emptyState={
          isDisabledAtDepot ? (
            <EmptyState
              icon="swap-horizontal"
              title="Swaps are off for now"
              message="A depot admin has to approve each swap."
            />
          ) : (
            <EmptyState icon="swap-horizontal" title={emptyTitle} message={emptyMessage}>
              <Button {...offerButtonProps} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
