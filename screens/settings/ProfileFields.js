import { Section } from '../../components/Section';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';

const DRIVING_OPTIONS = [
  { value: true, label: 'I drive' },
  { value: false, label: 'I don’t drive' },
];

export function NameField() {
  return <TextField name="name" label="Full name" autoCapitalize="words" autoComplete="name" />;
}

export function DrivingField() {
  return (
    <ChoiceField
      name="is_driver"
      label="Your job"
      options={DRIVING_OPTIONS}
      hint="“I don’t drive” is for depot staff who only need the admin console."
    />
  );
}

export function EmergencySection() {
  return (
    <Section title="In an emergency" footnote="Only your depot admin sees these details.">
      <TextField name="phone" label="Your phone (optional)" inputMode="tel" autoComplete="tel" />
      <TextField
        name="emergency_contact"
        label="Emergency contact (optional)"
        placeholder="Name and phone number"
        autoCapitalize="words"
      />
    </Section>
  );
}
