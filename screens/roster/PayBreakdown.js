import sortBy from 'lodash/sortBy';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import { SyncMark } from '../../components/SyncMark';
import {
  formatDuration,
  formatInterval,
  formatMoney,
  formatMultiplier,
  formatRate,
} from '../../domain/format';
import {
  CATEGORY_LABELS,
  getCategoryMultiplier,
  listAutomaticAllowances,
  priceOvertimeEntry,
} from '../../domain/pay';
import { AUTOMATIC_ALLOWANCE_LABELS, joinDetails } from '../../domain/scheduleText';
import { spacing } from '../../styles/theme';

const describeRate = (minutes, multiplier) =>
  `${formatDuration(minutes)} × ${formatMultiplier(multiplier)}`;

/** Every amount that makes up the shift's estimate. `onOpenSheet(name, record)` edits one. */
export function PayBreakdown({ entry, onOpenSheet }) {
  const { shift, pay, overtimeEntries, allowances } = entry;
  const { rateTable } = entry.day;
  return (
    <ListCard>
      {pay.segments.map((segment) => (
        <ListRow
          key={segment.start}
          title={CATEGORY_LABELS[segment.category]}
          subtitle={joinDetails(
            formatInterval(segment),
            describeRate(segment.minutes, getCategoryMultiplier(segment.category, rateTable)),
          )}
          value={formatMoney(segment.amount_cents)}
        />
      ))}
      {sortBy(overtimeEntries, 'multiplier').map((record) => (
        <ListRow
          key={record.id}
          title="Overtime"
          subtitle={joinDetails(describeRate(record.minutes, record.multiplier), record.note)}
          value={formatMoney(priceOvertimeEntry(record, rateTable))}
          accessory={<SyncMark record={record} />}
          onPress={() => onOpenSheet('overtime', record)}
        />
      ))}
      {listAutomaticAllowances(shift, rateTable).map((allowance) => (
        <AutomaticAllowanceRow
          key={`${allowance.kind} ${allowance.break_index}`}
          allowance={allowance}
          onPress={() => onOpenSheet('automaticAllowance', allowance)}
        />
      ))}
      {sortBy(allowances, 'name').map((record) => (
        <ListRow
          key={record.id}
          title={record.name}
          value={formatMoney(record.amount_cents)}
          accessory={<SyncMark record={record} />}
          onPress={() => onOpenSheet('allowance', record)}
        />
      ))}
      <EstimateRow totalCents={pay.total_cents} rateTable={rateTable} />
    </ListCard>
  );
}

function AutomaticAllowanceRow({ allowance: { kind, amount_cents, is_removed }, onPress }) {
  const title = AUTOMATIC_ALLOWANCE_LABELS[kind];
  if (is_removed)
    return <ListRow title={title} color="secondary" value="Removed" onPress={onPress} />;
  if (amount_cents !== null)
    return <ListRow title={title} value={formatMoney(amount_cents)} onPress={onPress} />;
  const prompt = (
    <AppText variant="strong" color="accent">
      Set amount
    </AppText>
  );
  return <ListRow title={title} accessory={prompt} onPress={onPress} />;
}

function EstimateRow({ totalCents, rateTable }) {
  const amount = formatMoney(totalCents);
  return (
    <Row accessible aria-label={`Estimate: ${amount}, indicative only`} style={styles.estimate}>
      <Column gap="none" isFlexible>
        <AppText variant="strong">Estimate</AppText>
        <AppText variant="secondary">
          Indicative only, at {formatRate(rateTable.base_rate_millicents)} an hour
        </AppText>
      </Column>
      <AppText variant="title" color="accent">
        {amount}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  estimate: { paddingVertical: spacing.sm },
});
