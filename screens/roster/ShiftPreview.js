import { useFormikContext } from 'formik';
import sumBy from 'lodash/sumBy';

import { EstimateCard } from './EstimateCard';
import { IconText } from './IconText';
import { RestWarningCard, useRestSettings } from './RestWarnings';
import { NightSignOnNote } from './ShiftCard';
import { Banner } from '../../components/Banner';
import { getDatePart } from '../../domain/calendar';
import { formatCount, formatDate, formatShiftTimes } from '../../domain/format';
import { findProposalWarnings, getNeighbourRange } from '../../domain/restLimits';
import { listWorkedShifts } from '../../domain/schedule';
import { doesCrossMidnight } from '../../domain/scheduleText';
import { findShiftConflict, proposeShifts } from '../../domain/shiftChanges';
import { useSchedule } from '../../services/schedule.service';

/** Shows what working `duty` on `dates` would pay and do to rest. `entry` is the one being edited. */
export function ShiftPreview({ duty, dates, entry }) {
  const { status, isSubmitting } = useFormikContext();
  const settings = useRestSettings();
  const range = getNeighbourRange({ from: dates[0], to: dates.at(-1) });
  const { data: days } = useSchedule(range, { placeholderData: undefined });
  if (!duty || !days) return null;

  const proposedShifts = proposeShifts({ duty, dates, entry, days });
  const conflict = proposedShifts.map((shift) => findShiftConflict(shift, days)).find(Boolean);
  if (conflict) {
    // A refused submit shows the same message, and a successful one conflicts with itself.
    return conflict === status || isSubmitting ? null : <Banner color="error" message={conflict} />;
  }

  const [firstShift] = proposedShifts;
  const shifts = listWorkedShifts(days);
  return (
    <>
      <EstimateCard
        title={dates.length > 1 ? formatCount(dates.length, 'shift') : formatShiftTimes(firstShift)}
        minutes={sumBy(proposedShifts, (shift) => shift.pay.paid_minutes + shift.overtime_minutes)}
        amountCents={sumBy(proposedShifts, (shift) => shift.pay.total_cents)}
      >
        <NightSignOnNote shift={firstShift} />
        {doesCrossMidnight(firstShift) && (
          <IconText icon="moon-outline" color="highlightText">
            Signs off the next day, {formatDate(getDatePart(firstShift.sign_off))}
          </IconText>
        )}
      </EstimateCard>
      <RestWarningCard warnings={findProposalWarnings({ shifts, proposedShifts, ...settings })} />
    </>
  );
}
