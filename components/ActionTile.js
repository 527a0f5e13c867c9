import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { spacing } from '../styles/theme';

/** An icon button with a label. Three fit across a wrapping `Row`. */
export function ActionTile({ icon, label, color = 'accent', ...props }) {
  return (
    <Card aria-label={label} style={styles.tile} {...props}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="secondary" color="text" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
