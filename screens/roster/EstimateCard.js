import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { formatDuration, formatMoney } from '../../domain/format';

/** What a form's values would pay. */
export function EstimateCard({ title, minutes, amountCents, children }) {
  return (
    <Card variant="highlight">
      <Row>
        <Column gap="none" isFlexible>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="secondary" color="highlightText">
            {minutes > 0 ? `${formatDuration(minutes)} paid · Indicative only` : 'No paid hours'}
          </AppText>
        </Column>
        <AppText variant="title" color="accent">
          {formatMoney(amountCents)}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}
