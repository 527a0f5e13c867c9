import { SwapStatusCard } from './SwapCards';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { useSwapList } from '../../services/swaps.service';

/** Shows the latest swap that offered, traded or brought in `shift`. */
export function ShiftSwapSection({ shift }) {
  const query = useSwapList('mine', { shift_id: shift.id });
  const swap = query.data?.[0];
  const wasSwapped = shift.status === 'swapped_out' || shift.source === 'swap';
  if (!swap && !(wasSwapped && query.isError)) return null;
  return (
    <Section title="Swap">
      {swap ? (
        <SwapStatusCard swap={swap} />
      ) : (
        <AppText color="secondary">The details of this swap need a connection.</AppText>
      )}
    </Section>
  );
}
