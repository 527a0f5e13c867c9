import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { formatCount, formatDate, formatDateWithYear } from '../../../domain/format';
import { listDraftLines } from '../../../domain/rosterDraft';
import { countShifts } from '../../../domain/rosterDraftLines';
import { listVersions } from '../../../domain/rosterVersions';
import { describePeriod, describeRotation } from '../wording';

function listWarnings({ draft, pattern, patterns, period }, today) {
  const incompleteCount = listDraftLines(draft).filter(({ days }) =>
    days.some((day) => !day || day.review),
  ).length;
  const laterVersion = listVersions(patterns, pattern?.roster_id).find(
    (version) => version.effective_from > period.from,
  );
  const hasEarlierRoster = patterns.some((other) => other.effective_from < today);
  return [
    pattern &&
      incompleteCount > 0 &&
      `${formatCount(incompleteCount, 'line has', 'lines have')} days that aren’t entered. They’ll show as not entered, and you can add them later.`,
    laterVersion &&
      `This also replaces your version from ${formatDateWithYear(laterVersion.effective_from)}.`,
    hasEarlierRoster &&
      period.from < today &&
      'This starts in the past, so days you’ve worked since then follow it too, with their pay estimates.',
  ].filter(Boolean);
}

export function ProposalSummary({ proposal, today }) {
  const { draft, pattern, period } = proposal;
  const lines = listDraftLines(draft);
  const week = draft.days_per_line === 14 ? `, week ${draft.settings.week_index + 1},` : '';
  return (
    <>
      <Card variant="highlight">
        <AppText variant="secondary" color="highlightText">
          {pattern ? `${pattern.name} · ${describeRotation(pattern)}` : draft.source_file}
        </AppText>
        <AppText variant="title">
          {pattern
            ? `Line ${lines[pattern.anchor_line - 1].label}${week} on ${formatDate(period.from)}`
            : formatCount(countShifts(lines), 'dated shift')}
        </AppText>
        <AppText variant="secondary" color="highlightText">
          {describePeriod(period)}
        </AppText>
      </Card>
      {listWarnings(proposal, today).map((message) => (
        <Banner key={message} color="accent" message={message} />
      ))}
    </>
  );
}
