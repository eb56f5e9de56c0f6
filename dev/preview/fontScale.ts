import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type LayoutChangeEvent,
  type TextProps,
} from 'react-native';

import { FONT_SCALE_KEY } from './protocol';

const DEFAULT_LINE_HEIGHT_RATIO = 1.2;

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function applyStoredFontScale(): void {
  Dimensions.get('window').fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
}

/** react-native-web ignores `adjustsFontSizeToFit`. */
function shrinkTextToFit({ nativeEvent }: LayoutChangeEvent): void {
  const { target } = nativeEvent as unknown as { target: HTMLElement };
  const fontSize = parseFloat(getComputedStyle(target).fontSize);
  if (target.scrollWidth > target.clientWidth)
    target.style.fontSize = `${Math.floor((fontSize * target.clientWidth) / target.scrollWidth)}px`;
}

function addFontScaling(component: ForwardRefComponent): void {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
    const { fontScale } = useWindowDimensions();
    const onLayout = props.adjustsFontSizeToFit ? shrinkTextToFit : props.onLayout;
    if (!allowFontScaling || fontScale === 1) return render({ ...props, onLayout }, ref);
    const scale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
    const { fontSize = 16, lineHeight = fontSize * DEFAULT_LINE_HEIGHT_RATIO } =
      StyleSheet.flatten(style) ?? {};
    const scaledStyle = {
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
    };
    return render({ ...props, onLayout, style: [style, scaledStyle] }, ref);
  };
}

/** react-native-web has no system font size. This reads one from localStorage on each resize. */
export function simulateFontScale(): void {
  applyStoredFontScale();
  Dimensions.addEventListener('change', applyStoredFontScale);
  for (const component of [Text, TextInput])
    addFontScaling(component as unknown as ForwardRefComponent);
}
