import { render, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';

import { ScreenList, Text } from '..';

it('a Text that shrinks to fit has no fixed line height', () => {
  render(
    <Text adjustsFontSizeToFit style={{ lineHeight: 36 }}>
      305
    </Text>,
  );

  expect(StyleSheet.flatten(screen.getByText('305').props.style).lineHeight).toBeUndefined();
});

it('a ScreenList keeps rows outside its viewport attached', () => {
  render(<ScreenList data={[]} renderItem={() => null} />);

  expect(screen.UNSAFE_getByType(ScrollView).props.removeClippedSubviews).toBe(false);
});
