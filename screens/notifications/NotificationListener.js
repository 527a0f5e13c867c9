import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState } from 'react';

import { useIsAppVisible } from './useIsAppVisible';
import { useAccount } from '../../context/AccountContext';
import { isScreenOfRoute, isSeenOnRoute } from '../../domain/notifications';
import { useChatConnection } from '../../services/chatConnection.service';
import {
  useInstallationRegistration,
  useMarkNotificationsSeen,
  useNotificationTaps,
  useNotifications,
} from '../../services/notifications.service';

/** Returns the route that the user is looking at, or undefined. */
function useVisibleRoute() {
  const container = useContext(NavigationContainerRefContext);
  const [route, setRoute] = useState();
  useEffect(() => {
    const updateRoute = () => setRoute(container.getCurrentRoute());
    if (container.isReady()) updateRoute();
    return container.addListener('state', updateRoute);
  }, [container]);
  return useIsAppVisible() ? route : undefined;
}

function useClearSeenNotifications(route) {
  const { userId } = useAccount();
  const { data: notifications } = useNotifications();
  const { mutate: markSeen } = useMarkNotificationsSeen();
  useEffect(() => {
    if (!route || !notifications) return;
    const seen = notifications.filter((item) => isSeenOnRoute(item, route, userId));
    if (seen.length > 0) markSeen(seen.map(({ id }) => id));
  }, [markSeen, notifications, route, userId]);
}

function useOpenTappedScreen() {
  const navigation = useNavigation();
  const [screen, setScreen] = useState(null);
  useNotificationTaps(useCallback((tappedScreen) => setScreen({ ...tappedScreen }), []));
  // Deferred to a later render, because at launch the navigators mount after this component.
  useEffect(() => {
    if (screen?.name === 'Chat') {
      navigation.popTo('Home', { screen: 'DriverTabs', params: { screen: 'Chat' } });
    } else if (screen) {
      navigation.navigate(screen.name, screen.params);
    }
  }, [navigation, screen]);
}

/** Keeps the socket open, presents notifications, opens tapped ones and clears seen ones. */
export function NotificationListener() {
  const { pushGateway } = useAccount().device;
  const route = useVisibleRoute();
  useChatConnection();
  useInstallationRegistration();
  useOpenTappedScreen();
  useClearSeenNotifications(route);

  // An open conversation already shows its new message, so it needs no banner.
  useEffect(() => {
    const isConversation = ['Chat', 'Thread'].includes(route?.name);
    pushGateway.setVisibleScreenPredicate(
      (screen) => isConversation && isScreenOfRoute(screen, route),
    );
  }, [pushGateway, route]);

  return null;
}
