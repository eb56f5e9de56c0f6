import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, RowContent, Text } from '@/components';
import { useUserData } from '@/context/UserDataContext';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function AccountCard(): ReactElement {
  const { user } = useUserData();
  return (
    <Card>
      <RowContent
        title={user.name}
        subtitle={user.email ?? user.orgName}
        leading={
          <View
            aria-hidden
            className="size-11 items-center justify-center rounded-full bg-blue-tint"
          >
            <Text variant="strong" color="blue-text" allowFontScaling={false}>
              {getInitials(user.name)}
            </Text>
          </View>
        }
      />
    </Card>
  );
}
