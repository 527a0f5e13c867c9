import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { formatCount } from '../../../domain/format';
import { countShifts } from '../../../domain/rosterDraftLines';
import { colors, getTint, spacing } from '../../../styles/theme';
import { UNREADABLE_CAUSES, UNREADABLE_MESSAGE, WEEKDAY_NAMES } from '../wording';

/** The card above the editor. For a rotating roster it opens the layout of the lines. */
export function DraftSummary({ draft, lines, reviewCount, onChangeLayout }) {
  const isDated = draft.kind === 'dated';
  const layout = `${draft.days_per_line}-day lines from ${WEEKDAY_NAMES[draft.first_weekday]}`;
  const counts = [
    formatCount(lines.length, isDated ? 'week' : 'line'),
    formatCount(countShifts(lines), 'shift'),
  ].join(' · ');
  return (
    <Card onPress={isDated ? undefined : onChangeLayout} style={styles.summary}>
      <Icon
        name={draft.source_file ? 'document-text-outline' : 'options-outline'}
        size={24}
        color="accent"
      />
      <Column gap="none" isFlexible>
        <AppText numberOfLines={draft.source_file ? 1 : undefined}>
          {draft.source_file ?? layout}
        </AppText>
        <Row isWrapping justify="space-between" gap="xs">
          <AppText variant="secondary">{counts}</AppText>
          {reviewCount > 0 && (
            <Chip color="warning" icon="alert-circle" label={`${reviewCount} to check`} />
          )}
        </Row>
      </Column>
      {!isDated && <Icon name="chevron-forward" size={18} color="secondary" />}
    </Card>
  );
}

export function UnreadableNotice({ errorCode }) {
  const navigation = useNavigation();
  return (
    <Card role="alert" style={styles.notice}>
      <Row align="flex-start">
        <Icon name="warning-outline" color="warning" />
        <Column gap="xs" isFlexible>
          <AppText variant="strong" color="warning">
            {UNREADABLE_MESSAGE}
          </AppText>
          <AppText variant="secondary" color="text">
            {UNREADABLE_CAUSES[errorCode]}
          </AppText>
        </Column>
      </Row>
      <Button
        variant="text"
        label="Try another PDF"
        onPress={() => navigation.replace('RosterImport')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  notice: { gap: 0, paddingBottom: 0, backgroundColor: getTint(colors.warning) },
});
