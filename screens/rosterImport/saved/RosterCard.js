import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { SyncMark } from '../../../components/SyncMark';
import { getLineLabel } from '../../../domain/roster';
import { getLineNumber } from '../../../domain/rotation';
import { describePeriod, describeRotation } from '../wording';

const STATUS_CHIPS = {
  in_effect: { label: 'In effect', color: 'success' },
  upcoming: { label: 'Starts later', color: 'accent' },
  overridden: { label: 'Another roster applies', color: 'secondary' },
  ended: { label: 'Ended', color: 'secondary' },
};

/** `roster` is an item of `listRosters`. */
export function RosterCard({ roster, today, onPress }) {
  const { current: pattern, status } = roster;
  const isInEffect = status === 'in_effect';
  const detailColor = isInEffect ? 'highlightText' : 'secondary';
  const myLine = getLineLabel(pattern, getLineNumber(pattern, today));
  return (
    <Card variant={isInEffect ? 'highlight' : 'plain'} onPress={onPress}>
      <Row>
        <Column gap="xs" isFlexible>
          <Row isWrapping>
            <AppText variant="heading">{pattern.name}</AppText>
            <Chip {...STATUS_CHIPS[status]} />
            <SyncMark record={roster.versions.at(-1)} />
          </Row>
          <AppText variant="secondary" color={detailColor}>
            {describeRotation(pattern)}
            {isInEffect && ` · You’re on line ${myLine}`}
          </AppText>
          <AppText variant="secondary" color={detailColor}>
            {describePeriod(roster)}
          </AppText>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="secondary" />}
      </Row>
    </Card>
  );
}
