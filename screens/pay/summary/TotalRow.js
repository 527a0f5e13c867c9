import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { formatMoney } from '../../../domain/format';

export function TotalRow({ cents }) {
  return (
    <ListRow
      accessible
      aria-label={`Total: ${formatMoney(cents)}`}
      title="Total"
      accessory={
        <AppText variant="heading" color="accent">
          {formatMoney(cents)}
        </AppText>
      }
    />
  );
}
