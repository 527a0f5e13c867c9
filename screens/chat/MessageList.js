import memoize from 'lodash/memoize';
import { useEffect, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { MessageBubble } from './MessageBubble';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { useAccount } from '../../context/AccountContext';
import { getDatePart } from '../../domain/calendar';
import { formatDayLabel, getDeliveryStatus, getThreadRole } from '../../domain/chat';
import { formatTime } from '../../domain/format';
import { instantToWallClock } from '../../domain/timeZone';
import { useToday } from '../../hooks/useNow';
import { useSettings } from '../../services/profile.service';
import { useUploads } from '../../services/uploads.service';
import { colors, radius, spacing } from '../../styles/theme';

const SCROLLED_BACK_OFFSET = 400;
// Holds the reader's position when a message arrives, unless they are at the latest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

function OlderMessagesStatus({ query }) {
  if (!query.isError) {
    return <ActivityIndicator aria-label="Loading earlier messages" color={colors.accent} />;
  }
  return (
    <Banner
      message="Couldn’t load earlier messages."
      actionLabel="Retry"
      onAction={() => query.refetch()}
    />
  );
}

/** `messages` are newest first. `olderQuery` is the request for those that are not stored yet. */
export function MessageList({ address, thread, messages, isOffline, olderQuery, onLoadOlder }) {
  const { userId } = useAccount();
  const { timeZone } = useSettings();
  const today = useToday();
  const listRef = useRef(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [viewedPhotoId, setViewedPhotoId] = useState(null);
  const refusedIds = useUploads().data?.refused.map(({ record_id }) => record_id) ?? [];
  const role = getThreadRole(address, userId);
  // Time zone conversion is slow on Hermes, and every row needs it on each render.
  const getWallClock = useMemo(
    () => memoize((instant) => instantToWallClock(instant, timeZone)),
    [timeZone],
  );

  const ownLatestId = messages[0].sender_id === userId ? messages[0].id : null;
  useEffect(() => {
    if (ownLatestId) listRef.current.scrollToOffset({ offset: 0 });
  }, [ownLatestId]);

  function renderMessage({ item: message, index }) {
    const wallClock = getWallClock(message.sent_at);
    const date = getDatePart(wallClock);
    const previous = messages[index + 1];
    const isFirstOfDay = !previous || getDatePart(getWallClock(previous.sent_at)) !== date;
    const isOutgoing = message.sender_role === role;
    return (
      <View>
        {isFirstOfDay && (
          <AppText variant="secondary" align="center" style={styles.day}>
            {formatDayLabel(date, today)}
          </AppText>
        )}
        <MessageBubble
          message={message}
          time={formatTime(wallClock)}
          status={isOutgoing ? getDeliveryStatus(message, { thread, isOffline, refusedIds }) : null}
          isFromOtherAdmin={isOutgoing && message.sender_id !== userId}
          onViewPhoto={setViewedPhotoId}
        />
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={renderMessage}
        initialNumToRender={15}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > SCROLLED_BACK_OFFSET)
        }
        onEndReached={onLoadOlder}
        ListFooterComponent={olderQuery && <OlderMessagesStatus query={olderQuery} />}
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-down"
          label="Go to latest message"
          style={styles.latestButton}
          onPress={() => listRef.current.scrollToOffset({ offset: 0 })}
        />
      )}
      {viewedPhotoId && (
        <PhotoViewer
          photoIds={[viewedPhotoId]}
          initialIndex={0}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  day: { paddingVertical: spacing.sm },
  latestButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.highlightBorder,
    backgroundColor: colors.highlight,
  },
});
