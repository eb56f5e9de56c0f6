import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, ScrollView, type HostInstance, type ScrollViewProps } from 'react-native';

// Leaves room for the error or hint under the input.
const INPUT_MARGIN = 36;

export interface FormScrollViewProps extends Omit<
  ScrollViewProps,
  'onFocus' | 'onBlur' | 'onLayout' | 'onScroll'
> {
  ref?: RefObject<ScrollView | null>;
}

/** Scrolls its focused input into view when the keyboard opens; iOS skips multiline inputs. */
export function FormScrollView({ ref, ...props }: FormScrollViewProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const viewport = useRef({ offset: 0, height: 0 });
  const focusedInput = useRef<HostInstance>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const container = scrollRef.current?.getNativeScrollRef();
      if (!container) return;
      // `top` ignores the scroll offset.
      focusedInput.current?.measureLayout(container, (_left, top, _width, height) => {
        const y = top + height + INPUT_MARGIN - viewport.current.height;
        if (y > viewport.current.offset) scrollRef.current?.scrollTo({ y: Math.min(y, top) });
      });
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onFocus={({ target }) => (focusedInput.current = target)}
      onBlur={() => (focusedInput.current = null)}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
    />
  );
}
