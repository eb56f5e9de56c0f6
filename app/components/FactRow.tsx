import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from './layoutHooks';
import { Text } from './Text';

export interface Fact {
  label: string;
  value: string;
}

/** Captioned values spread across a card. They wrap where needed, and with large text form two columns. */
export function FactRow({ facts }: { facts: Fact[] }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
      {facts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className={clsx('max-w-full', isLargeText && 'min-w-[47%]')}
        >
          <Text variant="caption">{label}</Text>
          <Text variant="strong">{value}</Text>
        </View>
      ))}
    </View>
  );
}
