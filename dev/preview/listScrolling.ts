import { FlatList } from 'react-native';

/**
 * In react-native-web, a list with an `initialScrollIndex` renders no new rows at offset 0, so a
 * jump to its top leaves it blank. React Native's own list has no such case.
 */
export function preventBlankListAtTop(): void {
  const { scrollToOffset } = FlatList.prototype;
  FlatList.prototype.scrollToOffset = function scrollToNonzeroOffset(params) {
    scrollToOffset.call(this, { ...params, offset: Math.max(params.offset, 1) });
  };
}
