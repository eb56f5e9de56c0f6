import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ChoiceRow, ListCard, SectionTitle, SegmentedControl, Text } from '@/components';
import { toggleElement } from '@/utils/arrays';
import { formatCount } from '@/utils/plural';

const SCOPE_OPTIONS = [
  { value: 'all', label: 'All groups' },
  { value: 'selected', label: 'Selected groups' },
] as const;

interface ScopeSectionProps {
  groups: readonly Schemas['UnitGroup'][];
  /** Null is every group. */
  selectedGroupIds: string[] | null;
  onChange: (selectedGroupIds: string[] | null) => void;
}

export function ScopeSection({
  groups,
  selectedGroupIds,
  onChange,
}: ScopeSectionProps): ReactElement {
  return (
    <>
      <SectionTitle title="Where" />
      <ListCard>
        <View className="gap-3 px-4 py-3">
          <SegmentedControl
            label="Groups to walk"
            options={SCOPE_OPTIONS}
            value={selectedGroupIds ? 'selected' : 'all'}
            onChange={(scope) => onChange(scope === 'all' ? null : (selectedGroupIds ?? []))}
          />
          {!selectedGroupIds && (
            <Text variant="secondary" numberOfLines={4} className="px-1">
              {groups.map((group) => group.name).join(' · ')}
            </Text>
          )}
        </View>
        {selectedGroupIds &&
          groups.map((group) => (
            <ChoiceRow
              key={group.id}
              role="checkbox"
              title={group.name}
              trailing={formatCount(group.unitCount, 'unit')}
              isChecked={selectedGroupIds.includes(group.id)}
              onPress={() => onChange(toggleElement(selectedGroupIds, group.id))}
            />
          ))}
      </ListCard>
    </>
  );
}
