import { memo, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components';
import { useUnitCheck } from '@/data';

import { CHECK_RESULT_LABELS, formatIssueReasons } from '../unitLabels';
import type { RowMetrics } from './listLayout';
import { UnitRow } from './UnitRow';

interface DirectoryRowProps {
  unit: Schemas['Unit'];
  metrics: RowMetrics;
  /** The open walk or, without one, the last completed walk, of which only issues are shown. */
  walkId: string | undefined;
  isWalkOpen: boolean;
  isSelected: boolean;
  onSelect: (unitId: string) => void;
}

export const DirectoryRow = memo(function DirectoryRow({
  walkId,
  isWalkOpen,
  onSelect,
  ...rowProps
}: DirectoryRowProps): ReactElement {
  const unitId = rowProps.unit.id;
  const check = useUnitCheck(walkId, unitId);
  const hasIssue = check?.result === 'issue';
  const issueLabel = isWalkOpen
    ? formatIssueReasons(check?.issueReasons ?? [])
    : 'Issue on last walk';
  return (
    <UnitRow
      {...rowProps}
      details={hasIssue && issueLabel ? [issueLabel] : []}
      stateLabel={isWalkOpen && check ? CHECK_RESULT_LABELS[check.result] : undefined}
      indicator={
        <>
          {hasIssue && <Icon name="alert-circle" color="red-solid" />}
          {isWalkOpen && check?.result === 'ok' && (
            <Icon name="checkmark-circle" color="emerald-solid" />
          )}
          <Icon name="chevron-forward" color="muted" />
        </>
      }
      onPress={() => onSelect(unitId)}
    />
  );
});
