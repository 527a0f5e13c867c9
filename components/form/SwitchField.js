import { Switch } from 'react-native-paper';

import { ListRow } from '../ListRow';
import { useFormField } from './useFormField';

export function SwitchRow({ label, hint, icon, value, onChange, disabled }) {
  return (
    <ListRow
      icon={icon}
      title={label}
      subtitle={hint}
      accessory={
        // React Native's Switch ignores `aria-label`.
        <Switch
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
        />
      }
    />
  );
}

export function SwitchField({ name, ...props }) {
  const { value, setValue } = useFormField(name);
  return <SwitchRow value={value} onChange={(isOn) => setValue(isOn)} {...props} />;
}
