import { memo, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { useUnitAttachmentCounts } from '@/data';
import { SYNC_STATE_LABELS } from '@/features/syncStatus/syncStateLabels';
import type { RowMetrics } from '@/features/units/list/listLayout';
import { UnitRow } from '@/features/units/list/UnitRow';
import { CHECK_RESULT_LABELS } from '@/features/units/unitLabels';
import { formatCount } from '@/utils/plural';

import { SyncStateIcon } from '../check/SyncStateIcon';
import { useCurrentCheck } from '../check/useCheckEditor';
import { listFindings } from '../issues';
import { CheckButton } from './CheckButton';
import { useRunner, useRunnerState } from './RunnerContext';
import { getCurrentUnit } from './runnerCursor';

interface RunnerRowProps {
  unit: Schemas['Unit'];
  metrics: RowMetrics;
  onOpen: (unitId: string) => void;
}

export const RunnerRow = memo(function RunnerRow({
  unit,
  metrics,
  onOpen,
}: RunnerRowProps): ReactElement {
  const runner = useRunner();
  const { walk } = runner.editor;
  const isCurrent = useRunnerState((state) => getCurrentUnit(state.cursor)?.id === unit.id);
  const check = useCurrentCheck(runner.editor, unit.id);
  const { photoCount, noteCount } = useUnitAttachmentCounts(walk.id, unit.id);

  const details = listFindings(check, walk.checklistItems);
  if (photoCount > 0) details.push(formatCount(photoCount, 'photo'));
  if (noteCount > 0) details.push(formatCount(noteCount, 'note'));
  const stateLabels = [
    CHECK_RESULT_LABELS[check.result],
    SYNC_STATE_LABELS[check.syncState ?? 'synced'],
  ];

  function checkUnit(): void {
    runner.moveToUnit(unit.id);
    runner.markCurrentUnitOk();
  }

  return (
    <UnitRow
      unit={unit}
      metrics={metrics}
      isSelected={isCurrent}
      details={details}
      stateLabel={stateLabels.filter(Boolean).join(', ')}
      indicator={<SyncStateIcon syncState={check.syncState} />}
      action={<CheckButton unitNumber={unit.number} result={check.result} onPress={checkUnit} />}
      onPress={() => onOpen(unit.id)}
    />
  );
});
