import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EarnedTiles } from './EarnedTiles';
import { EmptyPeriod } from './EmptyPeriod';
import { PayItemList, getPayItemRoute } from './PayItemList';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProportionBar } from '../../../components/ProportionBar';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { formatDuration, formatMoney } from '../../../domain/format';
import { listPayItems } from '../../../domain/payItems';
import { sumSchedule } from '../../../domain/schedule';
import { TOUCH_TARGET, colors, radius, spacing } from '../../../styles/theme';

// `field` and `minutesField` name values of both `sumSchedule` and a pay item.
const PARTS = [
  {
    label: 'Ordinary',
    color: 'highlightText',
    field: 'ordinary_cents',
    minutesField: 'paid_minutes',
  },
  { label: 'Penalties', color: 'accent', field: 'penalty_cents' },
  {
    label: 'Overtime',
    color: 'warning',
    field: 'overtime_cents',
    minutesField: 'overtime_minutes',
  },
  { label: 'Allowances', color: 'success', field: 'allowance_cents' },
];
const LEAVE_PART = {
  label: 'Leave',
  color: 'late',
  field: 'leave_cents',
  minutesField: 'leave_minutes',
};

/** The gross estimate of `days` and its parts. A part opens the shifts behind it. */
export function GrossCard({ days, unit }) {
  const navigation = useNavigation();
  const [openPart, setOpenPart] = useState(null);
  const totals = sumSchedule(days);
  const items = listPayItems(days);
  const parts = totals.leave_cents > 0 ? [...PARTS, LEAVE_PART] : PARTS;

  function openItem(item) {
    setOpenPart(null);
    navigation.navigate(...getPayItemRoute(item));
  }

  if (items.length === 0) return <EmptyPeriod unit={unit} />;
  return (
    <Column>
      <Card variant="highlight" style={styles.card}>
        <Column
          gap="none"
          accessible
          aria-label={`Gross estimate: ${formatMoney(totals.total_cents)} for ${formatDuration(totals.total_minutes)}`}
        >
          <AppText variant="secondary" color="highlightText">
            Gross estimate · {formatDuration(totals.total_minutes)}
          </AppText>
          <AppText variant="figure">{formatMoney(totals.total_cents)}</AppText>
        </Column>
        {totals.total_cents > 0 && (
          <ProportionBar
            parts={parts.map(({ field, color }) => ({ weight: totals[field], color }))}
          />
        )}
        <View>
          {parts.map((part) => (
            <PartRow
              key={part.field}
              part={part}
              totals={totals}
              onPress={() => setOpenPart(part)}
            />
          ))}
        </View>
      </Card>
      <EarnedTiles items={items} />
      {openPart && (
        <Sheet title={openPart.label} onClose={() => setOpenPart(null)}>
          <PayItemList
            items={items.filter((item) => item[openPart.field] > 0)}
            field={openPart.field}
            minutesField={openPart.minutesField}
            onOpen={openItem}
          />
        </Sheet>
      )}
    </Column>
  );
}

function PartRow({ part, totals, onPress }) {
  const cents = totals[part.field];
  const minutes = totals[part.minutesField];
  const duration = minutes > 0 ? formatDuration(minutes) : null;
  const Container = cents > 0 ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={[part.label, duration, formatMoney(cents)].filter(Boolean).join(', ')}
      onPress={cents > 0 ? onPress : undefined}
      style={styles.row}
    >
      <View style={[styles.dot, { backgroundColor: colors[part.color] }]} />
      <View style={styles.label}>
        <AppText>{part.label}</AppText>
        {duration && (
          <AppText variant="secondary" color="highlightText">
            {duration}
          </AppText>
        )}
      </View>
      <AppText style={styles.amount}>{formatMoney(cents)}</AppText>
      <Icon
        name="chevron-forward"
        size={16}
        color="highlightText"
        style={cents === 0 && styles.hidden}
      />
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  amount: { flexShrink: 0 },
  hidden: { opacity: 0 },
});
