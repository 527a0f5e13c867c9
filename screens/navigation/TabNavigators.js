import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { colors, spacing } from '../../styles/theme';
import { AdminChecksScreen } from '../admin/AdminChecksScreen';
import { AdminIncidentsScreen } from '../admin/AdminIncidentsScreen';
import { FaultsScreen } from '../admin/FaultsScreen';
import { ChatScreen } from '../chat/ChatScreen';
import { InboxScreen } from '../chat/InboxScreen';
import { LogScreen } from '../log/LogScreen';
import { useTabBadges } from '../notifications/useTabBadges';
import { PayScreen } from '../pay/PayScreen';
import { RosterScreen } from '../roster/RosterScreen';
import { ApprovalsScreen } from '../swaps/ApprovalsScreen';
import { SwapsScreen } from '../swaps/SwapsScreen';

const TAB_BAR_HEIGHT = 60;

const DRIVER_TABS = [
  { name: 'Roster', icon: 'calendar', component: RosterScreen },
  { name: 'Pay', icon: 'wallet', component: PayScreen },
  { name: 'Log', icon: 'clipboard', component: LogScreen },
  { name: 'Swaps', icon: 'swap-horizontal', component: SwapsScreen },
  { name: 'Chat', icon: 'chatbubble', component: ChatScreen },
];

const ADMIN_TABS = [
  { name: 'Inbox', icon: 'chatbubbles', component: InboxScreen },
  { name: 'Checks', icon: 'clipboard', component: AdminChecksScreen },
  { name: 'Faults', icon: 'construct', component: FaultsScreen },
  { name: 'Incidents', icon: 'warning', component: AdminIncidentsScreen },
  { name: 'Approvals', icon: 'swap-horizontal', component: ApprovalsScreen },
];

const Tab = createBottomTabNavigator();

function Tabs({ tabs }) {
  const badges = useTabBadges();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.text,
        tabBarAllowFontScaling: false,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {tabs.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarBadge: badges[name] || undefined,
            tabBarAccessibilityLabel: badges[name] ? `${name}, ${badges[name]} new` : name,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accent' : 'text'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

export const DriverTabs = () => <Tabs tabs={DRIVER_TABS} />;
export const AdminTabs = () => <Tabs tabs={ADMIN_TABS} />;

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, borderTopWidth: 0, backgroundColor: colors.card },
  label: { fontSize: 12, lineHeight: 16, marginHorizontal: -spacing.xs },
  badge: { end: -spacing.md, color: colors.onAccent, fontWeight: '700' },
});
