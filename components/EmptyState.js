import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { colors, radius, spacing } from '../styles/theme';

/** `children` are the buttons that say what to do next. */
export function EmptyState({ icon, color = 'accent', title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={34} color={color} />
      </View>
      <AppText variant="heading" align="center" role="heading">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  badge: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.highlightBorder,
    backgroundColor: colors.highlight,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
});
