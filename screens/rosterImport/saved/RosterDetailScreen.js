import { useMemo, useState } from 'react';

import { RosterActions } from './RosterActions';
import { RosterCard } from './RosterCard';
import { Chip } from '../../../components/Chip';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { formatDateWithYear } from '../../../domain/format';
import { readPatternLines } from '../../../domain/rosterDraft';
import { listRosters } from '../../../domain/rosterVersions';
import { getFirstWeekday, getLineNumber } from '../../../domain/rotation';
import { useToday } from '../../../hooks/useNow';
import { usePatterns } from '../../../services/rosters.service';
import { MissingRoster } from '../MissingRoster';
import { LinePicker } from '../lines/LinePicker';
import { LineTable } from '../lines/LineTable';

export function RosterDetailScreen({ route }) {
  const today = useToday();
  const query = usePatterns();
  return (
    <Screen title="Roster lines">
      <QueryState query={query}>
        {(patterns) => {
          const roster = listRosters(patterns, today).find(
            ({ id }) => id === route.params.rosterId,
          );
          return roster ? <RosterDetail roster={roster} today={today} /> : <MissingRoster />;
        }}
      </QueryState>
    </Screen>
  );
}

function RosterDetail({ roster, today }) {
  const [versionId, setVersionId] = useState(null);
  const pattern = roster.versions.find(({ id }) => id === versionId) ?? roster.current;
  const lines = useMemo(() => readPatternLines(pattern), [pattern]);
  const isInEffect = roster.status === 'in_effect' && pattern === roster.current;
  const myLineIndex = getLineNumber(pattern, isInEffect ? today : pattern.effective_from) - 1;
  const [selectedIndex, setSelectedIndex] = useState(myLineIndex);
  const lineIndex = Math.min(selectedIndex, lines.length - 1);

  return (
    <>
      <RosterCard roster={roster} today={today} />
      <RosterActions roster={roster} pattern={pattern} lineNumber={lineIndex + 1} today={today} />
      {roster.versions.length > 1 && (
        <Row role="radiogroup" aria-label="Version" isWrapping>
          {roster.versions.map((version) => (
            <ChoiceChip
              key={version.id}
              label={`From ${formatDateWithYear(version.effective_from)}`}
              isSelected={version === pattern}
              onPress={() => setVersionId(version.id)}
            />
          ))}
        </Row>
      )}
      <LinePicker lines={lines} selectedIndex={lineIndex} onSelect={setSelectedIndex} />
      <LineTable
        line={lines[lineIndex]}
        firstWeekday={getFirstWeekday(pattern)}
        accessory={isInEffect && lineIndex === myLineIndex && <Chip label="Your line now" />}
      />
    </>
  );
}
