import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionTile } from '../../../components/ActionTile';
import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/Sheet';
import { Row } from '../../../components/Stack';
import { DateField } from '../../../components/form/DateField';
import { Form, SubmitButton } from '../../../components/form/Form';
import { useFeedback } from '../../../context/FeedbackContext';
import { formatDate } from '../../../domain/format';
import { useDeleteRoster, useEndRoster } from '../../../services/rosters.service';
import { spacing } from '../../../styles/theme';

export function RosterActions({ roster, pattern, lineNumber, today }) {
  const navigation = useNavigation();
  const { confirm, showError, showToast } = useFeedback();
  const deleteRoster = useDeleteRoster();
  const [isEnding, setIsEnding] = useState(false);
  const openEditor = (params) =>
    navigation.navigate('RosterEditor', { patternId: pattern.id, ...params });

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: `Delete “${pattern.name}”?`,
      message:
        'Its shifts and pay estimates go too, past weeks included. Shifts that you changed stay. To keep your history, end it instead.',
      confirmLabel: 'Delete roster',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteRoster.mutateAsync({ rosterId: roster.id, today });
      showToast('Roster deleted');
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  const actions = [
    { icon: 'create-outline', label: 'Edit', onPress: () => openEditor({ lineNumber }) },
    { icon: 'repeat-outline', label: 'Use again', onPress: () => openEditor({ isReusing: true }) },
    { icon: 'stop-circle-outline', label: 'End', onPress: () => setIsEnding(true) },
    { icon: 'trash-outline', label: 'Delete', color: 'error', onPress: handleDelete },
  ];
  return (
    <Row>
      {actions.map((action) => (
        <ActionTile key={action.label} {...action} style={styles.tile} />
      ))}
      {isEnding && (
        <EndRosterSheet roster={roster} today={today} onClose={() => setIsEnding(false)} />
      )}
    </Row>
  );
}

function EndRosterSheet({ roster, today, onClose }) {
  const { showToast } = useFeedback();
  const endRoster = useEndRoster();
  const defaultDate = roster.to ?? (roster.from > today ? roster.from : today);

  async function handleSubmit({ last_date: lastDate }) {
    await endRoster.mutateAsync({ rosterId: roster.id, lastDate, today });
    showToast(`Its last day is ${formatDate(lastDate)}`);
    onClose();
  }

  return (
    <Sheet title="End this roster" onClose={onClose}>
      <AppText color="secondary">
        Shifts up to its last day stay. After that, an earlier roster carries on if you have one.
      </AppText>
      <Form initialValues={{ last_date: defaultDate }} onSubmit={handleSubmit}>
        <>
          <DateField
            name="last_date"
            label="Last day"
            minimumDate={roster.from}
            maximumDate="2100-12-31"
          />
          <SubmitButton label="End roster" />
        </>
      </Form>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
