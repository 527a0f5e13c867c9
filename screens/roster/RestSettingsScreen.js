import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { formatDuration } from '../../domain/format';
import { parseHours } from '../../domain/input';
import { REST_DISCLAIMER, WORK_LIMITS, restSettingsSchema } from '../../domain/restLimits';
import { useSettings, useUpdatePreferences } from '../../services/profile.service';

export function RestSettingsScreen({ navigation }) {
  const { preferences } = useSettings();
  const updatePreferences = useUpdatePreferences();

  async function handleSubmit({ minimum_rest }) {
    await updatePreferences.mutateAsync({ minimum_rest_minutes: parseHours(minimum_rest) });
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Rest warnings"
      submitLabel="Save"
      initialValues={{ minimum_rest: formatDuration(preferences.minimum_rest_minutes) }}
      validationSchema={restSettingsSchema}
      onSubmit={handleSubmit}
    >
      <AppText color="secondary">
        Dutyline warns you when a shift leaves you short of rest. A warning never stops you saving.
      </AppText>
      <TextField
        name="minimum_rest"
        label="Minimum hours between shifts"
        hint="Like 10 or 10.5. Enter 0 to turn this warning off."
        inputMode="decimal"
        selectTextOnFocus
      />
      <Section
        title="Standard hours for solo drivers"
        footnote="A shift with no breaks entered is checked only against the last two limits."
      >
        <ListCard>
          {WORK_LIMITS.map(({ kind, windowMinutes, maxWorkMinutes }) => (
            <ListRow
              key={kind}
              title={`In any ${formatDuration(windowMinutes)}`}
              value={`${formatDuration(maxWorkMinutes)} of work`}
            />
          ))}
          <ListRow title="In any 24 h" value="7 h of continuous rest" />
        </ListCard>
      </Section>
      <Banner message={REST_DISCLAIMER} />
    </FormScreen>
  );
}
