import groupBy from 'lodash/groupBy';

import { RateHistory } from './RateHistory';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Column, Row } from '../../../components/Stack';
import { formatRate } from '../../../domain/format';
import {
  RATE_GROUP_LABELS,
  formatRateValue,
  listApplicableFields,
} from '../../../domain/rateFields';
import { findBaseRateSource } from '../../../domain/rateHistory';
import { findRateTable } from '../../../domain/rates';
import { useToday } from '../../../hooks/useNow';
import { useSettings } from '../../../services/profile.service';

export function RatesScreen({ navigation }) {
  const { rateTables } = useSettings();
  const rateTable = findRateTable(rateTables, useToday());
  const openForm = (params) => navigation.navigate('RateForm', params);

  if (!rateTable) {
    return (
      <Screen title="Rates">
        <EmptyState
          icon="cash-outline"
          title="No rates yet"
          message="Add your hourly rate to get pay estimates."
        >
          <Button label="Add rates" onPress={() => openForm()} />
        </EmptyState>
      </Screen>
    );
  }

  const listedFields = listApplicableFields(rateTable).filter(({ type }) => type !== 'hourly_rate');
  return (
    <Screen
      title="Rates"
      footer={<Button label="Add a pay rise or change" onPress={() => openForm()} />}
    >
      <Card variant="highlight">
        <Row justify="space-between" isWrapping>
          <Column gap="none">
            <AppText variant="secondary" color="highlightText">
              Base hourly rate
            </AppText>
            <AppText variant="figure">{formatRate(rateTable.base_rate_millicents)}</AppText>
          </Column>
          <Button
            variant="outline"
            label="Fix a mistake"
            onPress={() => openForm({ rateTableId: findBaseRateSource(rateTables, rateTable).id })}
          />
        </Row>
      </Card>
      {Object.entries(groupBy(listedFields, 'group')).map(([group, fields]) => (
        <Section key={group} title={RATE_GROUP_LABELS[group]}>
          <ListCard>
            {fields.map((field) => (
              <ListRow
                key={field.name}
                title={field.label}
                value={formatRateValue(field, rateTable)}
                onPress={() => openForm({ focusField: field.name })}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <RateHistory
        rateTables={rateTables}
        currentId={rateTable.id}
        onOpen={(row) => openForm({ rateTableId: row.id })}
      />
      <AppText variant="secondary">
        Dutyline’s starting rates are only a guide. Check them against your agreement or payslip.
      </AppText>
    </Screen>
  );
}
