import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, RefreshControl, type FlatListProps, type ScrollViewProps } from 'react-native';

import { useColors } from '@/theme';

import { contentColumnStyle, PAGE_MARGIN } from './ContentColumn';
import { FormScrollView, type FormScrollViewProps } from './FormScrollView';
import { useBottomInset } from './layoutHooks';

const CONTENT_GAP = 12;

/** Enables pull to refresh; the indicator shows until the promise settles. */
type RefreshHandler = () => Promise<unknown>;

function useScrollProps(onRefresh: RefreshHandler | undefined, gap: number): ScrollViewProps {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      ...contentColumnStyle,
      flexGrow: 1,
      gap,
      paddingTop: 4,
      paddingBottom: PAGE_MARGIN + bottomInset,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        tintColor={colors.muted}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

interface ScreenScrollProps extends Pick<FormScrollViewProps, 'ref'> {
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

/** The scrolling body of a Screen, with the page margin and a 12 dp gap between its children. */
export function ScreenScroll({ onRefresh, ...props }: ScreenScrollProps): ReactElement {
  return <FormScrollView {...useScrollProps(onRefresh, CONTENT_GAP)} {...props} />;
}

interface ScreenListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?: RefreshHandler;
  /** Set for lists of cards; rows in ListCardItems touch each other. */
  hasGap?: boolean;
  ref?: Ref<FlatList<Item>>;
}

/** The virtualized counterpart of ScreenScroll. */
export function ScreenList<Item>({
  onRefresh,
  hasGap = false,
  ...props
}: ScreenListProps<Item>): ReactElement {
  const scrollProps = useScrollProps(onRefresh, hasGap ? CONTENT_GAP : 0);
  // On Android, clipping a row dismisses the Modal that it opened, as when the keyboard covers it.
  return <FlatList removeClippedSubviews={false} {...scrollProps} {...props} />;
}
