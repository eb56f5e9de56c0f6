import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from './layoutHooks';
import { RowContent, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'leading'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ isChecked, onChange, ...content }: SwitchRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={isChecked}
      accessibilityHint={content.subtitle}
      onPress={() => onChange(!isChecked)}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-3"
    >
      <View className="flex-1">
        <RowContent {...content} leading={!isLargeText && content.leading} />
      </View>
      <View
        className={clsx(
          'w-[50px] rounded-full p-0.5',
          isChecked ? 'items-end bg-primary' : 'items-start bg-gray-solid',
        )}
      >
        <View className="size-[26px] rounded-full bg-on-solid" />
      </View>
    </Touchable>
  );
}
