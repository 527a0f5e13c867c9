import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { spacing } from '../styles/theme';

/** A figure with its label. Put several in a `Row`. */
export function StatTile({ value, label, color, variant = 'heading' }) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <AppText variant={variant} color={color} align="center">
        {value}
      </AppText>
      <AppText variant="secondary" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', gap: 0, paddingHorizontal: spacing.xs },
});
