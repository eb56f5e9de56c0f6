import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

// Leaves room for the error or hint under the input.
const INPUT_MARGIN = 36;

export interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: RefObject<ScrollView | null>;
}

/** Scrolls its focused input into view when the keyboard opens; iOS skips multiline inputs. */
export function FormScrollView({ ref, ...props }: FormScrollViewProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const container = scrollRef.current?.getNativeScrollRef();
      if (!container) return;
      // `top` ignores the scroll offset. An input of another scroll view gets no callback.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        container,
        (_left, top, _width, height) => {
          const y = top + height + INPUT_MARGIN - viewport.current.height;
          if (y > viewport.current.offset) scrollRef.current?.scrollTo({ y: Math.min(y, top) });
        },
      );
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
    />
  );
}
