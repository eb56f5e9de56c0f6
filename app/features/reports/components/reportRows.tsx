import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Badge, ListRow } from '@/components';
import { ACTION_TYPE_LABELS, FMS_STATE_LABELS } from '@/features/delinquency/actionLabels';
import { FindingsRow } from '@/features/history/FindingsRow';
import { buildCardRows, type Row } from '@/features/history/RowList';
import { WalkUnitRow } from '@/features/history/WalkUnitRow';
import { PRIORITY_LABELS } from '@/features/tasks/taskLabels';
import { statusTones } from '@/theme';
import { type CalendarDate, formatCalendarDate } from '@/utils/dates';
import { formatNumber } from '@/utils/plural';

function renderTask(task: Schemas['ReportTask'], today: CalendarDate): ReactElement {
  const details = [
    task.unitNumber ? `Unit ${task.unitNumber}` : 'No unit',
    task.dueDate && `Due ${formatCalendarDate(task.dueDate, today)}`,
  ];
  return (
    <ListRow
      title={task.title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Badge label={PRIORITY_LABELS[task.priority]} tone={statusTones[task.priority]} />}
    />
  );
}

function renderAction({ action, unitNumber, notes }: Schemas['ReportAction']): ReactElement {
  const details = [action.outcome, ...notes.map((note) => note.text), action.fmsMessage];
  return (
    <ListRow
      title={`${unitNumber} · ${ACTION_TYPE_LABELS[action.type]}`}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={
        <Badge label={FMS_STATE_LABELS[action.fmsState]} tone={statusTones[action.fmsState]} />
      }
    />
  );
}

function buildSection<Item>(
  name: string,
  items: Item[] | null | undefined,
  renderItem: (item: Item) => ReactElement,
): Row[] {
  if (!items) return [];
  return buildCardRows({
    key: name,
    title: `${name} · ${formatNumber(items.length)}`,
    items,
    renderItem,
  });
}

/** The report's sections, in the order of the printed report. */
export function buildReportRows(
  report: Schemas['Report'],
  today: CalendarDate,
  onSelect: (unitId: string) => void,
): Row[] {
  const listUnits = (result: Schemas['CheckResult']): Schemas['WalkUnit'][] =>
    report.units.filter((unit) => unit.result === result);
  const annotatedUnits = report.units.filter(
    (unit) => unit.result !== 'issue' && unit.notes.length + unit.photos.length > 0,
  );
  const renderFindings = (unit: Schemas['WalkUnit']): ReactElement => (
    <FindingsRow unit={unit} checklistItems={report.walk.checklistItems} onSelect={onSelect} />
  );
  const renderUnit = (unit: Schemas['WalkUnit']): ReactElement => (
    <WalkUnitRow unit={unit} onSelect={onSelect} />
  );
  return [
    ...buildSection('Issues', listUnits('issue'), renderFindings),
    ...buildSection('Tasks created', report.tasks, (task) => renderTask(task, today)),
    ...buildSection('Overlock actions', report.overlocks, renderAction),
    ...buildSection('Follow-ups', report.followUps, renderAction),
    ...buildSection('Not checked', listUnits('unchecked'), renderUnit),
    ...buildSection('Other units with notes or photos', annotatedUnits, renderFindings),
    ...buildSection('Checked and OK', listUnits('ok'), renderUnit),
  ];
}
