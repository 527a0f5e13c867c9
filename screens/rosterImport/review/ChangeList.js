import { useState } from 'react';

import { describeDay } from './describeDay';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { formatCount, formatDate } from '../../../domain/format';
import { COMPARED_WEEK_COUNT } from '../../../domain/rosterImportPreview';

const COLLAPSED_ROW_COUNT = 4;

function describeOldDay({ before, after }) {
  const oldText = describeDay(before);
  return oldText === describeDay(after) ? 'New breaks, routes or duty' : `Was ${oldText}`;
}

export function ChangeList({ changes }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (changes.length === 0) {
    return (
      <Banner
        color="success"
        message={`None of your coming shifts change, compared over ${COMPARED_WEEK_COUNT} weeks.`}
      />
    );
  }
  const shownChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section
      title={formatCount(changes.length, 'coming day changes', 'coming days change')}
      footnote={`Compared over up to ${COMPARED_WEEK_COUNT} weeks.`}
    >
      <ListCard>
        {shownChanges.map((change) => (
          <ListRow
            key={change.after.date}
            title={formatDate(change.after.date)}
            subtitle={describeOldDay(change)}
            value={describeDay(change.after)}
          />
        ))}
        {shownChanges.length < changes.length && (
          <Button
            variant="text"
            label={`Show all ${changes.length}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </Section>
  );
}
