import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RefusedMessageActions } from './RefusedMessageActions';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { describeMessage } from '../../domain/chat';
import { colors, radius, spacing } from '../../styles/theme';

const MARKS = {
  refused: { label: 'Not sent', icon: 'alert-circle-outline' },
  offline: { label: 'offline – will send', icon: 'time-outline' },
  sending: { label: 'Sending…', icon: 'time-outline' },
  sent: { label: 'Sent', icon: 'checkmark' },
  delivered: { label: 'Delivered', icon: 'checkmark-done' },
  read: { label: 'Read', icon: 'checkmark-done-circle' },
};

/** `status` is an outgoing message's delivery status, and null for an incoming message. */
export const MessageBubble = memo(function MessageBubble({
  message,
  time,
  status,
  isFromOtherAdmin,
  onViewPhoto,
}) {
  const mark = MARKS[status];
  const textColor = mark ? 'onAccent' : 'text';
  const details = [isFromOtherAdmin && 'Another admin', message.sequence && time, mark?.label];
  return (
    <>
      <View style={[styles.bubble, mark ? styles.outgoing : styles.incoming]}>
        {message.photo_id && (
          <Touchable aria-label="View photo" onPress={() => onViewPhoto(message.photo_id)}>
            <PhotoImage photoId={message.photo_id} style={styles.photo} />
          </Touchable>
        )}
        {(Boolean(message.body) || !message.photo_id) && (
          <AppText selectable color={textColor}>
            {describeMessage(message)}
          </AppText>
        )}
        <Row gap="xs" justify="flex-end" style={mark && styles.outgoingDetails}>
          <AppText variant="label" color={mark ? 'onAccent' : 'secondary'} style={styles.details}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
          {mark && <Icon name={mark.icon} size={15} color="onAccent" />}
        </Row>
      </View>
      {status === 'refused' && <RefusedMessageActions message={message} />}
    </>
  );
});

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.highlight,
  },
  incoming: { alignSelf: 'flex-start', backgroundColor: colors.card },
  outgoing: { alignSelf: 'flex-end', backgroundColor: colors.accent },
  photo: {
    minWidth: 220,
    height: 160,
    marginVertical: spacing.xs,
    borderRadius: radius.control,
  },
  outgoingDetails: { opacity: 0.75 },
  details: { fontWeight: '400' },
});
