import { DrivingField, EmergencySection, NameField } from './ProfileFields';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { FormScreen } from '../../components/form/FormScreen';
import { PROFILE_SCHEMA, formatProfileForm, parseProfileForm } from '../../domain/accountForms';
import { useSettings, useUpdateProfile } from '../../services/profile.service';

export function EditProfileScreen({ navigation }) {
  const { profile } = useSettings();
  const updateProfile = useUpdateProfile();

  async function handleSubmit(values) {
    await updateProfile.mutateAsync(parseProfileForm(values));
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Your profile"
      submitLabel="Save profile"
      initialValues={formatProfileForm(profile)}
      validationSchema={PROFILE_SCHEMA}
      onSubmit={handleSubmit}
    >
      <NameField />
      {profile.role === 'admin' && <DrivingField />}
      <EmergencySection />
      <Section title="Sign-in details" footnote="These identify your account and can’t be changed.">
        <ListCard>
          <ListRow title={profile.email} subtitle="Email" />
          <ListRow title={profile.employee_id} subtitle="Employee ID" />
        </ListCard>
      </Section>
    </FormScreen>
  );
}
