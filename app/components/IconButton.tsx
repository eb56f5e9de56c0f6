import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'neutral' | 'plain';
  color?: ColorName;
  /** Set for toggles only. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  color,
  isSelected,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('size-12 p-0.5', isDisabled && 'opacity-40')}
    >
      <View
        className={clsx(
          'flex-1 items-center justify-center rounded-full',
          isSelected ? 'bg-primary' : variant === 'neutral' && 'bg-neutral',
        )}
      >
        <Icon name={icon} size={22} color={isSelected ? 'on-solid' : color} />
      </View>
    </Touchable>
  );
}
