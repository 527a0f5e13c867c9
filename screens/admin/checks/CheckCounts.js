import { StyleSheet } from 'react-native';

import { Row } from '../../../components/Stack';
import { StatTile } from '../../../components/StatTile';
import { Touchable } from '../../../components/Touchable';
import { colors, radius } from '../../../styles/theme';

/** The day's three counts. Pressing one shows the checks that it counts. */
export function CheckCounts({ summary, filters, onChange }) {
  const { isFailed, isFlagged } = filters;
  return (
    <Row align="stretch">
      <CountTile
        label={summary?.check_count === 1 ? 'Check' : 'Checks'}
        count={summary?.check_count}
        onPress={() => onChange({ isFailed: false, isFlagged: false })}
      />
      <CountTile
        label="With faults"
        count={summary?.failed_count}
        color="error"
        isSelected={isFailed}
        onPress={() => onChange({ isFailed: !isFailed, isFlagged: false })}
      />
      <CountTile
        label="Flagged"
        count={summary?.flagged_count}
        color="warning"
        isSelected={isFlagged}
        onPress={() => onChange({ isFailed: false, isFlagged: !isFlagged })}
      />
    </Row>
  );
}

function CountTile({ label, count = '–', color, isSelected, onPress }) {
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <StatTile variant="title" label={label} value={count} color={count > 0 ? color : undefined} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
});
