import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, Icon, Text, Touchable } from '@/components';
import { PhotoThumbnail } from '@/features/photos/PhotoThumbnail';
import { formatUnitLocation } from '@/features/units/unitLabels';
import { getFailedItems } from '@/features/walks/checkRules';
import { statusTones } from '@/theme';
import { formatCount } from '@/utils/plural';

import { listResultLabels } from './resultLabels';
import type { WalkUnitRowProps } from './WalkUnitRow';

interface FindingsRowProps extends WalkUnitRowProps {
  checklistItems: Schemas['ChecklistItem'][];
}

/** A unit with its reasons, failed checklist items, notes and first photo. */
export const FindingsRow = memo(function FindingsRow({
  unit,
  checklistItems,
  onSelect,
}: FindingsRowProps): ReactElement {
  const resultLabels = listResultLabels(unit);
  const failures = getFailedItems(unit, checklistItems)
    .map((item) => `Failed: ${item.label}`)
    .join('\n');
  const notes = unit.notes.map((note) => note.text).join('\n');
  const [firstPhoto] = unit.photos;
  const photoCount = firstPhoto && formatCount(unit.photos.length, 'photo');
  return (
    <Touchable
      aria-label={`Unit ${unit.number}, ${resultLabels.join(', ')}`}
      accessibilityHint={[failures, notes, photoCount].filter(Boolean).join('\n')}
      onPress={() => onSelect(unit.id)}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <View className="flex-1 gap-0.5 self-stretch">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          <Text variant="number" className="max-w-full">
            {unit.number}
          </Text>
          {resultLabels.map((label) => (
            <Badge key={label} label={label} tone={statusTones[unit.result]} />
          ))}
        </View>
        {failures ? (
          <Text variant="secondary" color="red-text">
            {failures}
          </Text>
        ) : null}
        <Text variant="secondary" numberOfLines={4}>
          {notes || formatUnitLocation(unit.groupName, unit.size)}
        </Text>
        {unit.photos.length > 1 && <Text variant="caption">{photoCount}</Text>}
      </View>
      {firstPhoto ? (
        <PhotoThumbnail key={firstPhoto.id} photo={firstPhoto} size={72} />
      ) : (
        <Icon name="chevron-forward" color="muted" />
      )}
    </Touchable>
  );
});
