import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, type Fact, FactRow, Sheet, Text } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { PhotoStrip } from '@/features/photos/PhotoStrip';
import {
  formatDaysLate,
  formatUnitLocation,
  ITEM_RESULT_LABELS,
  UNIT_STATUS_LABELS,
} from '@/features/units/unitLabels';
import { statusTones } from '@/theme';
import { formatTimestamp } from '@/utils/dates';

import { listResultLabels } from './resultLabels';

interface WalkUnitSheetProps {
  completedWalk: Schemas['CompletedWalk'];
  /** The sheet is closed while this is undefined. */
  unitId: string | undefined;
  onClose: () => void;
}

/** Everything that a completed walk recorded about one unit, read-only. */
export function WalkUnitSheet({
  completedWalk: { walk, units },
  unitId,
  onClose,
}: WalkUnitSheetProps): ReactElement | null {
  const { timezone } = useFacility();
  const unit = units.find(({ id }) => id === unitId);
  if (!unit) return null;

  const title = `Unit ${unit.number}`;
  const formatWalkTime = (instant: string): string =>
    formatTimestamp(instant, timezone, walk.startedAt);
  const facts: Fact[] = [
    { label: 'Status', value: UNIT_STATUS_LABELS[unit.status] },
    { label: 'Overlock', value: unit.overlocked ? 'Overlocked' : 'None' },
    { label: 'Checked', value: unit.checkedAt ? formatWalkTime(unit.checkedAt) : 'No' },
  ];
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      subtitle={formatUnitLocation(unit.groupName, unit.size)}
    >
      <View className="flex-row flex-wrap gap-1.5">
        {listResultLabels(unit).map((label) => (
          <Badge key={label} label={label} tone={statusTones[unit.result]} />
        ))}
        {unit.delinquent && (
          <Badge label={formatDaysLate(unit.daysPastDue)} tone={statusTones.delinquent} />
        )}
      </View>
      <FactRow facts={facts} />

      {walk.checklistItems.length > 0 && <SheetHeading title="Checklist" />}
      {walk.checklistItems.map((item) => (
        <ChecklistResult key={item.id} label={item.label} result={unit.itemResults[item.id]} />
      ))}

      {unit.photos.length > 0 && (
        <>
          <SheetHeading title="Photos" />
          <PhotoStrip photos={unit.photos} ownerLabel={title} />
        </>
      )}

      {unit.notes.length > 0 && <SheetHeading title="Notes" />}
      {unit.notes.map((note) => (
        <View key={note.id} accessible>
          <Text>{note.text}</Text>
          <Text variant="caption">{`${note.authorName} · ${formatWalkTime(note.createdAt)}`}</Text>
        </View>
      ))}
      {unit.photos.length + unit.notes.length === 0 && (
        <Text variant="secondary">No photos or notes were added.</Text>
      )}
    </Sheet>
  );
}

function SheetHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="label" role="heading" className="-mb-1 pt-1">
      {title}
    </Text>
  );
}

function ChecklistResult({
  label,
  result,
}: {
  label: string;
  result: Schemas['ItemResult'] | undefined;
}): ReactElement {
  const resultLabel = result ? ITEM_RESULT_LABELS[result] : 'Not answered';
  return (
    <View
      accessible
      aria-label={`${label}: ${resultLabel}`}
      className="flex-row items-center gap-3"
    >
      <Text className="flex-1">{label}</Text>
      <Badge label={resultLabel} tone={statusTones[result ?? 'unchecked']} />
    </View>
  );
}
