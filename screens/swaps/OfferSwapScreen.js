import { ShiftSwapSection } from './ShiftSwapSection';
import { SwapNotices } from './SwapParts';
import { SwapShiftCard } from './SwapShiftCard';
import { getErrorMessage } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { isEntrySwappable } from '../../domain/swapFit';
import { useNow } from '../../hooks/useNow';
import { useShiftEntry } from '../../services/shifts.service';
import { useCanStartSwap, useOfferShift, useSwapSummary } from '../../services/swaps.service';

const OFFER_FLOW_ROUTES = ['PickOfferShift', 'OfferSwap'];

export function OfferSwapScreen({ navigation, route }) {
  const query = useShiftEntry(route.params);
  const now = useNow();
  const offerShift = useOfferShift();
  const canStartSwap = useCanStartSwap();
  const swappedShiftIds = useSwapSummary().data?.given_shift_ids ?? [];
  const isSwappable = isEntrySwappable(query.data, now);
  const isInSwap = swappedShiftIds.includes(route.params.shiftId);

  /** Replaces the offer flow, so that Back returns to where it started. */
  function showSwap(swap) {
    const routes = navigation
      .getState()
      .routes.filter(({ name }) => !OFFER_FLOW_ROUTES.includes(name))
      .concat({ name: 'SwapDetail', params: { swapId: swap.id } });
    navigation.reset({ index: routes.length - 1, routes });
  }

  const footer = isSwappable && !isInSwap && (
    <>
      {offerShift.isError && <Banner color="error" message={getErrorMessage(offerShift.error)} />}
      <Button
        label="Offer to the depot"
        disabled={!canStartSwap}
        isLoading={offerShift.isPending}
        onPress={() => offerShift.mutate(query.data.shift, { onSuccess: showSwap })}
      />
    </>
  );

  return (
    <Screen title="Offer a swap" footer={footer}>
      <QueryState query={query}>
        {(entry) =>
          isSwappable ? (
            <>
              <SwapNotices />
              <SwapShiftCard shift={entry.shift} pay={entry.pay} />
              {isInSwap ? <ShiftSwapSection shift={entry.shift} /> : <OfferTerms />}
            </>
          ) : (
            <EmptyState
              icon="swap-horizontal"
              title="This shift can’t be offered"
              message="You can only offer a shift that you’re working and that hasn’t started."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function OfferTerms() {
  return (
    <Section
      title="What happens next"
      footnote="The offer ends at sign-on, or if you change the shift."
    >
      <ListCard>
        <ListRow
          icon="people-outline"
          title="Your depot sees the offer"
          subtitle="The times, breaks and routes, with your first name and initial. Never your pay."
        />
        <ListRow
          icon="swap-horizontal"
          title="A driver takes it"
          subtitle="Or they propose a trade, which you can agree to or refuse."
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="The depot admin approves"
          subtitle="It’s your shift until then."
        />
      </ListCard>
    </Section>
  );
}
