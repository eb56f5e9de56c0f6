import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ContentColumn, Icon, Text, Touchable } from '@/components';

import { GroupJumpSheet } from './list/GroupJumpSheet';
import { getRowMetrics } from './list/listLayout';
import { NoUnits } from './list/NoUnits';
import { UnitRows, type UnitRowsProps } from './list/UnitRows';
import type { UnitFilters } from './unitFilters';
import { formatGroupTitle } from './unitLabels';

interface UnitListProps extends Omit<UnitRowsProps, 'metrics' | 'emptyState' | 'onTopGroupChange'> {
  /** The filters that produced `units`. A change reopens the list at `initialAnchor`. */
  filters: UnitFilters;
  isReversed?: boolean;
  /** Shown opposite the group title. */
  accessory: ReactNode;
  renderGroupSummary: (group: Schemas['UnitGroup']) => ReactNode;
  onSelectGroup: (groupId: string) => void;
  onClearFilters: () => void;
}

/** The list of the walk runner and the Units tab, under the title of its top visible group. */
export function UnitList({
  filters,
  isReversed,
  accessory,
  renderGroupSummary,
  onSelectGroup,
  onClearFilters,
  ...rowsProps
}: UnitListProps): ReactElement {
  const { units, groups } = rowsProps;
  const { fontScale } = useWindowDimensions();
  const metrics = useMemo(() => getRowMetrics(fontScale), [fontScale]);
  const [topGroupId, setTopGroupId] = useState<string>();
  const [isJumpSheetOpen, setIsJumpSheetOpen] = useState(false);
  const topGroup = groups.find((group) => group.id === topGroupId);

  return (
    <>
      <ContentColumn className="-my-1 min-h-12 flex-row items-center gap-2">
        {topGroup && (
          <Touchable
            aria-label={`${formatGroupTitle(topGroup)}, jump to a group`}
            onPress={() => setIsJumpSheetOpen(true)}
            className="min-h-12 min-w-12 shrink flex-row items-center gap-1.5"
          >
            <Text
              variant="heading"
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={1.4}
              className="shrink"
            >
              {formatGroupTitle(topGroup)}
            </Text>
            <Icon name="chevron-down" size={18} />
          </Touchable>
        )}
        <View className="ml-auto max-w-[68%] flex-row items-center">{accessory}</View>
      </ContentColumn>
      <UnitRows
        key={JSON.stringify([filters, isReversed])}
        {...rowsProps}
        metrics={metrics}
        emptyState={<NoUnits filters={filters} onClearFilters={onClearFilters} />}
        onTopGroupChange={setTopGroupId}
      />
      {isJumpSheetOpen && (
        <GroupJumpSheet
          units={units}
          groups={groups}
          currentGroupId={topGroupId}
          renderSummary={renderGroupSummary}
          onSelect={onSelectGroup}
          onClose={() => setIsJumpSheetOpen(false)}
        />
      )}
    </>
  );
}
