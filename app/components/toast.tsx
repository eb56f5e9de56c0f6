import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { type ColorName, shadows, useColors } from '@/theme';

import { announceMessage } from './announcements';
import { ContentColumn } from './ContentColumn';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TOP_MARGIN = 10;
const visibilityMs = { success: 2500, info: 4000, error: 6000 };

/** Shows a message at the top of the screen and announces it. An open sheet or dialog dims it. */
export function showToast(message: string, type: keyof typeof visibilityMs = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: visibilityMs[type] });
  announceMessage(message);
}

interface ToastAppearance {
  backgroundColor: ColorName;
  icon: IconName;
}

/** Covers the header's title, but neither Back nor the banners and status cards below the header. */
function ToastContent({
  backgroundColor,
  icon,
  message,
}: ToastAppearance & { message: string }): ReactElement {
  const colors = useColors();
  return (
    <ContentColumn pointerEvents="box-none">
      <View
        className="ml-[50px] min-h-[52px] flex-row items-center gap-2 rounded-card px-4 py-2"
        style={[shadows.raised, { backgroundColor: colors[backgroundColor] }]}
      >
        <Icon name={icon} color="on-solid" />
        <Text variant="label" color="on-solid" className="shrink">
          {message}
        </Text>
      </View>
    </ContentColumn>
  );
}

function createRenderer(appearance: ToastAppearance): ToastConfig[string] {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  return function renderToast({ text1 = '', isVisible }) {
    return isVisible && <ToastContent {...appearance} message={text1} />;
  };
}

const toastConfig: ToastConfig = {
  success: createRenderer({ backgroundColor: 'success', icon: 'checkmark-circle-outline' }),
  info: createRenderer({ backgroundColor: 'primary', icon: 'information-circle-outline' }),
  error: createRenderer({ backgroundColor: 'danger', icon: 'alert-circle-outline' }),
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : 180;
  return (
    <Toast
      config={toastConfig}
      topOffset={top + TOP_MARGIN}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
