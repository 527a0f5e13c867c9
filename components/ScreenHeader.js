import { DrawerActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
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
      {isTab && (
        <IconButton
          icon="menu"
          label="Menu"
          size={28}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  tabHeader: { paddingLeft: spacing.lg },
  title: { flex: 1 },
});
