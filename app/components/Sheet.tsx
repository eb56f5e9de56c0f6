import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from './ContentColumn';
import { FadeIn } from './FadeIn';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const HANDLE_HEIGHT = 20;
const TOP_MARGIN = 12;
const animationConfigs = { duration: 200 };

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
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet(props: SheetProps): ReactElement {
  const { onClose, isDismissible = true, isScrollable = true } = props;
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [containerHeight, setContainerHeight] = useState(height);
  const maxHeight = containerHeight - top - TOP_MARGIN - HANDLE_HEIGHT;

  return (
    <Overlay onClose={onClose}>
      <FadeIn>
        <View className="flex-1 bg-black/50" />
      </FadeIn>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <View
          className="flex-1"
          onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            disabled={!isDismissible}
            onPress={() => onClose()}
            className="flex-1"
          />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={animationConfigs}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            enablePanDownToClose={isDismissible}
            onClose={onClose}
            style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
          >
            <BottomSheetView>
              <View
                className="bg-surface"
                style={{
                  maxHeight,
                  height: isScrollable ? undefined : maxHeight,
                  paddingBottom: bottom,
                }}
              >
                <SheetContent {...props} />
              </View>
            </BottomSheetView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

function SheetHandle(): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-t-sheet bg-surface"
      style={{ height: HANDLE_HEIGHT }}
    >
      <View className="h-1 w-9 rounded-full bg-neutral" />
    </View>
  );
}

function SheetContent({
  title,
  subtitle,
  closeIcon = 'close',
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  return (
    <>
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
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerClassName="gap-3 px-4 pb-3"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1 gap-3 px-4">{children}</View>
      )}
      {footer ? <View className="gap-3 px-4 pb-3 pt-1">{footer}</View> : null}
    </>
  );
}
