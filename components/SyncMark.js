import { View } from 'react-native';

import { Icon } from './Icon';

const MARKS = {
  local: { icon: 'cloud-upload-outline', color: 'secondary', label: 'Not uploaded yet' },
  needs_attention: { icon: 'alert-circle', color: 'error', label: 'Upload needs attention' },
};

/** Marks a record that the server does not have yet. */
export function SyncMark({ record }) {
  const mark = MARKS[record.sync];
  if (!mark) return null;
  return (
    <View accessible role="img" aria-label={mark.label}>
      <Icon name={mark.icon} size={15} color={mark.color} />
    </View>
  );
}
