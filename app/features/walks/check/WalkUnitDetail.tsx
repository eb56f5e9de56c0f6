import type { ReactElement, ReactNode } from 'react';

import { Badge } from '@/components';
import { NotesCard } from '@/features/notes/NotesCard';
import { PhotosCard } from '@/features/photos/PhotosCard';
import { UnitDetailLayout, type UnitNavigationProps } from '@/features/units/UnitDetailLayout';
import { CHECK_RESULT_LABELS } from '@/features/units/unitLabels';
import { statusTones } from '@/theme';

import { getTaskPrefill } from '../issues';
import { ChecklistCard } from './Checklist';
import { type CheckProps, getOwnerProps } from './checkProps';
import { CheckResultCard } from './CheckResultCard';
import { SyncStateIcon } from './SyncStateIcon';

interface WalkUnitDetailProps extends CheckProps, UnitNavigationProps {
  footer?: ReactNode;
  onEditIssue: () => void;
}

/** Unit detail with the unit's check, photos and notes in the open walk. */
export function WalkUnitDetail({
  walk,
  check,
  onChange,
  onEditIssue,
  ...layoutProps
}: WalkUnitDetailProps): ReactElement {
  const { unit } = layoutProps;
  const checkProps = { walk, unit, check, onChange };
  const ownerProps = getOwnerProps(walk, unit);
  const isChecked = check.result !== 'unchecked';
  const badge = isChecked && (
    <>
      <Badge
        label={CHECK_RESULT_LABELS[check.result]}
        tone={statusTones[check.result]}
        icon={check.result === 'ok' ? 'checkmark-circle' : 'alert-circle'}
      />
      <SyncStateIcon syncState={check.syncState} />
    </>
  );
  return (
    <UnitDetailLayout
      {...layoutProps}
      badge={badge}
      taskPrefill={getTaskPrefill(unit, check, walk.checklistItems)}
    >
      {walk.checklistItems.length > 0 && <ChecklistCard {...checkProps} />}
      {isChecked && <CheckResultCard {...checkProps} onEditIssue={onEditIssue} />}
      <PhotosCard {...ownerProps} isEditable />
      <NotesCard {...ownerProps} isEditable />
    </UnitDetailLayout>
  );
}
