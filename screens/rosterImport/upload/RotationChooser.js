import { useMemo } from 'react';

import { AppText } from '../../../components/AppText';
import { Card, ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { formatCount } from '../../../domain/format';
import { summarizeRotations } from '../../../domain/rosterImportResult';

const describeLabels = (labels) =>
  labels.length === 1 ? `Line ${labels[0]}` : `Lines ${labels[0]} to ${labels.at(-1)}`;

export function RotationChooser({ result, onChoose }) {
  const rotations = useMemo(() => summarizeRotations(result), [result]);
  return (
    <>
      <Card variant="highlight">
        <AppText variant="title" role="heading">
          Which rotation are you in?
        </AppText>
        <AppText color="highlightText">
          This roster has {rotations.length}. Choose the one that has your line.
        </AppText>
      </Card>
      <ListCard>
        {rotations.map(({ name, labels, shiftCount }, index) => (
          <ListRow
            key={index}
            icon="repeat-outline"
            title={describeLabels(labels)}
            subtitle={[name, formatCount(labels.length, 'line'), formatCount(shiftCount, 'shift')]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onChoose(index)}
          />
        ))}
      </ListCard>
    </>
  );
}
