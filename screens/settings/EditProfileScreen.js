import { useState } from 'react';

import { DrivingField, EmergencySection, NameField } from './ProfileFields';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { FormScreen } from '../../components/form/FormScreen';
import { PROFILE_SCHEMA, formatProfileForm, parseProfileForm } from '../../domain/accountForms';
import { pickChangedFields } from '../../domain/formChanges';
import { useSettings, useUpdateProfile } from '../../services/profile.service';

export function EditProfileScreen({ navigation }) {
  const { profile } = useSettings();
  const updateProfile = useUpdateProfile();
  const [initialProfile] = useState(profile);

  async function handleSubmit(values) {
    await updateProfile.mutateAsync(pickChangedFields(initialProfile, parseProfileForm(values)));
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Your profile"
      submitLabel="Save profile"
      initialValues={formatProfileForm(initialProfile)}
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
