import { DrawerContentScrollView } from '@react-navigation/drawer';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useSettings } from '../../services/profile.service';
import { useUploads } from '../../services/uploads.service';
import { spacing } from '../../styles/theme';
import { useSignOut } from '../auth/useSignOut';

export function DrawerMenu({ navigation, state }) {
  const { profile } = useSettings();
  const refusedCount = useUploads().data?.refused.length ?? 0;
  const signOut = useSignOut();
  const isInConsole = state.routes[state.index].name === 'AdminTabs';

  const renderLink = (routeName, icon, title, accessory) => (
    <ListRow
      icon={icon}
      title={title}
      accessory={accessory}
      onPress={() => {
        navigation.closeDrawer();
        navigation.navigate(routeName);
      }}
    />
  );

  return (
    <DrawerContentScrollView contentContainerStyle={styles.content}>
      <Card variant="highlight" style={styles.profile}>
        <AppText variant="heading">{profile.name}</AppText>
        <AppText variant="secondary" color="highlightText">
          Employee ID {profile.employee_id}
        </AppText>
      </Card>
      <ListCard>
        {profile.is_driver && renderLink('RosterImport', 'document-text-outline', 'Import roster')}
        {profile.is_driver && renderLink('RosterList', 'list-outline', 'My roster lines')}
        {renderLink(
          'Uploads',
          'cloud-upload-outline',
          'Uploads',
          refusedCount > 0 && <Chip color="error" label={`${refusedCount} to fix`} />,
        )}
        {renderLink('Settings', 'settings-outline', 'Settings')}
        {profile.role === 'admin' &&
          !isInConsole &&
          renderLink('AdminTabs', 'shield-checkmark-outline', 'Admin console')}
        {profile.is_driver && isInConsole && renderLink('DriverTabs', 'bus-outline', 'My roster')}
      </ListCard>
      <ListCard>
        <ListRow icon="log-out-outline" color="error" title="Sign out" onPress={signOut} />
      </ListCard>
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  profile: { gap: 0, paddingVertical: spacing.lg },
});
