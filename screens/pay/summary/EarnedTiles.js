import { Row } from '../../../components/Stack';
import { StatTile } from '../../../components/StatTile';
import { formatMoney } from '../../../domain/format';
import { splitByEarned, sumTotalCents } from '../../../domain/payItems';
import { useNow } from '../../../hooks/useNow';

/** Splits the gross into earned and still to work, until the last of `items` is over. */
export function EarnedTiles({ items }) {
  const { earned, remaining } = splitByEarned(items, useNow());
  if (remaining.length === 0) return null;
  return (
    <Row>
      <StatTile label="Earned so far" color="success" value={formatMoney(sumTotalCents(earned))} />
      <StatTile label="Still to work" value={formatMoney(sumTotalCents(remaining))} />
    </Row>
  );
}
