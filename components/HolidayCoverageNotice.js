import { Banner } from './Banner';
import { isDateCovered } from '../domain/holidays';
import { useHolidayCalendar } from '../services/holidays.service';

/** Warns when the holiday list does not cover `date`. */
export function HolidayCoverageNotice({ date }) {
  const coverage = useHolidayCalendar().data?.coverage;
  if (!coverage || isDateCovered(coverage, date)) return null;
  return (
    <Banner
      color="warning"
      message={`Public holidays are only listed for ${coverage.firstYear} to ${coverage.lastYear}. Holiday pay isn’t counted here unless you add the day in Settings.`}
    />
  );
}
