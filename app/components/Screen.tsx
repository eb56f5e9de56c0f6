import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from './layoutHooks';

/**
 * The root of every screen and pane: a Header, then a ScreenScroll or ScreenList, then an optional
 * FooterBar. It shrinks above the keyboard, which edge-to-edge Android does not do by itself.
 */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View className="flex-1 bg-page" style={{ paddingLeft: left, paddingRight: right }}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1 }}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
