import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type ListRenderItemInfo, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ContentColumn, ScreenList, Text } from '@/components';
import { useUserData } from '@/context/UserDataContext';

import { formatGroupTitle } from '../unitLabels';
import type { RowMetrics } from './listLayout';
import { type ListScrollOptions, useListScroll } from './useListScroll';

type Unit = Schemas['Unit'];

// No top padding, which would shift every row from its computed offset.
const CONTENT_STYLE = { flexGrow: 1, paddingBottom: 16 };

export interface UnitRowsProps extends ListScrollOptions {
  groups: readonly Schemas['UnitGroup'][];
  renderRow: (unit: Unit, metrics: RowMetrics) => ReactElement;
  emptyState: ReactElement;
}

/** A virtualized list with one card per group. */
export function UnitRows({
  groups,
  renderRow,
  emptyState,
  ...options
}: UnitRowsProps): ReactElement {
  const { units, metrics } = options;
  const { sync } = useUserData();
  const windowHeight = useWindowDimensions().height;
  const scrollProps = useListScroll(options);

  function renderItem({ item: unit, index }: ListRenderItemInfo<Unit>): ReactElement {
    const nextGroupId = units[index + 1]?.groupId;
    const isFirst = units[index - 1]?.groupId !== unit.groupId;
    const isLast = nextGroupId !== unit.groupId;
    const nextGroup = isLast ? groups.find((group) => group.id === nextGroupId) : undefined;
    return (
      <>
        <View
          className={clsx(
            'overflow-hidden bg-surface',
            isFirst && 'rounded-t-card',
            isLast && 'rounded-b-card',
          )}
        >
          {renderRow(unit, metrics)}
          {!isLast && <View className="absolute inset-x-0 bottom-0 h-px bg-border" />}
        </View>
        {nextGroup && (
          <View className="justify-end pb-2" style={{ height: metrics.groupHeaderHeight }}>
            <Text variant="heading" role="heading" numberOfLines={1} ellipsizeMode="middle">
              {formatGroupTitle(nextGroup)}
            </Text>
          </View>
        )}
      </>
    );
  }

  return (
    <ContentColumn className="flex-1 pt-1">
      <View className="flex-1 overflow-hidden rounded-t-card">
        <ScreenList
          {...scrollProps}
          aria-label="Unit list"
          contentContainerStyle={CONTENT_STYLE}
          data={units}
          renderItem={renderItem}
          ListEmptyComponent={emptyState}
          initialNumToRender={Math.ceil(windowHeight / metrics.rowHeight)}
          windowSize={7}
          scrollEventThrottle={50}
          keyboardDismissMode="on-drag"
          onRefresh={() => sync.refresh()}
        />
      </View>
    </ContentColumn>
  );
}
