import { DrawerActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useUploads } from '../services/uploads.service';
import { spacing } from '../styles/theme';

/** A tab's header has the menu button, and any other has the back button. */
export function ScreenHeader({ title, actions }) {
  const navigation = useNavigation();
  const isTab = navigation.getState()?.type === 'tab';
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />}
      <AppText variant="title" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {actions}
      {isTab && <MenuButton />}
    </View>
  );
}

const MenuButton = memo(function MenuButton() {
  const navigation = useNavigation();
  const hasRefusedUpload = useUploads().data?.refused.length > 0;
  return (
    <View>
      <IconButton
        icon="menu"
        label="Menu"
        accessibilityHint={hasRefusedUpload ? 'An upload needs attention' : undefined}
        size={28}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
      {hasRefusedUpload && (
        <Icon name="alert-circle" size={18} color="error" style={styles.badge} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  tabHeader: { paddingLeft: spacing.lg },
  title: { flex: 1, paddingVertical: spacing.xs },
  badge: { position: 'absolute', top: spacing.xs, right: 0, pointerEvents: 'none' },
});
