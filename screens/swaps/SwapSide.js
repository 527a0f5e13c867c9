import { FitLine } from './SwapParts';
import { SwapShiftCard } from './SwapShiftCard';
import { Section } from '../../components/Section';
import { getDriverName, isSwapUndecided } from '../../domain/swapStatus';
import { toProposedShift, useSwapAssessment } from '../../services/swapShifts.service';
import { RestWarnings } from '../roster/RestWarnings';

/** The shift that the driver in `role`, `offerer` or `taker`, gives away. */
export function SwapSide({ swap, role }) {
  const shift = role === 'offerer' ? swap.shift : swap.return_shift;
  const isViewerGiving = swap.viewer_role === role;
  const isRelevantToViewer = swap.viewer_role !== null || swap.status === 'open';
  const assessment = useSwapAssessment(shift, swap.given_shift_id);
  const pay = isRelevantToViewer && assessment?.pay;
  const fit = isRelevantToViewer && !isViewerGiving && isSwapUndecided(swap) && assessment?.fit;
  return (
    <Section title={isViewerGiving ? 'Your shift' : `${getDriverName(swap, role)}’s shift`}>
      <SwapShiftCard shift={shift} pay={pay}>
        {fit && <FitLine fit={fit} />}
      </SwapShiftCard>
      {fit?.kind === 'rest' && (
        <RestWarnings shift={toProposedShift(shift)} ignoredShiftId={swap.given_shift_id} />
      )}
    </Section>
  );
}
