import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Goes in a ScreenScroll or a list's `ListEmptyComponent`, a little above its center. */
export function EmptyState({
  icon,
  tone = 'blue',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow">
      <View className="grow" />
      <Card>
        <View className="items-center gap-2 px-2 py-5">
          <IconBadge icon={icon} tone={tone} size={80} />
          <Text variant="heading" role="heading" className="mt-1 text-center">
            {title}
          </Text>
          <Text variant="secondary" className="max-w-72 text-center">
            {message}
          </Text>
          {children ? <View className="mt-3 min-w-40 max-w-full gap-1">{children}</View> : null}
        </View>
      </Card>
      <View className="grow-[2]" />
    </View>
  );
}
