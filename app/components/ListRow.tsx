import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { useIsLargeText } from './layoutHooks';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Usually an IconBadge. */
  leading?: ReactNode;
  /** A string is shown as muted text. It moves under the title when the font size is large. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** The unpadded content of a row, for use inside a Card. */
export function RowContent({
  title,
  subtitle,
  leading,
  trailing,
  hasChevron = false,
}: RowContentProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View
        className={clsx('flex-1', isStacked ? 'items-start gap-1' : 'flex-row items-center gap-3')}
      >
        <View className={isStacked ? 'self-stretch' : 'flex-1'}>
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {typeof trailing === 'string' ? <Text variant="secondary">{trailing}</Text> : trailing}
      </View>
      {hasChevron && <Icon name="chevron-forward" color="muted" />}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
}

export function ListRow({ onPress, ...content }: ListRowProps): ReactElement {
  const className = 'min-h-[52px] justify-center px-4 py-3';
  if (!onPress) {
    return (
      <View className={className}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} className={className}>
      <RowContent hasChevron {...content} />
    </Touchable>
  );
}
