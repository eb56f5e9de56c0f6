import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FormScrollView } from './FormScrollView';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  /** Must close the sheet, unless `isDismissible` is false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  closeIcon?: IconName;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** When false, a swipe or a tap outside does nothing, which protects typed text. */
  isDismissible?: boolean;
  /** Set to false when the content is a FlatList; the sheet then takes its full height. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The content is mounted only while `isOpen`, so its state starts fresh each time. */
export function Sheet({
  isOpen,
  title,
  subtitle,
  closeIcon = 'close',
  onClose,
  footer,
  isDismissible = true,
  isScrollable = true,
  children,
}: SheetProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <SheetFrame onClose={onClose} isDismissible={isDismissible} isFullHeight={!isScrollable}>
      <View className="flex-row items-center gap-3 px-4 pb-3">
        <View className="flex-1">
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton icon={closeIcon} label="Close" onPress={onClose} />
      </View>
      {isScrollable ? (
        <FormScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-4 pb-3">
          {children}
        </FormScrollView>
      ) : (
        <View className="flex-1 gap-3 px-4">{children}</View>
      )}
      {footer ? <View className="gap-3 px-4 pb-3 pt-1">{footer}</View> : null}
    </SheetFrame>
  );
}
