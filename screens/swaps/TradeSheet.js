import { SwapShiftCard } from './SwapShiftCard';
import { getErrorMessage } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { formatMoney } from '../../domain/format';
import { toProposedShift } from '../../services/swapShifts.service';
import { useAcceptOffer } from '../../services/swaps.service';
import { RestWarnings } from '../roster/RestWarnings';

function describePayDifference(cents) {
  if (cents === 0) return 'You’d earn about the same.';
  return `You’d earn about ${formatMoney(Math.abs(cents))} ${cents > 0 ? 'more' : 'less'}.`;
}

/** Compares the two sides of a trade before it is proposed. */
export function TradeSheet({ swap, offeredPay, returnEntry, onProposed, onClose }) {
  const acceptOffer = useAcceptOffer();
  const { shift: returnShift, pay: returnPay } = returnEntry;
  return (
    <Sheet title="Propose this trade?" onClose={onClose}>
      <Section title="You get">
        <SwapShiftCard shift={swap.shift} pay={offeredPay} />
      </Section>
      <Section title="You give">
        <SwapShiftCard shift={returnShift} pay={returnPay} />
      </Section>
      <RestWarnings shift={toProposedShift(swap.shift)} ignoredShiftId={returnShift.id} />
      <AppText color="secondary">
        {describePayDifference(offeredPay.total_cents - returnPay.total_cents)} It goes ahead if{' '}
        {swap.offerer_display_name} agrees and the depot admin approves.
      </AppText>
      {acceptOffer.isError && <Banner color="error" message={getErrorMessage(acceptOffer.error)} />}
      <Button
        label="Propose trade"
        isLoading={acceptOffer.isPending}
        onPress={() => acceptOffer.mutate({ swap, returnShift }, { onSuccess: onProposed })}
      />
    </Sheet>
  );
}
