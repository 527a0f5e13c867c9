import { Conversation } from './Conversation';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoAdminBanner } from '../../components/NoAdminBanner';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../context/AccountContext';
import { useThreadAddress } from '../../services/chat.service';

export function ChatScreen({ navigation }) {
  const address = useThreadAddress(useAccount().userId);
  if (!address.depot_id) {
    return (
      <Screen title="Depot admin">
        <EmptyState
          icon="business-outline"
          title="You aren’t in a depot"
          message="Choose your depot to message its admin."
        >
          <Button label="Open Settings" onPress={() => navigation.navigate('Settings')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Depot admin" isScrollable={false}>
      <Conversation
        key={address.depot_id}
        address={address}
        notice={<NoAdminBanner subject="your messages" />}
        emptyState={
          <EmptyState
            icon="chatbubble-outline"
            title="Message your depot admin"
            message="Ask a question or send a photo. Only you and your depot’s admins can read this chat."
          />
        }
      />
    </Screen>
  );
}
