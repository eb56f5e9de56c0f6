import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Not a function of the pressed state: NativeWind drops those on native. */
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a Pressable with a role and a pressed state. */
export function Touchable({ className, role = 'button', ...props }: TouchableProps): ReactElement {
  return <Pressable role={role} className={clsx('active:opacity-70', className)} {...props} />;
}
