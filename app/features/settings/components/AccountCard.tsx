import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, RowContent, Text, useIsLargeText } from '@/components';
import { useUserData } from '@/context/UserDataContext';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function Avatar({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden className="size-11 items-center justify-center rounded-full bg-blue-tint">
      <Text variant="strong" color="blue-text" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

export function AccountCard(): ReactElement {
  const { user } = useUserData();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <RowContent
        title={user.name}
        subtitle={user.email ?? user.orgName}
        leading={!isLargeText && <Avatar name={user.name} />}
      />
    </Card>
  );
}
