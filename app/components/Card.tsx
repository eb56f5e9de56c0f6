import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Shown opposite the title: a LinkButton, a Badge or a count. */
  accessory?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  children?: ReactNode;
}

export function Card({
  title,
  accessory,
  onPress,
  accessibilityLabel,
  className,
  children,
}: CardProps): ReactElement {
  const containerProps = {
    className: clsx('gap-3 rounded-card bg-surface p-4', className),
    style: shadows.card,
  };
  const content = (
    <>
      {title !== undefined && <CardHeader title={title} accessory={accessory} />}
      {children}
    </>
  );
  if (!onPress) return <View {...containerProps}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} {...containerProps}>
      {content}
    </Touchable>
  );
}

function CardHeader({ title, accessory }: { title: string; accessory?: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Text variant="heading" role="heading" className="shrink">
        {title}
      </Text>
      {accessory}
    </View>
  );
}
