import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components';

export function UnavailableHint({ reason }: { reason: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="cloud-offline-outline" size={16} color="muted" />
      <Text variant="secondary" className="shrink">
        {reason}
      </Text>
    </View>
  );
}
