import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { shadows } from '@/theme';

import { announceMessage } from './announcements';
import { Banner, type BannerProps } from './Banner';
import { ContentColumn } from './ContentColumn';

// A toast sits below the header, whose buttons stay reachable.
const HEADER_HEIGHT = 68;
const visibilityMs = { success: 2500, info: 4000, error: 6000 };

/** Shows a message at the top of the screen and announces it. An open sheet or dialog dims it. */
export function showToast(message: string, type: keyof typeof visibilityMs = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: visibilityMs[type] });
  announceMessage(message);
}

function ToastBanner(props: BannerProps): ReactElement {
  return (
    <ContentColumn>
      <View className="rounded-field" style={shadows.raised}>
        <Banner {...props} />
      </View>
    </ContentColumn>
  );
}

function createRenderer(appearance: Pick<BannerProps, 'tone' | 'icon'>): ToastConfig[string] {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  return function renderToast({ text1 = '', isVisible }) {
    return isVisible && <ToastBanner {...appearance} message={text1} />;
  };
}

const toastConfig: ToastConfig = {
  success: createRenderer({ tone: 'emerald', icon: 'checkmark-circle-outline' }),
  info: createRenderer({ tone: 'blue', icon: 'information-circle-outline' }),
  error: createRenderer({ tone: 'red', icon: 'alert-circle-outline' }),
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : 180;
  return (
    <Toast
      config={toastConfig}
      topOffset={top + HEADER_HEIGHT}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
