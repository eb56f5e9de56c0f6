import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Modal, ScrollView } from 'react-native';

import {
  Button,
  ConfirmDialog,
  Overlay,
  ScreenScroll,
  SegmentedControl,
  Sheet,
  showToast,
  Spinner,
  SwitchRow,
  TextField,
  ToastHost,
} from '..';

beforeEach(() => jest.clearAllMocks());

it.each(['isDisabled', 'isLoading'])('a Button with %s ignores a press', (prop) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [prop]: true }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', disabled: true }));

  expect(onPress).not.toHaveBeenCalled();
});

it('a SegmentedControl reports its value as the checked radio', () => {
  const options = [
    { value: 'low', label: 'Low' },
    { value: 'high', label: 'High' },
  ];

  render(<SegmentedControl label="Priority" options={options} value="high" onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('High');
});

it('a SegmentedControl of tabs has the tab bar trait on an unflattened view on iOS', () => {
  const options = [{ value: 'issues', label: 'Issues' }];

  render(
    <SegmentedControl
      label="Details"
      role="tab"
      options={options}
      value="issues"
      onChange={jest.fn()}
    />,
  );

  expect(screen.getByLabelText('Details').props).toMatchObject({
    accessibilityRole: 'tabbar',
    collapsable: false,
  });
});

it('a Spinner passes its label to the native view', () => {
  render(<Spinner label="Adding photo" />);

  expect(screen.root).toHaveProp('accessibilityLabel', 'Adding photo');
});

it('a SwitchRow toggles when its title is pressed', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Email report" isChecked onChange={onChange} />);

  fireEvent.press(screen.getByText('Email report'));

  expect(onChange).toHaveBeenCalledWith(false);
});

describe("Android's back button", () => {
  const onClose = jest.fn();
  const pressBackButton = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  it('closes a Sheet', () => {
    render(
      <Sheet isOpen title="Reasons" onClose={onClose}>
        {null}
      </Sheet>,
    );

    pressBackButton();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('cancels a ConfirmDialog', () => {
    const content = {
      icon: 'lock-closed',
      tone: 'red',
      title: 'Overlock?',
      message: '',
      confirmLabel: 'Overlock',
    } as const;
    render(<ConfirmDialog isOpen {...content} onConfirm={jest.fn()} onCancel={onClose} />);

    pressBackButton();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('a screen reader announces', () => {
  it('the error of a field', () => {
    render(<TextField label="Title" error="Enter a title." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title.');
  });

  it('a toast', () => {
    render(<ToastHost />);

    act(() => showToast('Task created'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Task created');
  });
});

describe('when the keyboard leaves a ScreenScroll 300 dp', () => {
  const field = <TextField label="Note" />;

  function focusInputAt(top: number, content = field) {
    render(<ScreenScroll>{content}</ScreenScroll>);
    jest.mocked(ScrollView.prototype.getNativeScrollRef).mockReturnValueOnce({} as never);
    const measureLayout = jest.fn((_ancestor, onSuccess) => onSuccess(0, top, 320, 100));
    const focusEvent = { target: { measureLayout }, stopPropagation: jest.fn() };
    fireEvent(screen.getByLabelText('Note'), 'focus', focusEvent);
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 300 } } });
    DeviceEventEmitter.emit('keyboardDidShow', {});
  }

  it('scrolls a covered input and its error line into view', () => {
    focusInputAt(400);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 236 });
  });

  it('does not scroll for a visible input', () => {
    focusInputAt(50);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });

  it('does not scroll for an input in an Overlay', () => {
    focusInputAt(400, <Overlay onClose={jest.fn()}>{field}</Overlay>);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});
