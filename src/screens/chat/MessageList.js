import { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { convertToChatMessages, isUnreadBy } from '../../domain/messages';
import { useCurrentUser } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';
import DayLabel from './DayLabel';
import JumpToLatestButton from './JumpToLatestButton';
import JumpToUnreadButton from './JumpToUnreadButton';
import MessageBubble from './MessageBubble';
import MessagePhoto from './MessagePhoto';
import MessageText from './MessageText';
import ThreadStart from './ThreadStart';
import UnreadMarker from './UnreadMarker';
import { useReadReceipts } from './useChat';
import { useScrollToMarker } from './useScrollToMarker';

// A message counts as seen when all of it is in the viewport, or when it fills this much of the viewport.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 40 };
// Further than this from the latest message, the list holds its position when a new one arrives.
const SCROLLED_BACK_OFFSET = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: SCROLLED_BACK_OFFSET };

// The library's own date headers repeat after every 15-minute gap, so its messages get no `createdAt`.
function MessageSeparator({ leadingItem: message }) {
  return (
    <View>
      {message.isFirstOfDay && <DayLabel time={message.sentAt} />}
      {message.isFirstUnread && <UnreadMarker />}
    </View>
  );
}

/** `thread` comes from useThread, and has at least one message. `unreadMarker` comes from useUnreadMarker. */
export default function MessageList({ job, thread, unreadMarker }) {
  const { messages } = thread;
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { colors } = useTheme();
  const reportViewableItems = useReadReceipts();
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [mountCount, setMountCount] = useState(0);

  const { firstUnreadId } = unreadMarker;
  const markerScroll = useScrollToMarker(thread, firstUnreadId);
  const { trackMarker } = markerScroll;
  const handleViewableItems = useCallback(
    (change) => {
      reportViewableItems(change);
      trackMarker(change);
    },
    [reportViewableItems, trackMarker],
  );
  const chatMessages = useMemo(
    () => convertToChatMessages(messages, { userId: user.id, driverId: job.driverId, firstUnreadId }),
    [messages, user.id, job.driverId, firstUnreadId],
  );
  const chatTheme = useMemo(
    () => ({ ...defaultTheme, colors: { ...defaultTheme.colors, background: colors.background } }),
    [colors],
  );

  function openMessage({ id, jobId, type, deliveryState }) {
    if (deliveryState === 'failed') navigation.navigate('UnsentItems');
    else if (type === 'image') navigation.navigate('ChatPhoto', { jobId, messageId: id });
  }

  // The library exposes no ref to its list, and a new list starts at the latest message.
  function jumpToLatest() {
    setMountCount(mountCount + 1);
    setIsScrolledBack(false);
  }

  return (
    <>
      <Chat
        key={mountCount}
        user={user}
        messages={chatMessages}
        theme={chatTheme}
        usePreviewData={false}
        disableImageGallery
        // The library's composer handles only the iOS keyboard. Ours is the screen's footer.
        customBottomComponent={() => null}
        renderBubble={({ child, message }) => <MessageBubble message={message}>{child}</MessageBubble>}
        renderTextMessage={(message) => <MessageText message={message} />}
        renderImageMessage={(message, maxWidth) => (
          <MessagePhoto message={message} maxWidth={maxWidth} onPress={() => openMessage(message)} />
        )}
        onMessagePress={openMessage}
        onEndReached={thread.loadNextPage}
        isLastPage={!thread.hasEarlierMessages}
        flatListProps={{
          testID: 'message-list',
          contentContainerStyle: styles.content,
          ItemSeparatorComponent: MessageSeparator,
          ListFooterComponent: (
            <View>
              <ThreadStart thread={thread} />
              {chatMessages.at(-1).isFirstUnread && <UnreadMarker />}
            </View>
          ),
          maintainVisibleContentPosition: SCROLL_ANCHOR,
          viewabilityConfig: VIEWABILITY_CONFIG,
          onViewableItemsChanged: handleViewableItems,
          ...markerScroll.listProps,
          onScroll: ({ nativeEvent }) =>
            setIsScrolledBack(nativeEvent.contentOffset.y > SCROLLED_BACK_OFFSET),
        }}
      />
      {unreadMarker.count > 0 && markerScroll.isMarkerHidden && (
        <JumpToUnreadButton
          count={unreadMarker.count}
          isLoading={markerScroll.isScrolling}
          onPress={markerScroll.scrollToMarker}
        />
      )}
      {isScrolledBack && (
        <JumpToLatestButton
          unreadCount={messages.filter((message) => isUnreadBy(message, user.id)).length}
          onPress={jumpToLatest}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The library indents each message by 20, and the screen's margin is 16.
  content: { marginLeft: -spacing.xs },
});
