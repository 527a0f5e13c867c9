import { StyleSheet } from 'react-native';

import { PossibleCauses } from './PossibleCauses';
import { AppText } from '../../../components/AppText';
import { Card, ListCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Column, Row } from '../../../components/Stack';
import { formatDuration, formatMoney } from '../../../domain/format';
import { formatPayslipGap, isWithinRounding } from '../../../domain/payslips';
import { spacing } from '../../../styles/theme';

const LINE_LABELS = {
  hours: 'Hours paid',
  overtime: 'Overtime',
  allowances: 'Allowances',
  remainder: 'All other pay',
  gross: 'Gross pay',
};

export function PayslipComparison({ gapCents, lines, causes }) {
  const grossLine = lines.find(({ name }) => name === 'gross');
  const isMatch = isWithinRounding(gapCents);
  const color = isMatch ? 'success' : 'warning';
  return (
    <>
      <Card variant="highlight">
        <Column gap="none">
          <AppText variant="secondary" color="highlightText">
            Gross pay on your payslip
          </AppText>
          <AppText variant="figure">{formatMoney(grossLine.payslip)}</AppText>
        </Column>
        <Row>
          <Icon name={isMatch ? 'checkmark-circle' : 'information-circle'} color={color} />
          <AppText variant="strong" color={color}>
            {formatPayslipGap(gapCents)}
          </AppText>
        </Row>
      </Card>
      {!isMatch && <PossibleCauses causes={causes} isPayslipLower={gapCents < 0} />}
      <Section
        title="Line by line"
        footnote="The estimate is indicative only, and may not follow every rule of your agreement. If a difference isn’t clear, ask payroll."
      >
        <ListCard>
          {lines.map((line) => (
            <ComparisonRow key={line.name} line={line} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

function ComparisonRow({ line: { name, payslip, estimate, difference } }) {
  const format = name === 'hours' ? formatDuration : formatMoney;
  const direction = difference < 0 ? 'less' : 'more';
  return (
    <Column gap="none" accessible style={styles.row}>
      <Row justify="space-between">
        <AppText>{LINE_LABELS[name]}</AppText>
        <AppText variant="strong" align="right" color={difference === 0 ? 'success' : 'warning'}>
          {difference === 0 ? 'Same' : `${format(Math.abs(difference))} ${direction}`}
        </AppText>
      </Row>
      <Row gap="none" isWrapping style={styles.figures}>
        <AppText variant="secondary">Payslip {format(payslip)}</AppText>
        <AppText variant="secondary">Estimate {format(estimate)}</AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  figures: { columnGap: spacing.lg },
});
