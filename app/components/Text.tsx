import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors, type ColorName } from '@/theme';
import { fontWeights, textVariants, type FontWeight, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `muted` for the secondary and caption variants, else to `foreground`. */
  color?: ColorName;
  weight?: FontWeight;
}

/** Size, color and weight come from the props; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  color,
  weight,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'muted' : 'foreground';
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        textVariants[variant],
        { color: colors[color ?? defaultColor], fontVariant: ['tabular-nums'] },
        weight && { fontWeight: fontWeights[weight] },
        style,
        // iOS shrinks the font to 4 pt if pixel rounding leaves the frame below a fixed lineHeight.
        props.adjustsFontSizeToFit && { lineHeight: undefined },
      ]}
      {...props}
    />
  );
}
