import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../app/api/types';
import { addCalendarDays, getCalendarDate } from '../../app/utils/dates';
import { CHECKLIST_TEMPLATES } from './checklistTemplates';
import { DOOR_PHOTO_SIZE } from './doorPhoto';
import type { SampleIssue, SampleWalk } from './sampleWalks';

type Operation = Schemas['OutboxOperation'];

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const OPERATION_INTERVAL_MS = 4000;

export interface WalkScope {
  walkId: string;
  timezone: string;
  groupIds: string[];
  unitIds: string[];
}

function buildIssueOperations(
  issue: SampleIssue,
  walkId: string,
  unitId: string,
  walkDate: string,
): Operation[] {
  const owner = { type: 'unitCheck', walkId, unitId } as const;
  const operations: Operation[] = [
    { kind: 'note.add', payload: { noteId: randomUUID(), owner, text: issue.note } },
  ];
  for (let index = 0; index < (issue.photoCount ?? 0); index += 1) {
    operations.push({
      kind: 'photo.add',
      payload: { photoId: randomUUID(), owner, ...DOOR_PHOTO_SIZE },
    });
  }
  if (issue.task) {
    const { title, priority, dueInDays } = issue.task;
    const dueDate = dueInDays === undefined ? null : addCalendarDays(walkDate, dueInDays);
    operations.push({
      kind: 'task.create',
      payload: {
        taskId: randomUUID(),
        walkId,
        unitId,
        title,
        description: issue.note,
        priority,
        dueDate,
      },
    });
  }
  return operations;
}

/** Builds the outbox that a phone would hold after `walk`. */
export function buildWalkItems(walk: SampleWalk, scope: WalkScope): Schemas['OutboxItem'][] {
  const { walkId, groupIds, unitIds } = scope;
  const endTime = Date.now() - walk.daysAgo * DAY_MS;
  const walkDate = getCalendarDate(endTime, scope.timezone);
  const template = CHECKLIST_TEMPLATES.find(({ id }) => id === walk.templateId);
  const checklistItems = template?.items ?? [];

  function buildUnitOperations(unitId: string, unitIndex: number): Operation[] {
    const issue = walk.issues.find((candidate) => candidate.unitIndex === unitIndex);
    const itemResults = Object.fromEntries(
      checklistItems.map(({ id }, index) => [id, issue && index === 0 ? 'fail' : 'pass'] as const),
    );
    if (!issue) {
      return [
        {
          kind: 'unit.check',
          payload: { walkId, unitId, itemResults, result: 'ok', issueReasons: [] },
        },
      ];
    }
    return [
      {
        kind: 'unit.check',
        payload: { walkId, unitId, itemResults, result: 'issue', issueReasons: [issue.reason] },
      },
      ...buildIssueOperations(issue, walkId, unitId, walkDate),
    ];
  }

  const operations: Operation[] = [
    {
      kind: 'walk.start',
      payload: {
        walkId,
        type: template ? 'checklist' : 'full',
        templateId: template?.id,
        templateName: template?.name,
        checklistItems,
        groupIds,
      },
    },
    ...unitIds.slice(0, unitIds.length - (walk.uncheckedCount ?? 0)).flatMap(buildUnitOperations),
    { kind: 'walk.complete', payload: { walkId } },
  ];
  return operations.map((operation, index) => ({
    id: randomUUID(),
    deviceAt: new Date(
      endTime - (operations.length - 1 - index) * OPERATION_INTERVAL_MS,
    ).toISOString(),
    ...operation,
  }));
}
