import { useState } from 'react';

import { ExportButton } from './ExportButton';
import { PayPeriodExportButtons } from './PayPeriodExportButtons';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PeriodNavigator } from '../../components/PeriodNavigator';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import { useFeedback } from '../../context/FeedbackContext';
import { addDays, addMonths } from '../../domain/calendar';
import { formatDateRange } from '../../domain/format';
import { formatPeriodOffset, getPeriodAtOffset, getPeriodUnit } from '../../domain/payPeriods';
import { useToday } from '../../hooks/useNow';
import { exportAllData, exportRosterCalendar } from '../../services/exports.service';
import { useSettings } from '../../services/profile.service';

const MONTH_COUNT_OPTIONS = [
  { value: 2, label: '2 months' },
  { value: 6, label: '6 months' },
  { value: 12, label: '1 year' },
];

export function ExportsScreen() {
  const { rateTable } = useSettings();
  return (
    <Screen title="Export and share">
      {rateTable && <RosterExportCard />}
      {rateTable && <PayExportCard />}
      <DataExportCard />
    </Screen>
  );
}

function ExportCard({ icon, title, description, children }) {
  return (
    <Card>
      <Row>
        <Icon name={icon} color="accent" />
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      </Row>
      <AppText variant="secondary">{description}</AppText>
      {children}
    </Card>
  );
}

function RosterExportCard() {
  const today = useToday();
  const [monthCount, setMonthCount] = useState(MONTH_COUNT_OPTIONS[0].value);
  // Yesterday's shift may still be under way.
  const range = { from: addDays(today, -1), to: addMonths(today, monthCount) };
  return (
    <ExportCard
      icon="calendar-outline"
      title="Roster"
      description="Your coming shifts and leave as a calendar file, for you or your family. It’s a snapshot: share it again when your roster changes."
    >
      <SegmentedControl options={MONTH_COUNT_OPTIONS} value={monthCount} onChange={setMonthCount} />
      <ExportButton label="Share calendar" exportFile={exportRosterCalendar} subject={range} />
    </ExportCard>
  );
}

function PayExportCard() {
  const today = useToday();
  const { preferences } = useSettings();
  const [offset, setOffset] = useState(0);
  const range = getPeriodAtOffset(preferences, offset, today);
  const unit = getPeriodUnit(preferences);
  return (
    <ExportCard
      icon="wallet-outline"
      title="Pay period"
      description="Every shift and how its estimate was worked out, as a statement or a spreadsheet."
    >
      <PeriodNavigator
        title={formatDateRange(range, today)}
        subtitle={formatPeriodOffset(offset, unit)}
        unit={unit}
        onStep={(step) => setOffset(offset + step)}
        onTitlePress={() => setOffset(0)}
      />
      <PayPeriodExportButtons range={range} />
    </ExportCard>
  );
}

function DataExportCard() {
  const { showToast } = useFeedback();
  const reportOmissions = (isComplete) => {
    if (!isComplete) showToast('Shared without swaps and older messages, which need a connection.');
  };
  return (
    <ExportCard
      icon="archive-outline"
      title="All my data"
      description="Your profile, rosters, shifts, rates, payslips, checks, incidents, swaps and messages in one JSON file. Photos aren’t in it: share an incident from its own page to include them."
    >
      <OfflineBanner message="Swaps and older messages will be left out." />
      <ExportButton label="Share my data" exportFile={exportAllData} onSuccess={reportOmissions} />
    </ExportCard>
  );
}
