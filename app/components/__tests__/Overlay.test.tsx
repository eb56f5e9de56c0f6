import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';

import { Overlay, Text } from '..';

const closeOuter = jest.fn();
const closeInner = jest.fn();

function Overlays({ innerText }: { innerText?: string }) {
  return (
    <Overlay onClose={closeOuter}>
      <Text>Outer</Text>
      {innerText !== undefined && (
        <Overlay onClose={closeInner}>
          <Text>{innerText}</Text>
        </Overlay>
      )}
    </Overlay>
  );
}

beforeEach(() => jest.clearAllMocks());

describe('a nested Overlay', () => {
  beforeEach(() => {
    render(<Overlays innerText="Inner" />);
  });

  it('shares the Modal of the outer one', () => {
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('hides the outer one from screen readers', () => {
    expect(screen.queryByText('Outer')).toBeNull();
  });

  it("receives Android's back button alone", () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(closeInner).toHaveBeenCalledTimes(1);
    expect(closeOuter).not.toHaveBeenCalled();
  });

  it("receives VoiceOver's escape gesture on an unflattened view", () => {
    const layer = screen.UNSAFE_getAllByProps({ collapsable: false }).at(-1)!;

    layer.props.onAccessibilityEscape();

    expect(closeInner).toHaveBeenCalledTimes(1);
  });

  it('shows updated children', () => {
    screen.rerender(<Overlays innerText="Updated" />);

    expect(screen.getByText('Updated')).toBeVisible();
  });

  it('reveals the outer one when it unmounts', () => {
    screen.rerender(<Overlays />);

    expect(screen.getByText('Outer')).toBeVisible();
    expect(screen.queryByText('Inner')).toBeNull();
  });
});

it('an Overlay dismisses the keyboard on mount only', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<Overlays />);

  screen.rerender(<Overlays />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
