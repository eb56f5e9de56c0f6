import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
}

/**
 * An inline text action. Negative margins keep the 48 dp target from growing its row; `hitSlop`
 * would be clipped to the row's bounds.
 */
export function LinkButton({
  label,
  onPress,
  icon,
  accessibilityLabel = label,
}: LinkButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="-mx-2 -my-3 min-h-12 min-w-12 flex-row items-center gap-1.5 px-2"
    >
      {icon && <Icon name={icon} size={18} color="accent" />}
      <Text variant="label" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}
