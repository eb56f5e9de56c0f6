import BottomSheet from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from './ContentColumn';
import { FadeIn } from './FadeIn';
import { Overlay } from './Overlay';

const HANDLE_HEIGHT = 20;
const TOP_MARGIN = 12;
const snapPoints = ['100%'];
const animationConfigs = { duration: 220 };

interface SheetFrameProps {
  onClose: () => void;
  isDismissible: boolean;
  isFullHeight: boolean;
  children: ReactNode;
}

/**
 * The BottomSheet fills a container that is as high as its content, and layout keeps that container
 * on the bottom edge or the keyboard. The library's dynamic sizing can miss a container resize.
 */
export function SheetFrame({
  onClose,
  isDismissible,
  isFullHeight,
  children,
}: SheetFrameProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(window.height);
  const [contentHeight, setContentHeight] = useState(HANDLE_HEIGHT);
  const maxHeight = availableHeight - top - TOP_MARGIN - HANDLE_HEIGHT;

  return (
    <Overlay onClose={onClose}>
      <FadeIn>
        <View className="flex-1 bg-black/50" />
      </FadeIn>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <View
          className="flex-1 justify-end"
          onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            disabled={!isDismissible}
            onPress={() => onClose()}
            className="absolute inset-0"
          />
          <View
            className="w-full self-center"
            style={{ height: HANDLE_HEIGHT + contentHeight, maxWidth: MAX_CONTENT_WIDTH }}
          >
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animationConfigs={animationConfigs}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              snapPoints={snapPoints}
              enableDynamicSizing={false}
              enableContentPanningGesture={false}
              enableOverDrag={false}
              enablePanDownToClose={isDismissible}
              onClose={onClose}
            >
              <View
                className="absolute inset-x-0 top-0"
                style={{
                  maxHeight,
                  height: isFullHeight ? maxHeight : undefined,
                  paddingBottom: bottom,
                }}
                onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
              >
                {children}
              </View>
            </BottomSheet>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

function SheetBackground(): ReactElement {
  return <View className="absolute inset-0 rounded-t-sheet bg-surface" />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-1 w-9 rounded-full bg-neutral" />
    </View>
  );
}
