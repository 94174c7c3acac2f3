import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { space } from '../constants/theme';

// Leaves room for one line of error text below the input.
const INPUT_BOTTOM_MARGIN = space.xxl;

/** A vertical ScrollView that scrolls its focused input into view once the keyboard has reduced its height. */
export default function FormScrollView({ ref, ...props }) {
  const scrollViewRef = useRef(null);
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToFocusedInput(scrollViewRef.current));
    return () => subscription.remove();
  }, []);

  return <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...props} />;
}

function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scrollView.getInnerViewRef();
  if (!input || !content?.contains(input)) return;

  const viewport = scrollView.getNativeScrollRef().getBoundingClientRect();
  const overflow = input.getBoundingClientRect().bottom + INPUT_BOTTOM_MARGIN - viewport.bottom;
  const scrollOffset = viewport.top - content.getBoundingClientRect().top;
  if (overflow > 0) scrollView.scrollTo({ y: scrollOffset + overflow });
}
