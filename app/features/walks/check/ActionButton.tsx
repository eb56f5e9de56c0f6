import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components';

/** The action bar does not scroll, so larger text would leave a small phone no room for rows. */
export const ACTION_BAR_MAX_FONT_SCALE = 1.3;

type ActionButtonProps = ComponentProps<typeof Button> & { isMain?: boolean };

/** A 64 dp button whose width does not depend on its label. */
export function ActionButton({ isMain = false, ...props }: ActionButtonProps): ReactElement {
  return (
    <View className={isMain ? 'flex-[4]' : 'flex-[3]'}>
      <Button size="large" isSingleLine {...props} />
    </View>
  );
}
