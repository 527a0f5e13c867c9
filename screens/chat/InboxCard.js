import { StyleSheet, View } from 'react-native';

import { Avatar } from './Avatar';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { useAccount } from '../../context/AccountContext';
import { describeMessage, formatInboxTime, getDriverName } from '../../domain/chat';
import { useSettings } from '../../services/profile.service';
import { colors, radius, spacing } from '../../styles/theme';

function formatPreview(message, userId) {
  const text = describeMessage(message).slice(0, 200).replace(/\s+/g, ' ');
  if (message.sender_role === 'driver') return text;
  return `${message.sender_id === userId ? 'You' : 'Another admin'}: ${text}`;
}

export function InboxCard({ entry, today, onPress }) {
  const { userId } = useAccount();
  const { timeZone } = useSettings();
  const name = getDriverName(entry.driver);
  const time = formatInboxTime(entry.last_message.sent_at, today, timeZone);
  const preview = formatPreview(entry.last_message, userId);
  const isUnread = entry.unread_count > 0;
  const labelParts = [name, isUnread && `${entry.unread_count} unread`, time, preview];
  return (
    <Card aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      <Row gap="md">
        <Avatar name={entry.driver?.name} />
        <Column gap="xs" isFlexible>
          <Row justify="space-between">
            <AppText variant="heading" numberOfLines={1}>
              {name}
            </AppText>
            <AppText
              variant="secondary"
              color={isUnread ? 'accent' : 'secondary'}
              style={styles.time}
            >
              {time}
            </AppText>
          </Row>
          <Row justify="space-between">
            <AppText
              variant="secondary"
              color={isUnread ? 'text' : 'secondary'}
              numberOfLines={2}
              style={styles.preview}
            >
              {preview}
            </AppText>
            {isUnread && (
              <View style={styles.unreadBadge}>
                <AppText variant="label" color="onAccent" align="center">
                  {entry.unread_count}
                </AppText>
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 0 },
  preview: { flex: 1, minWidth: 0 },
  unreadBadge: {
    minWidth: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
