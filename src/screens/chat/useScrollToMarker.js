import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

const SCROLL_INTERVAL_MS = 100;
const SCROLLING_BATCH_SIZE = 40;
// Leaves the day's label in view above the marker.
const MARKER_MARGIN = 96;

/** The chat library exposes no ref to its list, so these components record what scrolling needs in `layout`. */
function createListComponents(layout) {
  function ListScrollView({ ref, ...props }) {
    const scrollViewRef = useRef(null);
    useImperativeHandle(ref, () => {
      layout.scrollView = scrollViewRef.current;
      return scrollViewRef.current;
    });
    return <ScrollView ref={scrollViewRef} {...props} />;
  }

  function ListCell({ item, onLayout, onFocusCapture, style, children }) {
    function recordLayout(event) {
      const { y, height } = event.nativeEvent.layout;
      layout.endOffsetsById.set(item.id, y + height);
      onLayout?.(event);
    }
    return (
      <View onLayout={recordLayout} onFocusCapture={onFocusCapture} style={style}>
        {children}
      </View>
    );
  }

  return {
    renderScrollComponent: (props) => <ListScrollView {...props} />,
    CellRendererComponent: ListCell,
    onLayout({ nativeEvent }) {
      layout.viewportHeight = nativeEvent.layout.height;
    },
  };
}

/**
 * Scrolls the message list back to the unread marker. Pass `listProps` to the list, and its viewability changes to
 * `trackMarker`. `isMarkerHidden` is true while the marker has not been in the viewport.
 */
export function useScrollToMarker({ error, loadNextPage }, firstUnreadId) {
  const [layout] = useState(() => ({ scrollView: null, viewportHeight: 0, endOffsetsById: new Map() }));
  const [listComponents] = useState(() => createListComponents(layout));
  const [visibility, setVisibility] = useState('unknown');
  const [isRequested, setIsRequested] = useState(false);
  const isScrolling = isRequested && (Boolean(firstUnreadId) || !error);

  useEffect(() => {
    if (isScrolling && !firstUnreadId) loadNextPage();
  }, [isScrolling, firstUnreadId, loadNextPage]);

  // The list lays a message out only when the viewport is near it.
  useEffect(() => {
    if (!isScrolling) return undefined;
    const intervalId = setInterval(() => {
      const endOffset = layout.endOffsetsById.get(firstUnreadId);
      if (endOffset === undefined) {
        layout.scrollView.scrollToEnd({ animated: false });
        return;
      }
      layout.scrollView.scrollTo({ y: endOffset + MARKER_MARGIN - layout.viewportHeight, animated: false });
      setIsRequested(false);
      setVisibility('seen');
    }, SCROLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isScrolling, firstUnreadId, layout]);

  const trackMarker = useCallback(({ viewableItems }) => {
    const isViewable = viewableItems.some(({ item }) => item.isFirstUnread);
    setVisibility((current) => (isViewable || current === 'seen' ? 'seen' : 'hidden'));
  }, []);

  return {
    listProps: { ...listComponents, ...(isScrolling && { maxToRenderPerBatch: SCROLLING_BATCH_SIZE }) },
    trackMarker,
    isMarkerHidden: visibility === 'hidden',
    isScrolling,
    scrollToMarker: () => setIsRequested(true),
  };
}
