import { useNavigation } from '@react-navigation/native';

import { OfferButtons } from './OfferButtons';
import { SwapActionButtons } from './SwapActionButtons';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { isEntrySwappable } from '../../domain/swapFit';
import { listSwapActions } from '../../domain/swapStatus';
import { useNow } from '../../hooks/useNow';
import { useSettings } from '../../services/profile.service';
import { useShiftEntry } from '../../services/shifts.service';
import { useSwapAssessment } from '../../services/swapShifts.service';
import { useSwapSummary } from '../../services/swaps.service';

/** What the viewer can do next with `swap`. */
export function SwapDetailFooter({ swap }) {
  const { profile } = useSettings();
  const actions = listSwapActions(swap, { isAdmin: profile.role === 'admin' });
  if (actions.length > 0) return <SwapActionButtons swap={swap} actions={actions} />;
  if (swap.status === 'open') return <OpenOfferFooter swap={swap} />;
  if (swap.received_shift_id) return <ReceivedShiftButton shiftId={swap.received_shift_id} />;
  if (swap.viewer_role === 'offerer') return <OfferAgainButton shiftId={swap.given_shift_id} />;
  return null;
}

function OpenOfferFooter({ swap }) {
  const assessment = useSwapAssessment(swap.shift);
  return assessment ? <OfferButtons swap={swap} fit={assessment.fit} /> : null;
}

function ReceivedShiftButton({ shiftId }) {
  const navigation = useNavigation();
  const entry = useShiftEntry({ shiftId }).data;
  if (!entry) return null;
  return (
    <Button
      variant="outline"
      label="Open my new shift"
      onPress={() => navigation.navigate('ShiftDetail', { shiftId, date: entry.shift.date })}
    />
  );
}

function OfferAgainButton({ shiftId }) {
  const navigation = useNavigation();
  const now = useNow();
  const entry = useShiftEntry({ shiftId }).data;
  const summary = useSwapSummary().data;
  if (!isEntrySwappable(entry, now) || !summary) return null;
  if (summary.given_shift_ids.includes(shiftId)) {
    return <Banner message="This shift has a newer offer or swap, listed under Mine." />;
  }
  return (
    <Button
      label="Offer it again"
      onPress={() => navigation.replace('OfferSwap', { shiftId, date: entry.shift.date })}
    />
  );
}
