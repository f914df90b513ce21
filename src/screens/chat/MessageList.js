import { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { convertToChatMessages, getDeliveryState, isUnreadBy } from '../../domain/messages';
import { useCurrentUser } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';
import DayLabel from './DayLabel';
import JumpToLatestButton from './JumpToLatestButton';
import MessageBubble from './MessageBubble';
import MessagePhoto from './MessagePhoto';
import MessageText from './MessageText';
import ThreadStart from './ThreadStart';
import { useReadReceipts } from './useChat';

// A message counts as seen when all of it is in the viewport, or when it fills this much of the viewport.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 40 };
// Further than this from the latest message, the list holds its position when a new one arrives.
const SCROLLED_BACK_OFFSET = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: SCROLLED_BACK_OFFSET };

// The library's own date headers repeat after every 15-minute gap, so its messages get no `createdAt`.
function DaySeparator({ leadingItem }) {
  return leadingItem.isFirstOfDay && <DayLabel time={leadingItem.sentAt} />;
}

/** `thread` comes from useThread, and has at least one message. */
export default function MessageList({ thread }) {
  const { messages } = thread;
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { colors } = useTheme();
  const reportViewableItems = useReadReceipts();
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [mountCount, setMountCount] = useState(0);

  const chatMessages = useMemo(() => convertToChatMessages(messages), [messages]);
  const chatTheme = useMemo(
    () => ({ ...defaultTheme, colors: { ...defaultTheme.colors, background: colors.background } }),
    [colors],
  );

  function openMessage(message) {
    const { id, jobId, type } = message;
    if (getDeliveryState(message) === 'failed') navigation.navigate('UnsentItems');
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
          ItemSeparatorComponent: DaySeparator,
          ListFooterComponent: <ThreadStart thread={thread} />,
          maintainVisibleContentPosition: SCROLL_ANCHOR,
          viewabilityConfig: VIEWABILITY_CONFIG,
          onViewableItemsChanged: reportViewableItems,
          onScroll: ({ nativeEvent }) =>
            setIsScrolledBack(nativeEvent.contentOffset.y > SCROLLED_BACK_OFFSET),
        }}
      />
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
