import { useNavigation } from '@react-navigation/native';

import { TIME_ZONE_LABELS } from './timeZones';
import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ReminderPermissionBanner } from '../../components/ReminderPermissionBanner';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/form/SwitchField';
import { STATE_NAMES } from '../../constants/states';
import { useFeedback } from '../../context/FeedbackContext';
import { useCredentials } from '../../context/RuntimeContext';
import { formatDuration, formatRate } from '../../domain/format';
import { EMPLOYMENT_LABELS } from '../../domain/rates';
import { useRuntimeMutation } from '../../services/auth.service';
import { setBiometricUnlock, useBiometricKind } from '../../services/authPin.service';
import { useDepot } from '../../services/depot.service';
import { useSettings } from '../../services/profile.service';
import { BIOMETRIC_KINDS } from '../auth/biometricKinds';
import { useSignOut } from '../auth/useSignOut';

export function SettingsScreen() {
  const { profile, rateTable, timeZone } = useSettings();
  const { data: depot } = useDepot();
  const signOut = useSignOut();

  return (
    <Screen title="Settings">
      {profile.is_driver && <ReminderPermissionBanner />}
      <Card variant="highlight">
        <LinkRow
          route="EditProfile"
          icon="person-circle-outline"
          title={profile.name}
          subtitle={`${profile.employee_id} · ${profile.email}`}
        />
      </Card>
      <ListCard>
        <LinkRow
          route="ChangeDepot"
          icon="business-outline"
          title="Depot"
          subtitle={profile.depot_id ? depot?.name : 'Not in a depot'}
        />
        <LinkRow
          route="TimeZone"
          icon="globe-outline"
          title="Time zone"
          subtitle={TIME_ZONE_LABELS[timeZone]}
        />
      </ListCard>
      {profile.is_driver && rateTable && <DriverSections />}
      <Section title="Security and privacy">
        <ListCard>
          <LinkRow route="ChangePin" icon="keypad-outline" title="Change PIN" />
          <BiometricRow />
          <LinkRow route="Devices" icon="phone-portrait-outline" title="Signed-in devices" />
          <LinkRow
            route="Privacy"
            icon="eye-outline"
            title="Privacy"
            subtitle="What your admin can and can’t see"
          />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow icon="log-out-outline" title="Sign out" onPress={signOut} />
        <LinkRow route="DeleteAccount" icon="trash-outline" color="error" title="Delete account" />
      </ListCard>
    </Screen>
  );
}

function LinkRow({ route, ...props }) {
  const navigation = useNavigation();
  return <ListRow onPress={() => navigation.navigate(route)} {...props} />;
}

function DriverSections() {
  const { preferences, rateTable } = useSettings();
  const { minimum_rest_minutes: restMinutes } = preferences;
  return (
    <>
      <Section title="Pay">
        <ListCard>
          <LinkRow
            route="Rates"
            icon="cash-outline"
            title="Rates and employment type"
            subtitle={`${EMPLOYMENT_LABELS[rateTable.employment]} · ${formatRate(rateTable.base_rate_millicents)} an hour`}
          />
          <LinkRow
            route="Holidays"
            icon="star-outline"
            title="Public holidays"
            subtitle={STATE_NAMES[rateTable.holiday_state]}
          />
          <LinkRow
            route="PayPeriodSettings"
            icon="repeat-outline"
            title="Pay period"
            subtitle={preferences.pay_period_days === 7 ? 'Weekly' : 'Fortnightly'}
          />
        </ListCard>
      </Section>
      <Section title="Shifts">
        <ListCard>
          <LinkRow
            route="ReminderSettings"
            icon="alarm-outline"
            title="Reminders"
            subtitle={`${formatDuration(preferences.reminder_minutes)} before sign-on`}
          />
          <LinkRow
            route="RestSettings"
            icon="bed-outline"
            title="Rest warnings"
            subtitle={
              restMinutes
                ? `Under ${formatDuration(restMinutes)} between shifts`
                : 'Standard hours only'
            }
          />
          <LinkRow route="Exports" icon="share-outline" title="Export and share" />
        </ListCard>
      </Section>
    </>
  );
}

function BiometricRow() {
  const { is_biometric_unlock_enabled: isEnabled } = useCredentials();
  const kind = BIOMETRIC_KINDS[useBiometricKind()];
  const { showError } = useFeedback();
  const { mutate, isPending } = useRuntimeMutation(setBiometricUnlock);
  return (
    <SwitchRow
      icon={kind?.icon ?? 'finger-print'}
      label={kind?.label ?? 'Fingerprint or face unlock'}
      hint={kind ? 'Your PIN still works' : 'Set it up in your phone’s settings first'}
      value={Boolean(kind && isEnabled)}
      disabled={!kind || isPending}
      onChange={(isOn) => mutate(isOn, { onError: showError })}
    />
  );
}
