import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// The field's frame, and the hint or error under it.
const INPUT_CLEARANCE = 44;

function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scrollView?.getInnerViewRef();
  if (!input || !content?.contains(input)) return;

  const viewport = scrollView.getBoundingClientRect();
  const inputBottom = input.getBoundingClientRect().bottom + INPUT_CLEARANCE;
  if (inputBottom <= viewport.bottom) return;
  scrollView.scrollTo({ y: inputBottom - content.getBoundingClientRect().top - viewport.height });
}

/** Returns a ref for a ScrollView. When the keyboard shrinks one, iOS can leave the focused input out of view. */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, []);

  return scrollViewRef;
}
