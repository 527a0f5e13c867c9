import { TIME_ZONE_LABELS } from './timeZones';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { useFeedback } from '../../context/FeedbackContext';
import { TIME_ZONE_BY_STATE } from '../../domain/timeZone';
import { useSettings, useUpdatePreferences } from '../../services/profile.service';

export function TimeZoneScreen() {
  const { preferences, rateTable } = useSettings();
  const { showError } = useFeedback();
  const updatePreferences = useUpdatePreferences();
  const stateTimeZone = TIME_ZONE_BY_STATE[rateTable?.holiday_state];

  function renderOption(timeZone, title, subtitle) {
    const isSelected = preferences.time_zone === timeZone;
    return (
      <Touchable
        key={title}
        role="radio"
        aria-checked={isSelected}
        onPress={() => updatePreferences.mutate({ time_zone: timeZone }, { onError: showError })}
      >
        <ListRow
          title={title}
          subtitle={subtitle}
          accessory={
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              color={isSelected ? 'accent' : 'secondary'}
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <Screen title="Time zone">
      <AppText color="secondary">
        The clock your depot runs on. It sets “today” and when reminders go off. Shift times and pay
        don’t change.
      </AppText>
      <ListCard>
        {stateTimeZone && renderOption(null, 'Same as my state', TIME_ZONE_LABELS[stateTimeZone])}
        {Object.entries(TIME_ZONE_LABELS).map(([timeZone, label]) => renderOption(timeZone, label))}
      </ListCard>
    </Screen>
  );
}
