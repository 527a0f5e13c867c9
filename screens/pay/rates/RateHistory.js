import { ListCard } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SyncMark } from '../../../components/SyncMark';
import { formatDateWithYear, formatRate } from '../../../domain/format';
import { formatRateValue, listChangedFields } from '../../../domain/rateFields';
import { EMPLOYMENT_LABELS } from '../../../domain/rates';

function describeRow(row, previousRow) {
  const changes = listChangedFields(previousRow ?? row, row).map(
    (field) =>
      `${field.label}: ${formatRateValue(field, previousRow)} to ${formatRateValue(field, row)}`,
  );
  if (changes.length > 0) return changes.join('\n');
  return `${formatRate(row.base_rate_millicents)} an hour · ${EMPLOYMENT_LABELS[row.employment]}`;
}

/** Lists the rate rows, newest first, each with what it changed. */
export function RateHistory({ rateTables, currentId, onOpen }) {
  const rows = rateTables.map((row, index) => (
    <ListRow
      key={row.id}
      title={index === 0 ? 'Starting rates' : `From ${formatDateWithYear(row.effective_from)}`}
      subtitle={describeRow(row, rateTables[index - 1])}
      accessory={
        <>
          <SyncMark record={row} />
          {row.id === currentId && <Chip label="Now" color="success" />}
        </>
      }
      onPress={() => onOpen(row)}
    />
  ));
  return (
    <Section title="History" footnote="Each shift uses the rates that applied on its date.">
      <ListCard>{rows.reverse()}</ListCard>
    </Section>
  );
}
