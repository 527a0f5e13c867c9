import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { QueryState } from '../../../components/QueryState';
import { parseDate } from '../../../domain/calendar';
import { formatDateRange, formatMoney } from '../../../domain/format';
import { sumTotalCents } from '../../../domain/payItems';
import { getPeriodUnit, listPeriodPage } from '../../../domain/payPeriods';
import { usePayHistory } from '../../../services/pay.service';
import { colors, spacing, typography } from '../../../styles/theme';

const BAR_COUNT = 8;
const CHART_HEIGHT = 150;
// Keeps a period without pay visible.
const MIN_BAR_HEIGHT = 3;

const CHART_THEME = {
  background: colors.card,
  plotBackground: colors.card,
  mutedText: colors.secondary,
  typography: {
    fontFamily: Platform.select({ ios: 'System', default: 'sans-serif' }),
    axisLabelSize: typography.label.fontSize,
  },
};

/** Charts the gross estimate of the periods around `date`. Tapping a bar selects its period. */
export function PayChart({ cycle, date, today, onSelect }) {
  const periods = listPeriodPage({ cycle, date, today, pageSize: BAR_COUNT });
  const query = usePayHistory(periods, { enabled: useIsFocused() });
  const range = { from: periods[0].from, to: periods.at(-1).to };
  const isLatestPage = range.from <= today && today <= range.to;
  const hasNoPay = query.data?.every((period) => period.items.length === 0);

  if (hasNoPay) return null;
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {isLatestPage
          ? `Last ${BAR_COUNT} ${getPeriodUnit(cycle)}s`
          : formatDateRange(range, today)}
      </AppText>
      <QueryState query={query}>
        {(history) => <PayBars history={history} date={date} onSelect={onSelect} />}
      </QueryState>
    </Card>
  );
}

function PayBars({ history, date, onSelect }) {
  const { width: windowWidth } = useWindowDimensions();
  const bars = history.map(({ from, to, items }) => ({
    from,
    to,
    label: parseDate(from).format('D/M'),
    cents: sumTotalCents(items),
  }));

  function renderBar({ bar, radius }) {
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const isSelected = bar.raw.from <= date && date <= bar.raw.to;
    return (
      <Rect
        x={bar.x}
        y={bar.baselineY - height}
        width={bar.width}
        height={height}
        rx={radius}
        fill={isSelected ? colors.accent : colors.muted}
      />
    );
  }

  return (
    <BarChart
      data={bars}
      xKey="label"
      yKey="cents"
      width={windowWidth - 2 * spacing.lg}
      height={CHART_HEIGHT}
      theme={CHART_THEME}
      yDomain={{ includeZero: true }}
      barWidthRatio={0.92}
      labelStrategy="show"
      showHorizontalGridLines={false}
      showYAxisLabels={false}
      // The chart reserves room for the y labels' text even when they are hidden.
      formatYLabel={() => ''}
      renderBar={renderBar}
      selectionAnimation={false}
      interaction={{ mode: 'tap', onSelect: ({ raw }) => onSelect(raw.from) }}
      accessibilityLabel={bars
        .map((bar) => `${formatDateRange(bar)}: ${formatMoney(bar.cents)}`)
        .join('. ')}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingBottom: spacing.xs },
  title: { paddingHorizontal: spacing.lg },
});
