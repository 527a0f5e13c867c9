import { useEffect } from 'react';

import { SwapDetailFooter } from './SwapDetailFooter';
import { SwapHistory } from './SwapHistory';
import { SwapOfflineBanner, SwapStatusChip } from './SwapParts';
import { SwapQueryState, isSwapUnavailable } from './SwapQueryState';
import { SwapSide } from './SwapSide';
import { AppText } from '../../components/AppText';
import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { useAccount } from '../../context/AccountContext';
import { describeSwapParties, describeSwapStatus } from '../../domain/swapStatus';
import { useSwap } from '../../services/swaps.service';

export function SwapDetailScreen({ route }) {
  const { sync } = useAccount();
  const query = useSwap(route.params.swapId);
  const swap = isSwapUnavailable(query) ? undefined : query.data;
  const hasMovedOwnShift = swap?.status === 'approved' && swap.viewer_role !== null;

  // Polling can see the approval before its notification starts a sync.
  useEffect(() => {
    if (hasMovedOwnShift) sync.synchronize();
  }, [hasMovedOwnShift, sync]);

  return (
    <Screen
      title={swap?.return_shift ? 'Trade' : 'Swap'}
      onRefresh={query.refetch}
      footer={swap && <SwapDetailFooter swap={swap} />}
    >
      <SwapQueryState query={query}>{() => <SwapDetails swap={swap} />}</SwapQueryState>
    </Screen>
  );
}

function SwapDetails({ swap }) {
  return (
    <>
      <SwapOfflineBanner />
      <Card variant="highlight">
        <Row>
          <SwapStatusChip status={swap.status} />
        </Row>
        <AppText variant="heading">{describeSwapParties(swap)}</AppText>
        <AppText color="highlightText">{describeSwapStatus(swap)}</AppText>
      </Card>
      <SwapSide swap={swap} role="offerer" />
      {swap.return_shift && <SwapSide swap={swap} role="taker" />}
      <SwapMembers members={[swap.offerer_member, swap.taker_member].filter(Boolean)} />
      <SwapHistory swap={swap} />
    </>
  );
}

/** The server sends members only to an admin, who needs their IDs for the operator's roster. */
function SwapMembers({ members }) {
  if (members.length === 0) return null;
  return (
    <Section title="Drivers">
      <ListCard>
        {members.map(({ name, employee_id }, index) => (
          <ListRow key={index} icon="person-outline" title={name} value={`ID ${employee_id}`} />
        ))}
      </ListCard>
    </Section>
  );
}
