import { AppText } from '../../components/AppText';
import { Card, ListCard } from '../../components/Card';
import { ChoiceChip } from '../../components/ChoiceChip';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { ReminderPermissionBanner } from '../../components/ReminderPermissionBanner';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { useFeedback } from '../../context/FeedbackContext';
import { formatDateTime, formatDuration } from '../../domain/format';
import { MAX_LEAD_MINUTES, MAX_REMINDER_COUNT, MIN_LEAD_MINUTES } from '../../domain/reminders';
import { instantToWallClock } from '../../domain/timeZone';
import { useSettings, useUpdatePreferences } from '../../services/profile.service';
import { useUpcomingReminders } from '../../services/reminders.service';

const PRESET_MINUTES = [30, 60, 90, 120];
const STEP_MINUTES = 5;
const PREVIEW_COUNT = 5;

export function ReminderSettingsScreen() {
  const { reminder_minutes: leadMinutes } = useSettings().preferences;
  const { showError } = useFeedback();
  const updatePreferences = useUpdatePreferences();
  const setLeadMinutes = (minutes) =>
    updatePreferences.mutate({ reminder_minutes: minutes }, { onError: showError });

  return (
    <Screen title="Shift reminders">
      <ReminderPermissionBanner />
      <Card variant="highlight">
        <Row>
          <IconButton
            icon="remove-circle-outline"
            size={32}
            color="accent"
            label={`${STEP_MINUTES} minutes less`}
            disabled={leadMinutes <= MIN_LEAD_MINUTES}
            onPress={() => setLeadMinutes(leadMinutes - STEP_MINUTES)}
          />
          <Column gap="none" isFlexible>
            <AppText variant="figure" align="center">
              {formatDuration(leadMinutes)}
            </AppText>
            <AppText variant="secondary" color="highlightText" align="center">
              before sign-on
            </AppText>
          </Column>
          <IconButton
            icon="add-circle-outline"
            size={32}
            color="accent"
            label={`${STEP_MINUTES} minutes more`}
            disabled={leadMinutes >= MAX_LEAD_MINUTES}
            onPress={() => setLeadMinutes(leadMinutes + STEP_MINUTES)}
          />
        </Row>
      </Card>
      <Row role="radiogroup" justify="center" isWrapping>
        {PRESET_MINUTES.map((minutes) => (
          <ChoiceChip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={minutes === leadMinutes}
            onPress={() => setLeadMinutes(minutes)}
          />
        ))}
      </Row>
      <Section
        title="Next reminders"
        footnote={`Your phone holds the next ${MAX_REMINDER_COUNT}, so they arrive without a signal. They follow your silent and focus settings, so don’t use one as your wake-up alarm.`}
      >
        <UpcomingReminders />
      </Section>
    </Screen>
  );
}

function UpcomingReminders() {
  const { timeZone } = useSettings();
  return (
    <QueryState query={useUpcomingReminders()}>
      {(reminders) => (
        <ListCard>
          {reminders.length === 0 && (
            <ListRow
              icon="calendar-outline"
              title="No shifts coming up"
              subtitle="Import a roster or add a shift and its reminder appears here."
            />
          )}
          {reminders.slice(0, PREVIEW_COUNT).map(({ id, time, title }) => (
            <ListRow
              key={id}
              icon="alarm-outline"
              title={formatDateTime(instantToWallClock(time, timeZone))}
              subtitle={title}
            />
          ))}
        </ListCard>
      )}
    </QueryState>
  );
}
