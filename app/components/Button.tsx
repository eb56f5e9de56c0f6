import { clsx } from 'clsx';
import { useContext, type ReactElement } from 'react';

import { ButtonRowContext } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { className: 'bg-primary', color: 'on-solid' },
  success: { className: 'bg-success', color: 'on-solid' },
  danger: { className: 'bg-danger', color: 'on-solid' },
  dangerTint: { className: 'bg-red-tint', color: 'red-text' },
  neutral: { className: 'bg-neutral', color: 'foreground' },
  surface: { className: 'bg-surface', color: 'foreground' },
  plain: { className: 'bg-transparent', color: 'accent' },
} as const;

const sizes = {
  small: { className: 'min-h-11', hitSlop: 2, textVariant: 'label', iconSize: 18 },
  medium: { className: 'min-h-[52px]', hitSlop: 0, textVariant: 'strong', iconSize: 20 },
  large: { className: 'min-h-16', hitSlop: 0, textVariant: 'heading', iconSize: 24 },
} as const;

const singleLineProps = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: IconName;
  isDisabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
  /** Shrinks the label instead of wrapping it, so that the button's size never changes. */
  isSingleLine?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled = false,
  isLoading = false,
  isSingleLine = false,
  accessibilityLabel = label,
  accessibilityHint,
  className,
}: ButtonProps): ReactElement {
  const isInButtonRow = useContext(ButtonRowContext);
  const { color } = variants[variant];
  const { hitSlop, textVariant, iconSize } = sizes[size];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isLoading}
      hitSlop={hitSlop}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-button py-2',
        isSingleLine || isInButtonRow ? 'px-2' : 'px-3.5',
        isInButtonRow && 'grow',
        variants[variant].className,
        sizes[size].className,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={color} />
      )}
      <Text
        variant={textVariant}
        color={color}
        className="shrink text-center"
        {...(isSingleLine && singleLineProps)}
      >
        {label}
      </Text>
    </Touchable>
  );
}
