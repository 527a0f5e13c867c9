import { Conversation } from './Conversation';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { getDriverName } from '../../domain/chat';
import { useThreadAddress } from '../../services/chat.service';
import { useLocalValue } from '../../services/localQuery';
import { getThreadStateKey } from '../../sync/chatHistory';

/** An admin's view of one driver's thread. `driverName` is the title until the thread loads. */
export function ThreadScreen({ route }) {
  const { driverId, driverName = 'Driver' } = route.params;
  const address = useThreadAddress(driverId);
  const driver = useLocalValue(getThreadStateKey(address)).data?.driver;
  const hasDriverLeft = driver === null;
  const title = driver === undefined ? driverName : getDriverName(driver);
  return (
    <Screen title={title} isScrollable={false}>
      <Conversation
        key={driverId}
        address={address}
        isReadOnly={hasDriverLeft}
        notice={
          hasDriverLeft && <Banner message="This driver has left the depot, so you can’t reply." />
        }
        emptyState={
          <EmptyState
            icon="chatbubble-outline"
            title="No messages yet"
            message="Send the first one. The depot’s other admins can read and answer this chat too."
          />
        }
      />
    </Screen>
  );
}
