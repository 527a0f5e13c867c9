import { StyleSheet } from 'react-native';

import { CheckResultChip } from './CheckCard';
import { FaultStatusChip } from './FaultStatusChip';
import { CHECK_ITEM_ICONS } from './checkIcons';
import { AppText } from '../../components/AppText';
import { Card, ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import {
  CHECK_ITEMS,
  CHECK_ITEM_LABELS,
  CHECK_KIND_LABELS,
  listFailedItems,
} from '../../domain/checks';
import { spacing } from '../../styles/theme';
import { PhotoSection, TextSection } from '../log/ReportSections';
import { useFormatInstant } from '../log/useFormatInstant';

/** A submitted check, for its driver or an admin. `children` follow the summary. */
export function CheckDetails({ check, faults, children }) {
  const formatInstant = useFormatInstant();
  const failedItems = listFailedItems(check.items);
  return (
    <>
      <Card variant="highlight">
        <AppText variant="secondary" color="highlightText">
          {CHECK_KIND_LABELS[check.kind]} · {formatInstant(check.created_at)}
        </AppText>
        <Row justify="space-between" isWrapping>
          <AppText variant="figure">Bus {check.bus_no}</AppText>
          <CheckResultChip items={check.items} />
        </Row>
      </Card>
      {children}
      {failedItems.length > 0 && (
        <Section title="Faults">
          {failedItems.map((item) => (
            <FaultCard key={item} item={item} fault={faults.find((fault) => fault.item === item)} />
          ))}
        </Section>
      )}
      <TextSection title="Note" text={check.note} />
      <PhotoSection photoIds={check.photo_ids} />
      <Section title="Checklist">
        <ListCard>
          {CHECK_ITEMS.map((item) => (
            <ResultRow key={item} item={item} hasPassed={check.items[item] === 'pass'} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

function FaultCard({ item, fault }) {
  const formatInstant = useFormatInstant();
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <AppText variant="strong">{CHECK_ITEM_LABELS[item]}</AppText>
        {fault && <FaultStatusChip status={fault.status} />}
      </Row>
      {Boolean(fault?.admin_note) && <AppText selectable>{fault.admin_note}</AppText>}
      <AppText variant="secondary">
        {fault?.updated_at
          ? `Depot admin · ${formatInstant(fault.updated_at)}`
          : 'No update from the depot admin yet'}
      </AppText>
    </Card>
  );
}

function ResultRow({ item, hasPassed }) {
  const color = hasPassed ? 'success' : 'error';
  return (
    <Row accessible style={styles.row}>
      <Icon name={CHECK_ITEM_ICONS[item]} color="secondary" />
      <AppText style={styles.label}>{CHECK_ITEM_LABELS[item]}</AppText>
      <AppText variant="strong" color={color}>
        {hasPassed ? 'Pass' : 'Fail'}
      </AppText>
      <Icon name={hasPassed ? 'checkmark' : 'close'} size={18} color={color} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  label: { flex: 1 },
});
