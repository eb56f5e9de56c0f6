import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

export const PAGE_MARGIN = 16;
export const MAX_CONTENT_WIDTH = 720;

export const contentColumnStyle: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: PAGE_MARGIN,
};

/** Applies the page margin and the maximum content width to content that does not scroll. */
export function ContentColumn(props: Omit<ViewProps, 'style'>): ReactElement {
  return <View style={contentColumnStyle} {...props} />;
}
