import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '@/theme';

import { Divider } from './Divider';

/** A card without padding that draws a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="overflow-hidden rounded-card bg-surface" style={shadows.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a ListCard, for virtualized lists. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden bg-surface',
        isFirst && 'rounded-t-card',
        isLast && 'rounded-b-card',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
