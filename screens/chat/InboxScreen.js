import { InboxCard } from './InboxCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { getDriverName } from '../../domain/chat';
import { useToday } from '../../hooks/useNow';
import { useInbox } from '../../services/chat.service';
import { DepotButton } from '../admin/DepotButton';
import { useAdminNotice } from '../notifications/useAdminNotice';

export function InboxScreen({ navigation }) {
  const query = useInbox();
  const today = useToday();
  const notice = useAdminNotice();
  const startThread = () => navigation.navigate('NewThread');
  const openThread = ({ id, driver }) =>
    navigation.navigate('Thread', { driverId: id, driverName: getDriverName(driver) });

  return (
    <Screen
      title="Inbox"
      isScrollable={false}
      actions={
        <>
          <IconButton icon="create-outline" label="New message" onPress={startThread} />
          <DepotButton />
        </>
      }
    >
      <PagedList
        query={query}
        header={notice}
        renderItem={({ item }) => (
          <InboxCard entry={item} today={today} onPress={() => openThread(item)} />
        )}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message="When a driver at your depot writes to you, their chat appears here."
          >
            <Button label="Message a driver" onPress={startThread} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
