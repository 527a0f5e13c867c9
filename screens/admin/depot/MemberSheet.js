import { Linking } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { useAccount } from '../../../context/AccountContext';
import { useFeedback } from '../../../context/FeedbackContext';
import { getDriverName } from '../../../domain/chat';
import { findPhoneNumbers } from '../../../domain/phoneNumbers';
import { useRemoveMember } from '../../../services/admin.service';
import { useIsOnline } from '../../../services/sync.service';

function describeRemoval(member) {
  const adminText = member.role === 'admin' ? ' They’ll stop being an admin.' : '';
  return `Their swaps that aren’t approved yet will be called off, and they can’t rejoin until an admin allows it.${adminText} Their past checks and incidents stay here.`;
}

export function MemberSheet({ member, onMessage, onClose }) {
  const { userId } = useAccount();
  const { confirm, showToast, showError } = useFeedback();
  const isOnline = useIsOnline();
  const removeMember = useRemoveMember();
  const name = getDriverName(member);
  const isOtherUser = member.id !== userId;

  const callNumber = (url) =>
    Linking.openURL(url).catch(() => showToast('This device can’t make calls.'));

  async function handleRemove() {
    const isConfirmed = await confirm({
      title: `Remove ${name} from the depot?`,
      message: describeRemoval(member),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await removeMember.mutateAsync(member.id);
      showToast(`${name} was removed`);
      onClose();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <AppText color="secondary">Employee ID {member.employee_id}</AppText>
      <ContactCard label="Phone" text={member.phone} onCall={callNumber} />
      <ContactCard label="Emergency contact" text={member.emergency_contact} onCall={callNumber} />
      {isOtherUser && member.is_driver && (
        <Button variant="outline" icon="chatbubble-outline" label="Message" onPress={onMessage} />
      )}
      {isOtherUser && (
        <Button
          variant="danger"
          label="Remove from depot"
          disabled={!isOnline}
          isLoading={removeMember.isPending}
          onPress={handleRemove}
        />
      )}
    </Sheet>
  );
}

/** `text` is free text, with a call button for each phone number in it. */
function ContactCard({ label, text, onCall }) {
  const numbers = findPhoneNumbers(text ?? '');
  const isOnlyNumber = numbers[0]?.text === text;
  return (
    <Card>
      <Column gap="none">
        <AppText variant="secondary">{label}</AppText>
        {!isOnlyNumber && (
          <AppText selectable color={text ? 'text' : 'secondary'}>
            {text || 'Not given'}
          </AppText>
        )}
      </Column>
      {numbers.map((number, index) => (
        <Button
          key={index}
          icon="call"
          label={`Call ${number.text}`}
          onPress={() => onCall(number.url)}
        />
      ))}
    </Card>
  );
}
