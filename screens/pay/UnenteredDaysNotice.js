import { Banner } from '../../components/Banner';
import { formatCount } from '../../domain/format';
import { countUnenteredDays } from '../../domain/payItems';

export function UnenteredDaysNotice({ days }) {
  const dayCount = countUnenteredDays(days);
  if (dayCount === 0) return null;
  return (
    <Banner
      color="warning"
      message={`This estimate leaves out ${formatCount(dayCount, 'day')} on a roster line you haven’t entered.`}
    />
  );
}
