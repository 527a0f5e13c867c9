import { useState } from 'react';

import { FitLine, SwapNotices } from './SwapParts';
import { SwapQueryState } from './SwapQueryState';
import { SwapShiftCard } from './SwapShiftCard';
import { TradeSheet } from './TradeSheet';
import { UpcomingShiftList } from './UpcomingShiftList';
import { AppText } from '../../components/AppText';
import { LoadingState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { addDays } from '../../domain/calendar';
import { useSwapAssessment } from '../../services/swapShifts.service';
import { useCanStartSwap, useSwap } from '../../services/swaps.service';

export function PickTradeShiftScreen({ navigation, route }) {
  const { swapId } = route.params;
  const query = useSwap(swapId);
  return (
    <Screen title="Trade for mine" isScrollable={false}>
      <SwapQueryState query={query}>
        {(swap) => (
          <TradeChoices swap={swap} onProposed={() => navigation.popTo('SwapDetail', { swapId })} />
        )}
      </SwapQueryState>
    </Screen>
  );
}

function TradeChoices({ swap, onProposed }) {
  const assessment = useSwapAssessment(swap.shift);
  const canStartSwap = useCanStartSwap();
  const [selectedEntry, setSelectedEntry] = useState(null);
  if (!assessment) return <LoadingState />;

  const { pay, fit } = assessment;
  return (
    <>
      <UpcomingShiftList
        lastDate={addDays(swap.shift.date, 7)}
        shiftIds={fit.overlappingShiftIds}
        disabled={!canStartSwap}
        onSelect={setSelectedEntry}
        header={
          <>
            <SwapNotices />
            <Section title="You would work">
              <SwapShiftCard shift={swap.shift} pay={pay}>
                <FitLine fit={fit} />
              </SwapShiftCard>
            </Section>
            <Section title={`${swap.offerer_display_name} would work`}>
              <AppText color="secondary">
                {fit.kind === 'overlap'
                  ? 'You can’t work both, so this is the shift to trade.'
                  : 'Choose one of your shifts.'}
              </AppText>
            </Section>
          </>
        }
      />
      {selectedEntry && (
        <TradeSheet
          swap={swap}
          offeredPay={pay}
          returnEntry={selectedEntry}
          onProposed={onProposed}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </>
  );
}
