import { clsx } from 'clsx';
import type { ReactElement } from 'react';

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

export type ButtonVariant = keyof typeof variants;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof sizes;
  icon?: IconName;
  isDisabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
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
  accessibilityLabel = label,
  accessibilityHint,
  className,
}: ButtonProps): ReactElement {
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
        'flex-row items-center justify-center gap-2 rounded-button px-3.5 py-2',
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
      <Text variant={textVariant} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
