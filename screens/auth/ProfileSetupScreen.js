import { useFormikContext } from 'formik';
import { StyleSheet } from 'react-native';

import { useSignOut } from './useSignOut';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { LoadingState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { ChoiceField, toOptions } from '../../components/form/ChoiceField';
import { StateField } from '../../components/form/DropdownField';
import { Form, SubmitButton } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import {
  PROFILE_SETUP_SCHEMA,
  formatProfileForm,
  parsePayForm,
  parseProfileForm,
} from '../../domain/accountForms';
import { EMPLOYMENT_LABELS } from '../../domain/rates';
import { useFinishProfileSetup } from '../../services/account.service';
import { useDepot } from '../../services/depot.service';
import { useSettings } from '../../services/profile.service';
import { spacing } from '../../styles/theme';
import { DepotField } from '../settings/DepotField';
import { DrivingField, EmergencySection, NameField } from '../settings/ProfileFields';

const EMPLOYMENT_OPTIONS = toOptions(EMPLOYMENT_LABELS);

export function ProfileSetupScreen({ navigation }) {
  const { profile } = useSettings();
  const { data: depot, isPending } = useDepot();
  const finishSetup = useFinishProfileSetup();
  const signOut = useSignOut();
  // Someone who already has a name is adding pay details, so their depot is filled in.
  if (profile.name && !depot && isPending) return <LoadingState />;

  const handleSubmit = (values) =>
    finishSetup.mutateAsync({
      depotId: values.depot.id,
      profile: parseProfileForm(values),
      rates: values.is_driver ? parsePayForm(values) : null,
    });

  return (
    <Form
      initialValues={{
        ...formatProfileForm(profile),
        depot: depot ?? null,
        employment: '',
        base_rate: '',
        meal_allowance: '',
        holiday_state: depot?.state ?? '',
      }}
      validationSchema={PROFILE_SETUP_SCHEMA}
      onSubmit={handleSubmit}
    >
      <Screen footer={<SubmitButton label="Finish setup" />}>
        <Column gap="xs" style={styles.heading}>
          <AppText variant="title" role="heading">
            Set up your profile
          </AppText>
          <AppText color="secondary">You can change any of this later in Settings.</AppText>
        </Column>
        <OfflineBanner message="Finding your depot needs a connection." />
        <SetupFields />
        <ListCard>
          <ListRow
            icon="eye-outline"
            title="Who can see what"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="log-out-outline"
            title="Sign out"
            subtitle={profile.email}
            onPress={signOut}
          />
          <ListRow
            icon="trash-outline"
            color="error"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </Screen>
    </Form>
  );
}

function SetupFields() {
  const { values, setValues } = useFormikContext();
  return (
    <>
      <NameField />
      <DepotField
        onChange={(depot) =>
          setValues((current) => ({ ...current, depot, holiday_state: depot.state }))
        }
      />
      <DrivingField />
      {values.is_driver && <PaySection />}
      <EmergencySection />
    </>
  );
}

function PaySection() {
  return (
    <Section title="Your pay" footnote="Your depot admin never sees your rates or pay.">
      <ChoiceField name="employment" label="Employment type" options={EMPLOYMENT_OPTIONS} />
      <TextField
        name="base_rate"
        label="Base hourly rate"
        prefix="$"
        inputMode="decimal"
        hint="From your payslip, before casual loading and penalties."
      />
      <TextField
        name="meal_allowance"
        label="Meal allowance (optional)"
        prefix="$"
        inputMode="decimal"
        hint="Paid for each break outside the depot."
      />
      <StateField name="holiday_state" label="Public holiday state" />
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg },
});
