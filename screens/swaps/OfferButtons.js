import { useNavigation } from '@react-navigation/native';

import { RowButton } from './SwapParts';
import { Row } from '../../components/Stack';
import { useFeedback } from '../../context/FeedbackContext';
import { canTakeShift, canTradeShift } from '../../domain/swapFit';
import { formatSwapShift } from '../../domain/swapStatus';
import { useAcceptOffer, useCanStartSwap } from '../../services/swaps.service';

/** The ways to accept another driver's open offer that `fit` allows. */
export function OfferButtons({ swap, fit }) {
  const navigation = useNavigation();
  const { confirm, showError } = useFeedback();
  const acceptOffer = useAcceptOffer();
  const isDisabled = !useCanStartSwap() || acceptOffer.isPending;

  async function handleTake() {
    const restAdvice = fit.kind === 'rest' ? `\n${fit.message}` : '';
    const isConfirmed = await confirm({
      title: 'Take this shift?',
      message: `${formatSwapShift(swap.shift)}${restAdvice}\n\nIt joins your roster once the depot admin approves.`,
      confirmLabel: 'Take it',
    });
    if (!isConfirmed) return;
    try {
      await acceptOffer.mutateAsync({ swap });
      navigation.navigate('SwapDetail', { swapId: swap.id });
    } catch (error) {
      showError(error);
    }
  }

  if (!canTradeShift(fit)) return null;
  return (
    <Row align="stretch">
      {canTakeShift(fit) && (
        <RowButton
          label="Take shift"
          onPress={handleTake}
          isLoading={acceptOffer.isPending}
          disabled={isDisabled}
        />
      )}
      <RowButton
        variant="outline"
        label="Trade for mine"
        onPress={() => navigation.navigate('PickTradeShift', { swapId: swap.id })}
        disabled={isDisabled}
      />
    </Row>
  );
}
