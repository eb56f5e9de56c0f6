import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { RowContent, Sheet, Touchable } from '@/components';

interface GroupJumpSheetProps {
  /** The listed units; a group without one is not offered. */
  units: readonly Schemas['Unit'][];
  groups: readonly Schemas['UnitGroup'][];
  currentGroupId: string | undefined;
  renderSummary: (group: Schemas['UnitGroup']) => ReactNode;
  onSelect: (groupId: string) => void;
  onClose: () => void;
}

export function GroupJumpSheet(props: GroupJumpSheetProps): ReactElement {
  const { units, groups, currentGroupId, renderSummary, onSelect, onClose } = props;
  const listedGroupIds = new Set(units.map((unit) => unit.groupId));
  const listedGroups = groups.filter((group) => listedGroupIds.has(group.id));
  return (
    <Sheet isOpen title="Jump to a group" onClose={onClose}>
      <View className="-mx-2">
        {listedGroups.map((group) => (
          <Touchable
            key={group.id}
            aria-selected={group.id === currentGroupId}
            onPress={() => {
              onClose();
              onSelect(group.id);
            }}
            className={clsx(
              'min-h-[52px] justify-center rounded-field px-3 py-2',
              group.id === currentGroupId && 'bg-selected',
            )}
          >
            <RowContent title={group.name} trailing={renderSummary(group)} hasChevron />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
