import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon, Touchable } from '@/components';

const appearances = {
  unchecked: { action: 'Mark OK', className: 'border-2 border-outline', icon: undefined },
  ok: { action: 'Continue after', className: 'bg-success', icon: 'checkmark' },
  issue: { action: 'Edit issue', className: 'bg-danger', icon: 'alert' },
} as const;

interface CheckButtonProps {
  unitNumber: string;
  result: Schemas['CheckResult'];
  onPress: () => void;
}

export function CheckButton({ unitNumber, result, onPress }: CheckButtonProps): ReactElement {
  const { action, className, icon } = appearances[result];
  return (
    <Touchable
      aria-label={`${action}: unit ${unitNumber}`}
      onPress={onPress}
      className="justify-center pl-2.5 pr-3.5"
    >
      <View className={clsx('size-10 items-center justify-center rounded-full', className)}>
        {icon && <Icon name={icon} size={26} color="on-solid" />}
      </View>
    </Touchable>
  );
}
