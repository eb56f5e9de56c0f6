import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface Fact {
  label: string;
  value: string;
}

/** Captioned values spread across a card; they wrap when they do not fit. */
export function FactRow({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
      {facts.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} className="max-w-full">
          <Text variant="caption">{label}</Text>
          <Text variant="strong">{value}</Text>
        </View>
      ))}
    </View>
  );
}
